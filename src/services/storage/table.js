import { PRONOUNS } from 'legroom-server/protocol';
import { APPEARANCES, CADENCE, NEW_SETTINGS, POSTURES } from '../../constants/settings';
import { FRIENDS_OFF } from '../../rules/friends';
import { isClockTime } from '../../rules/wallClock';
import {
  integerIn,
  isDateKey,
  isFlag,
  isInstant,
  isText,
  listOf,
  mapOf,
  oneOf,
  orNull,
  shape,
} from './shapes';

/** Changing a shape below means a new version and a migration: see docs/storage.md. */
export const FORMAT_VERSION = 1;

const isWeekdays = listOf(integerIn(1, 7));
const hours = { startTime: isClockTime, endTime: isClockTime };
const period = { id: isText, startedAt: isInstant, endsAt: isInstant };

const isBreak = shape({
  ...period,
  status: oneOf(['running', 'completed', 'cancelled']),
  source: oneOf(['reminder', 'manual']),
  guidedPlayed: isFlag,
  chimeNotificationId: isText,
});
const isCounts = mapOf(isDateKey, integerIn(1, Infinity));
const soundBreaks = (data) => (Array.isArray(data?.breaks) ? data.breaks.filter(isBreak) : []);

/** Every stored record. `salvage` picks what is still sound out of one that does not fit. */
export const RECORDS = {
  settings: {
    empty: NEW_SETTINGS,
    fits: shape({
      ...hours,
      workDays: isWeekdays,
      cadenceMinutes: integerIn(CADENCE.min, CADENCE.max),
      dayHours: listOf(shape({ ...hours, weekdays: isWeekdays })),
      quietTimes: listOf(shape({ ...hours, weekdays: isWeekdays, label: isText })),
      skipAfterBreak: isFlag,
      timeSensitive: isFlag,
      guidedMusic: isFlag,
      posture: oneOf(POSTURES),
      appearance: oneOf(APPEARANCES),
      firstName: orNull(isText),
      pronoun: oneOf(PRONOUNS),
      onboarded: isFlag,
    }),
  },

  // One record, so that handling a tap and starting its break are one write.
  activity: {
    empty: { breaks: [], handledTaps: [] },
    fits: shape({ breaks: listOf(isBreak), handledTaps: listOf(isText) }),
    salvage: (data) => ({ breaks: soundBreaks(data), handledTaps: [] }),
  },

  session: {
    empty: null,
    fits: orNull(shape({ ...period, status: oneOf(['active', 'ended', 'cancelled']) })),
  },

  pause: {
    empty: null,
    fits: orNull(shape({ from: isInstant, until: orNull(isInstant), resumed: isFlag })),
  },

  friends: {
    empty: FRIENDS_OFF,
    fits: shape({
      status: oneOf(['off', 'on', 'leaving']),
      registeredName: orNull(isText),
      pushToken: orNull(isText),
      list: listOf(
        shape({
          friendUserId: isText,
          firstName: isText,
          linkedAt: isInstant,
          lastBreakDate: orNull(isDateKey),
        }),
      ),
      lastFirstBreakSent: orNull(isDateKey),
      lastBreakSeen: orNull(isText),
      queuedEvent: orNull(shape({ eventId: isText, date: isDateKey })),
      shownNotes: listOf(isText),
    }),
  },

  // Grows for ever, so it is kept off the path to Home.
  history: {
    readOnDemand: true,
    empty: { breaks: [], counts: {} },
    fits: shape({ breaks: listOf(isBreak), counts: isCounts }),
    salvage: (data) => ({
      breaks: soundBreaks(data),
      counts: isCounts(data?.counts) ? data.counts : {},
    }),
  },
};

export const EMPTY_RECORDS = Object.fromEntries(
  Object.entries(RECORDS).map(([name, { empty }]) => [name, empty]),
);
