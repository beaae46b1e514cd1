import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { words } from '../../i18n/en';

export function Spinner() {
  return (
    <ActivityIndicator
      size="large"
      color={useTheme().colors.primary}
      aria-label={words.common.loading}
      style={{ padding: space.lg }}
    />
  );
}
