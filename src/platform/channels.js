import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { words } from '../i18n/en';

export const CHIME_SOUND = 'chime.wav';

// Android freezes a channel's sound and importance. To change either, give it a new id.
export const CHANNELS = {
  reminder: { id: 'reminder-1', importance: AndroidImportance.HIGH },
  chime: { id: 'chime-1', importance: AndroidImportance.HIGH, sound: CHIME_SOUND },
  friend: { id: 'friend-1', importance: AndroidImportance.LOW, sound: null },
};

let exist = Platform.OS !== 'android';

export async function ensureChannels() {
  if (exist) return;
  await Promise.all(
    Object.entries(CHANNELS).map(([kind, { id, ...options }]) =>
      setNotificationChannelAsync(id, {
        name: words.notification.channels[kind],
        showBadge: false,
        ...options,
      }),
    ),
  );
  exist = true;
}
