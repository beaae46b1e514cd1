import { stateLine } from '../../src/components/home/stateLine';
import { NEW_SETTINGS } from '../../src/constants/settings';
import { timeFormats } from '../../src/i18n/formats';
import { homeState, nextHomeChange } from '../../src/rules/homeState';
import { startPause } from '../../src/rules/pause';
import { startSession } from '../../src/rules/session';
import { FRI, local, MON, SAT, TUE } from '../support/phone';

const NOON = Date.parse(`${MON}T12:00Z`);
const session = startSession(null, 'id', Date.parse(`${MON}T11:40Z`));
const quietTuesday = [{ startTime: '00:00', endTime: '23:59', weekdays: [2] }];

const stateWith = ({ settings, ...rest }) => ({
  settings: { ...NEW_SETTINGS, ...settings },
  activity: { breaks: [] },
  access: { notifications: true },
  session: null,
  pause: null,
  ...rest,
});

function lineAt(time, fields, uses24Hours = true) {
  const now = Date.parse(time);
  return stateLine(homeState(stateWith(fields), now), now, timeFormats(uses24Hours).time).line;
}

test.each([
  [`${MON}T08:59`, {}, 'Outside working hours, back today 09:00'],
  [`${MON}T09:00`, {}, 'Next break 09:55'],
  [`${MON}T09:55`, {}, 'Next break 10:55'],
  [`${MON}T16:00`, { settings: { endTime: '16:55' } }, 'Next break 16:55'],
  [`${MON}T16:56`, {}, 'No more breaks today, back Tuesday 09:00'],
  [`${MON}T17:00`, {}, 'Outside working hours, back Tuesday 09:00'],
  [`${FRI}T18:00`, {}, 'Outside working hours, back Monday 09:00'],
  [`${SAT}T10:00`, {}, 'Outside working hours, back Monday 09:00'],
  [
    `${MON}T18:00`,
    { settings: { quietTimes: quietTuesday } },
    'Outside working hours, back Wednesday 09:00',
  ],
  [`${MON}T12:00`, { session, pause: startPause(null, NOON) }, 'Session until 15:40'],
  [
    `${MON}T12:00`,
    { pause: startPause('2027-01-18T00:00:00', NOON) },
    'Paused until Monday 18 Jan',
  ],
  [`${MON}T12:00`, { pause: startPause(`${MON}T13:00:00Z`, NOON) }, 'Paused until 13:00'],
  [`${MON}T12:00`, { pause: startPause(null, NOON) }, 'Paused until you resume'],
  [`${MON}T12:00`, { access: { notifications: false } }, 'Reminders are off'],
])('at %s with %j Home says "%s"', (time, fields, expected) => {
  expect(lineAt(time, fields)).toBe(expected);
});

test('a 12-hour phone', () => {
  expect(lineAt(`${MON}T16:00`, {}, false)).toBe('Next break 4:55 PM');
  expect(['00:05', '12:00'].map(timeFormats(false).clockTime)).toEqual(['12:05 AM', '12:00 PM']);
});

test.each([
  ['08:00', `${MON}T09:00`],
  ['09:00', `${MON}T09:55`],
  ['16:55', `${MON}T17:00`],
  ['17:00', `${TUE}T00:00`],
])('after %s, Home next changes at %s', (time, expected) => {
  expect(local(nextHomeChange(stateWith({}), Date.parse(`${MON}T${time}`)))).toBe(expected);
});
