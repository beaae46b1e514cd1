import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { CHANNELS, ensureChannels } from './channels';

const isAndroid = Platform.OS === 'android';

async function isReminderChannelBlocked() {
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.reminder.id);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const permissions = {
  async check() {
    const [{ status, canAskAgain }, isBlocked, exactAlarms] = await Promise.all([
      Notifications.getPermissionsAsync(),
      isAndroid && isReminderChannelBlocked(),
      !isAndroid || canScheduleExactAlarms(),
    ]);
    // Android's `granted` ignores the app-wide switch; `status` does not.
    const isGranted = status === 'granted';
    return {
      notifications: isGranted && !isBlocked,
      canAsk: !isGranted && canAskAgain,
      exactAlarms,
    };
  },

  async request() {
    // Android shows no prompt until a channel exists.
    await ensureChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openNotificationSettings: () => openSettings('notifications'),
  openAlarmSettings: () => openSettings('alarms'),
};
