import NetInfo from '@react-native-community/netinfo';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { clock } from '../../src/platform/clock';
import { network } from '../../src/platform/network';
import { random } from '../../src/platform/random';
import { secrets } from '../../src/platform/secrets';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (length) => new Uint8Array(length).fill(10),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  setItemAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test.each([
  [1, 7],
  [2, 1],
  [7, 6],
])('Expo’s first weekday %i is ISO day %i', (expoDay, firstWeekday) => {
  const zone = 'Asia/Dubai';
  getCalendars.mockReturnValue([{ timeZone: zone, uses24hourClock: false, firstWeekday: expoDay }]);
  expect(clock.calendar()).toEqual({ zone, uses24Hours: false, firstWeekday });
});

test('tells whether Date follows a zone', () => {
  const zones = [Intl.DateTimeFormat().resolvedOptions().timeZone, 'Australia/Eucla', 'Not/AZone'];
  expect(zones.map(clock.followsZone)).toEqual([true, false, false]);
});

test('an alarm whose timer comes early waits for its instant', () => {
  jest.useFakeTimers({ now: 10_000 });
  const ring = jest.fn();
  clock.setAlarm(11_000, ring);
  jest.setSystemTime(9_995);
  jest.advanceTimersByTime(1000);
  expect(ring).not.toHaveBeenCalled();
  jest.advanceTimersByTime(5);
  expect(ring).toHaveBeenCalledTimes(1);
});

test('NetInfo probes no address, and only a definite "no" is offline', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const seen = [];
  network.onChange((isOnline) => seen.push(isOnline));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [true, null, false].forEach((isConnected) => report({ isConnected, isInternetReachable: false }));
  expect(seen).toEqual([true, true, false]);
});

test('the secret is 32 bytes, readable while locked, and stays on this phone', async () => {
  await secrets.write('key', await random.secret());
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', '0a'.repeat(32), {
    keychainAccessible: 'after first unlock, this device only',
  });
});
