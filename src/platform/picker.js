import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const isDialog = Platform.OS === 'android';

function Control({ label, mode, value, earliest, calendar, isDark, onChange, onDismiss }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : 'spinner'}
      value={value}
      minimumDate={earliest}
      is24Hour={calendar.uses24Hours}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

/** Android's picker is a dialog with its own buttons; iOS's is a wheel that needs one around it. */
export const picker = { isDialog, Control };
