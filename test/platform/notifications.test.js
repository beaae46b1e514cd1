import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { notifications } from '../../src/platform/notifications';
import { permissions } from '../../src/platform/permissions';

const mockNativeSchedule = jest.fn();

// Expo's own trigger parsing runs, so these tests see what would reach Swift and Kotlin.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: (...args) => mockNativeSchedule(...args),
}));
jest.mock('expo-notifications', () => ({
  ...require('expo-notifications/build/scheduleNotificationAsync'),
  ...require('expo-notifications/build/Notifications.types'),
  ...require('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const AT = Date.parse('2027-01-11T10:00Z');
const text = { title: 'Title', body: 'Body' };
const delivery = (kind) => ({
  date: isIos ? AT / 1000 : AT,
  request: { identifier: 'id', content: { data: { kind } } },
});

test('asks for alerts and sound, on Android after making its channels', async () => {
  Expo.requestPermissionsAsync.mockImplementation(() => [
    ...Expo.setNotificationChannelAsync.mock.calls,
  ]);
  await permissions.request();

  const { HIGH, LOW } = Expo.AndroidImportance;
  const channels = [
    ['reminder-1', { name: 'Break reminders', importance: HIGH, showBadge: false }],
    ['chime-1', { name: 'End of break', importance: HIGH, showBadge: false, sound: 'chime.wav' }],
    ['friend-1', { name: 'Notes from friends', importance: LOW, showBadge: false, sound: null }],
  ];
  expect(Expo.requestPermissionsAsync).toHaveReturnedWith(isIos ? [] : channels);
  expect(Expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('a weekly reminder on ISO day %i is Expo’s weekday %i', async (isoDay, weekday) => {
  const weekly = { weekday: isoDay, hour: 9, minute: 55 };
  await notifications.schedule({ id: 'slot', kind: 'reminder', ...text, weekly });
  expect(mockNativeSchedule).toHaveBeenLastCalledWith(
    'slot',
    { ...text, data: { kind: 'reminder' }, sound: true, interruptionLevel: 'active' },
    { type: 'weekly', channelId: 'reminder-1', weekday, hour: 9, minute: 55 },
  );
});

test('the chime is dated, has its own sound, and can be Time Sensitive', async () => {
  await notifications.schedule({ id: 'end', kind: 'chime', ...text, at: AT, timeSensitive: true });
  expect(mockNativeSchedule).toHaveBeenLastCalledWith(
    'end',
    { ...text, data: { kind: 'chime' }, sound: 'chime.wav', interruptionLevel: 'timeSensitive' },
    { type: 'date', channelId: 'chime-1', timestamp: AT },
  );
});

test('a friend’s note shows at once, in silence', async () => {
  await notifications.schedule({ id: 'note', kind: 'friend', ...text });
  expect(mockNativeSchedule).toHaveBeenLastCalledWith(
    'note',
    { ...text, data: { kind: 'friend' }, sound: false, interruptionLevel: 'active' },
    isIos ? null : { type: 'channel', channelId: 'friend-1' },
  );
});

test.each([
  ['reminder', true],
  ['chime', true],
  ['friend', false],
])('in an open app a %s shows; with sound: %s', async (kind, shouldPlaySound) => {
  const [[{ handleNotification }]] = Expo.setNotificationHandler.mock.calls;
  expect(await handleNotification(delivery(kind))).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldSetBadge: false,
    shouldPlaySound,
  });
});

test('the tap that launched the app, and later ones, are reported in milliseconds', () => {
  const listener = jest.fn();
  Expo.getLastNotificationResponse.mockReturnValue({ notification: delivery('reminder') });
  notifications.onTap(listener);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  Expo.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: delivery('chime'),
  });
  expect(listener.mock.calls.flat()).toEqual([
    { id: 'id', kind: 'reminder', deliveredAt: AT },
    { id: 'id', kind: 'chime', deliveredAt: AT },
  ]);
});

test('lists, cancels and dismisses by id', async () => {
  Expo.getAllScheduledNotificationsAsync.mockResolvedValue([delivery('chime').request]);
  Expo.getPresentedNotificationsAsync.mockResolvedValue([delivery('friend')]);
  expect(await notifications.listPending()).toEqual([{ id: 'id', kind: 'chime' }]);
  expect(await notifications.listShown()).toEqual([{ id: 'id', kind: 'friend', deliveredAt: AT }]);

  await notifications.cancel('pending');
  await notifications.dismiss('shown');
  expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('pending');
  expect(Expo.dismissNotificationAsync).toHaveBeenCalledWith('shown');
});

test.each([
  ['granted', 'HIGH', true, { notifications: true, canAsk: false, exactAlarms: true }],
  ['denied', 'HIGH', true, { notifications: false, canAsk: true, exactAlarms: true }],
  ['granted', 'NONE', false, { notifications: isIos, canAsk: false, exactAlarms: isIos }],
])('access when %s, channel %s, exact alarms %s', async (status, importance, exact, expected) => {
  Expo.getPermissionsAsync.mockResolvedValue({ status, granted: true, canAskAgain: true });
  Expo.getNotificationChannelAsync.mockResolvedValue({
    importance: Expo.AndroidImportance[importance],
  });
  canScheduleExactAlarms.mockResolvedValue(exact);
  expect(await permissions.check()).toEqual(expected);
});

test('each banner opens its own system page', () => {
  permissions.openNotificationSettings();
  permissions.openAlarmSettings();
  expect(openSettings.mock.calls).toEqual([['notifications'], ['alarms']]);
});
