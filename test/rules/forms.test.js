import { NEW_SETTINGS } from '../../src/constants/settings';
import { words } from '../../src/i18n/en';
import * as forms from '../../src/rules/forms';
import { isUsableAddress } from '../../src/rules/serverAddress';

function problems(schema, values, settings) {
  try {
    schema.validateSync(values, { abortEarly: false, context: { ...NEW_SETTINGS, ...settings } });
    return {};
  } catch ({ inner }) {
    return Object.fromEntries(inner.map(({ path, message }) => [path, message]));
  }
}

const naming = (field, pattern) => (field ? { [field]: expect.stringMatching(pattern) } : {});
const range = (startTime, endTime, weekdays = [1, 2, 3, 4, 5]) => ({
  label: '',
  startTime,
  endTime,
  weekdays,
});

test.each([
  [{}, {}, null, null],
  [{ endTime: '10:00' }, {}, null, null],
  [{ endTime: '09:59' }, {}, 'endTime', /at least one cadence \(60 minutes\)/],
  [{ endTime: '04:00' }, {}, 'endTime', /later than start time, on the same day/],
  [{ endTime: '09:00' }, {}, 'endTime', /later than start/],
  [{ workDays: [] }, {}, 'workDays', /at least one day/],
  [{ cadenceMinutes: 15 }, {}, 'cadenceMinutes', /20 to 120/],
  [{ cadenceMinutes: 125 }, {}, 'cadenceMinutes', /20 to 120/],
  [{ cadenceMinutes: 32 }, {}, 'cadenceMinutes', /steps of 5/],
  [
    { cadenceMinutes: 90 },
    { dayHours: [range('09:00', '10:00', [5])] },
    'cadenceMinutes',
    /Friday/,
  ],
  [{ endTime: '12:00' }, { quietTimes: [range('09:00', '12:00')] }, 'cadenceMinutes', /Quiet/],
])('the schedule %j beside %j', (fields, settings, field, pattern) => {
  const { startTime, endTime, workDays, cadenceMinutes } = { ...NEW_SETTINGS, ...fields };
  const form = { startTime, endTime, workDays, cadenceMinutes };
  expect(problems(forms.scheduleSchema, form, settings)).toEqual(naming(field, pattern));
});

test.each([
  [range('12:00', '13:00'), [], null, null],
  [range('13:00', '12:00'), [], 'endTime', /later than start/],
  [range('09:00', '17:00'), [], 'endTime', /remove every reminder/],
  [range('12:00', '17:00'), [range('09:00', '12:00')], 'endTime', /remove every reminder/],
  [range('12:00', '13:00', []), [], 'weekdays', /at least one day/],
])('the quiet time %j beside %j', (form, quietTimes, field, pattern) => {
  expect(problems(forms.quietTimeSchema, form, { quietTimes })).toEqual(naming(field, pattern));
});

test.each([
  [range('09:00', '12:00', [5]), [], null, null],
  [range('09:00', '09:30', [5]), [], 'endTime', /at least one cadence/],
  [range('09:00', '12:00', [4, 5]), [range('09:00', '11:00', [5])], 'weekdays', /Friday already/],
])('the day’s hours %j beside %j', (form, dayHours, field, pattern) => {
  expect(problems(forms.dayHoursSchema, form, { dayHours })).toEqual(naming(field, pattern));
});

test.each([
  ['  ', /Enter your first name/],
  ['a'.repeat(31), /30 characters/],
  ['A\u202Ena', /control characters/],
])('the name %j is refused', (firstName, pattern) => {
  expect(problems(forms.nameSchema, { firstName })).toEqual(naming('firstName', pattern));
});

test.each([' José ', '美咲', '𠮷'.repeat(30)])('the name %j is taken, trimmed', (firstName) => {
  expect(forms.nameSchema.validateSync({ firstName })).toEqual({ firstName: firstName.trim() });
});

test.each([' abc-234 ', words.invite.message('ABC234')])('the code is found in %j', (code) => {
  expect(forms.codeSchema.validateSync({ code })).toEqual({ code: 'ABC234' });
});

test.each([
  ['https://friends.example', true, true],
  ['http://friends.example', true, false],
  ['http://localhost:8787', false, true],
  [undefined, false, false],
])('the address %s in a release build (%s) is usable: %s', (url, isRelease, expected) => {
  expect(isUsableAddress(url, { isRelease })).toBe(expected);
});
