// Durations are in milliseconds unless the name says otherwise.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const BREAK_MINUTES = 5;
export const BREAK_LENGTH = BREAK_MINUTES * MINUTE;
export const SESSION_MINUTES = 240;

/** A reminder this close to another one, or this soon after a break, is one too many. */
export const TOO_CLOSE = 10 * MINUTE;

/** iOS keeps 64 pending requests; this leaves room for the chime. */
export const MAX_PENDING_REMINDERS = 48;
