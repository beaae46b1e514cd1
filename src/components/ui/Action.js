import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { flex, Row } from './Row';

/** A "filled", "outlined" or "text" button. Unlike Paper's, its label wraps when text is large. */
export function Action({ label, icon, mode = 'outlined', tone = 'primary', style, ...props }) {
  const { colors } = useTheme();
  const enabledInk = mode === 'filled' ? 'onPrimary' : tone;
  const ink = props.disabled ? 'onSurfaceDisabled' : enabledInk;
  const ground = {
    filled: { backgroundColor: props.disabled ? colors.surfaceDisabled : colors.primary },
    outlined: { borderColor: props.disabled ? colors.surfaceDisabled : colors.outline },
    text: styles.text,
  }[mode];

  return (
    <TouchableRipple role="button" borderless style={[styles.button, ground, style]} {...props}>
      <Row justify="center">
        {icon && <Glyph icon={icon} size={20} tone={ink} />}
        <Copy variant="labelLarge" tone={ink} centered style={flex.shrink}>
          {label}
        </Copy>
      </Row>
    </TouchableRipple>
  );
}

export function GlyphAction({ label, icon, tone = 'onSurface', style, ...props }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      style={[styles.round, style]}
      {...props}
    >
      <Glyph icon={icon} tone={props.disabled ? 'onSurfaceDisabled' : tone} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  text: { paddingHorizontal: space.sm },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
