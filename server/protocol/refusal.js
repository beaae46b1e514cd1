/** The reasons that a server gives, each with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  codeNotFound: 404,
  ownCode: 409,
  alreadyFriends: 409,
  youAreFull: 409,
  theyAreFull: 409,
  tooManyTries: 429,
  unavailable: 503,
};

/** A failed call. `reason` is a key of REFUSAL_STATUS, or 'offline' when no reply came. */
export class Refusal extends Error {
  constructor(reason, { message = reason, ...options } = {}) {
    super(message, options);
    this.name = 'Refusal';
    this.reason = reason;
  }
}
