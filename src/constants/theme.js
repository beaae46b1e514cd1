import { configureFonts } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { field: 8, card: 12, raised: 16, round: 999 };
export const TOUCH_TARGET = 48;
export const PAGE_WIDTH = 660;

const FONT_FAMILIES = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' };

const LIGHT = {
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  onPrimaryContainer: '#0D47A1',
  secondary: '#2E7D32',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#E8F5E8',
  onSecondaryContainer: '#1B5E20',
  tertiaryContainer: '#FFF3E0',
  onTertiaryContainer: '#A84300',
  error: '#C62828',
  onError: '#FFFFFF',
  background: '#FEFEFE',
  backgroundTint: '#EEF5FD',
  surface: '#FFFFFF',
  surfaceVariant: '#F8F9FA',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#5F6368',
  outline: '#80868B',
  outlineVariant: '#DFE2E6',
};

const DARK = {
  primary: '#90CAF9',
  onPrimary: '#082B5C',
  primaryContainer: '#0D47A1',
  onPrimaryContainer: '#E3F2FD',
  secondary: '#81C784',
  onSecondary: '#0B2E0E',
  secondaryContainer: '#1B5E20',
  onSecondaryContainer: '#E8F5E8',
  tertiaryContainer: '#4A2800',
  onTertiaryContainer: '#FFB74D',
  error: '#EF9A9A',
  onError: '#4A0D0D',
  background: '#121212',
  backgroundTint: '#1A2028',
  surface: '#1A1A1A',
  surfaceVariant: '#2D2D2D',
  onSurface: '#E8E8E8',
  onSurfaceVariant: '#C4C4C4',
  outline: '#8E8E8E',
  outlineVariant: '#454545',
};

/** The round button's, in both themes. White keeps 4.5:1 on its lightest corner. */
export const GO_GRADIENT = { colors: ['#36853A', '#17591C'], onColors: '#FFFFFF' };

export const shadow = {
  card: '0 1px 4px rgba(0, 0, 0, 0.16)',
  raised: '0 3px 10px rgba(0, 0, 0, 0.16)',
};

// Each weight is a family of its own; asking for a weight on top would fake a bolder one.
const font = (weight, fontSize, lineHeight) => ({
  fontFamily: FONT_FAMILIES[weight],
  fontWeight: 'normal',
  letterSpacing: 0,
  ...(fontSize && { fontSize, lineHeight }),
});

const fonts = {
  // Paper's Babel plugin has no mapping for MD3LightTheme, so importing it bundles all of Paper.
  ...configureFonts(),
  default: font('regular'),
  displayLarge: font('bold', 52, 60),
  displaySmall: font('bold', 32, 40),
  headlineSmall: font('bold', 24, 30),
  titleLarge: font('bold', 20, 26),
  titleMedium: font('bold', 16, 22),
  titleSmall: font('bold', 14, 20),
  bodyLarge: font('regular', 16, 22),
  bodyMedium: font('regular', 14, 20),
  bodySmall: font('regular', 12, 16),
  labelLarge: font('medium', 15, 20),
  labelMedium: font('medium', 12, 16),
};

/** Fills every Material role from the palette, so that none of Paper's purple is left. */
const themeOf = (palette, inverse) => ({
  dark: palette === DARK,
  mode: 'exact',
  roundness: 4,
  fonts,
  colors: {
    ...palette,
    tertiary: palette.onTertiaryContainer,
    onTertiary: palette.tertiaryContainer,
    errorContainer: palette.error,
    onErrorContainer: palette.onError,
    onBackground: palette.onSurface,
    surfaceDisabled: `${palette.onSurface}1F`,
    onSurfaceDisabled: `${palette.onSurface}70`,
    inverseSurface: inverse.surfaceVariant,
    inverseOnSurface: inverse.onSurface,
    inversePrimary: inverse.primary,
    switchThumb: '#FFFFFF',
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#00000088',
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [
        `level${level}`,
        level === 0 ? 'transparent' : palette.surfaceVariant,
      ]),
    ),
  },
});

export const themes = { light: themeOf(LIGHT, DARK), dark: themeOf(DARK, LIGHT) };
