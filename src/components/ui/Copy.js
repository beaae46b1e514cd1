import { Text, useTheme } from 'react-native-paper';

/** Text in one of the theme's variants. `tone` names a colour of the theme. */
export function Copy({ variant = 'bodyLarge', tone = 'onSurface', centered, style, ...props }) {
  const { colors } = useTheme();
  const look = { color: colors[tone], ...(centered && { textAlign: 'center' }) };
  return <Text variant={variant} style={[look, style]} {...props} />;
}

export const Hint = (props) => <Copy variant="bodyMedium" tone="onSurfaceVariant" {...props} />;

export const Heading = (props) => (
  <Copy variant="titleMedium" role="heading" aria-level={2} {...props} />
);
