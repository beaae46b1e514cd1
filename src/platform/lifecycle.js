import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

export const lifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  onChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(state === 'active')),
  reload: () => reloadAppAsync('The time zone changed'),
};
