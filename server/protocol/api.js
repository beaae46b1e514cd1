export const USER_ID_HEADER = 'legroom-user-id';
export const SECRET_HEADER = 'legroom-secret';

export const MAX_FRIENDS = 20;
export const PRONOUNS = ['her', 'his', 'their'];

/** How long a request for notes is held: under the 60 s at which proxies commonly give up. */
export const HOLD_MS = 45_000;

/**
 * Carries notes from the backend to friends' phones.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string | null>} register Gives a token, or null if none is needed.
 * @property {(
 *   friendUserId: string,
 *   text: string,
 *   origin: { id: string, fromUserId: string },
 * ) => Promise<void>} send Rejects if the note was not taken. A retry repeats the `id`.
 */
