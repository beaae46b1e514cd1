import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Share } from 'react-native';
import { clock } from './clock';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { picker } from './picker';
import { random } from './random';
import { secrets } from './secrets';

/** Everything that the app asks of a real phone. */
export const phone = {
  clock,
  lifecycle,
  network,
  notifications,
  permissions,
  picker,
  random,
  secrets,
  storage: AsyncStorage,
  loadAudio: () => import('./audio'),
  share: (message) => Share.share({ message }),
  // Carries the choice to what the system draws: pickers, the keyboard, the share sheet.
  setAppearance: (choice) =>
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
};
