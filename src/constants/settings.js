export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const CADENCE = { min: 20, max: 120, step: 5, labIdeal: 30, hourly: 60 };
export const APPEARANCES = ['system', 'light', 'dark'];
export const POSTURES = ['standing', 'seated'];

export const MAX_QUIET_TIMES = 5;
export const MAX_LABEL_LENGTH = 30;

export const NEW_SETTINGS = {
  startTime: '09:00',
  endTime: '17:00',
  workDays: [1, 2, 3, 4, 5],
  cadenceMinutes: CADENCE.hourly,
  dayHours: [],
  quietTimes: [],
  skipAfterBreak: false,
  timeSensitive: false,
  guidedMusic: true,
  posture: 'standing',
  appearance: 'system',
  firstName: null,
  pronoun: 'their',
  onboarded: false,
};
