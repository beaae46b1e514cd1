import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SECOND } from '../constants/timing';
import { CHANNELS, CHIME_SOUND, ensureChannels } from './channels';

const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const SOUNDS = { reminder: true, chime: CHIME_SOUND, friend: false };

// SDK 57 gives delivery dates in seconds on iOS, and in milliseconds on Android.
const DATE_UNIT = Platform.OS === 'ios' ? SECOND : 1;

const fromRequest = ({ identifier, content }) => ({ id: identifier, kind: content.data?.kind });
const fromDelivery = ({ request, date }) => ({
  ...fromRequest(request),
  deliveredAt: Math.round(date * DATE_UNIT),
});

function triggerFor({ kind, at, weekly }) {
  const channelId = CHANNELS[kind].id;
  // Expo counts weekdays from Sunday.
  if (weekly) return { type: WEEKLY, channelId, ...weekly, weekday: (weekly.weekday % 7) + 1 };
  return at ? { type: DATE, channelId, date: at } : { channelId };
}

// Set at load: without a handler, whatever arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: Boolean(SOUNDS[fromRequest(request).kind]),
    shouldSetBadge: false,
  }),
});

export const notifications = {
  hasTimeSensitive: Platform.OS === 'ios',
  rearmsWeekly: Platform.OS === 'android',

  async schedule(request) {
    const { id, kind, title, body, timeSensitive } = request;
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { kind },
        sound: SOUNDS[kind],
        interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
      },
      trigger: triggerFor(request),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listPending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest),
  listShown: async () => (await Notifications.getPresentedNotificationsAsync()).map(fromDelivery),

  /** Reports the tap that launched the app too. One tap may be reported twice. */
  onTap(listener) {
    const report = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(fromDelivery(response.notification));
    };
    Notifications.addNotificationResponseReceivedListener(report);
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) report(launchTap);
  },
};
