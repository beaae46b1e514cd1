import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { notifications } from '../../src/platform/notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../src/platform/permissions', () => ({
  permissions: {
    check: async () => ({ notifications: true, canAsk: false, exactAlarms: true }),
    request: async () => {},
  },
}));
jest.mock('../../src/platform/notifications', () => ({
  notifications: {
    schedule: jest.fn(),
    onTap: jest.fn(),
    listPending: async () => [],
    listShown: async () => [],
  },
}));

const SLOW_FIRST_COMPILE = 240_000;
const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

beforeAll(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 30) });
  require('../../index');
}, SLOW_FIRST_COMPILE);

test(
  'the phone entry renders each screen with the native components',
  async () => {
    const [[Root]] = registerRootComponent.mock.calls;
    render(<Root />);

    await press('End time, 17:00');
    const [picker] = DateTimePicker.mock.lastCall;
    expect(picker).toMatchObject({ mode: 'time', is24Hour: true });
    await act(async () => picker.onValueChange({}, new Date(2024, 0, 10, 12, 0)));
    if (picker.display === 'spinner') await press('Done');

    const slider = screen.getByRole('slider');
    for (const actionName of ['increment', 'decrement', 'decrement']) {
      await act(async () =>
        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
      );
    }
    expect(slider).toHaveAccessibilityValue({ text: 'Every 55 minutes' });
    await press('Save');
    await screen.findByText('Next break 09:50');

    AccessibilityInfo.announceForAccessibility.mockClear();
    await press('Take a break now');
    await screen.findByRole('timer', { name: '5 minutes left' });
    for (const ms of [1000, 1000, 298_000]) await act(() => jest.advanceTimersByTimeAsync(ms));
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Break started. Put your phone down.',
      'Break done',
    ]);
    await press('Back to Home');

    await press(/^History/);
    await screen.findByText('1 break, 5 minutes on the move');
    await press('Back');
    await press('Friends', 'tab');
    await screen.findByText('Friends is unavailable in this build of Legroom.');
    await press('Settings', 'tab');
    await press(/Why move/);
    await screen.findByText('Sources');
  },
  SLOW_FIRST_COMPILE,
);

test('the background task is defined at load, and re-plans with no screen mounted', async () => {
  expect(registerTaskAsync.mock.calls).toEqual([['legroom-refresh', { minimumInterval: 60 }]]);
  const [[name, task]] = defineTask.mock.calls;
  notifications.schedule.mockClear();
  expect([name, await task()]).toEqual(['legroom-refresh', 'success']);
  expect(notifications.schedule).toHaveBeenCalledTimes(15);
});
