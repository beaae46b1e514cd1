import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { ErrorText } from '../ui/Announced';
import { Hint } from '../ui/Copy';

export function TextField({ control, name, label, hint, ...props }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  // The label stands above the field: Paper's floating one is cut off when text is large.
  return (
    <View style={{ gap: space.xs }}>
      <Hint aria-hidden>{label}</Hint>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={field.value}
        error={Boolean(error)}
        style={{ backgroundColor: colors.surface }}
        outlineStyle={{ borderRadius: radius.field }}
        returnKeyType="done"
        onChangeText={field.onChange}
        {...props}
      />
      <ErrorText>{error}</ErrorText>
      {hint && !error && <Hint variant="bodySmall">{hint}</Hint>}
    </View>
  );
}
