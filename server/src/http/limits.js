import { Refusal } from '../../protocol/index.js';

const byUser = (request) => request.identity.userId;

// Those without a key generator count by address, and leave room for an office behind one.
const LIMITS = {
  newUsersByAddress: { max: 1000, timeWindow: '1 hour' },
  wrongCodesByAddress: { max: 100, timeWindow: '10 minutes' },
  wrongCodesByUser: { max: 10, timeWindow: '10 minutes', keyGenerator: byUser },
  renamesByUser: { max: 60, timeWindow: '10 minutes', keyGenerator: byUser },
  sendsByUser: { max: 30, timeWindow: '1 hour', keyGenerator: byUser },
};

/**
 * Counts requests in this process's memory. A caller is authenticated before anything is counted
 * in their name, so a stranger cannot spend someone's allowance, or their office's guesses.
 */
export function createLimits(app, service) {
  const newUsers = app.createRateLimit(LIMITS.newUsersByAddress);
  const addressGuesses = app.createRateLimit(LIMITS.wrongCodesByAddress);
  const userGuesses = app.createRateLimit(LIMITS.wrongCodesByUser);
  const renames = app.createRateLimit(LIMITS.renamesByUser);
  const sends = app.createRateLimit(LIMITS.sendsByUser);

  return {
    async registering(request) {
      if (!(await service.isKnown(request.identity.userId))) return spend(newUsers, request);
      await service.authenticate(request.identity);
      await spend(renames, request);
    },

    async sending(request) {
      await service.authenticate(request.identity);
      await spend(sends, request);
    },

    async guessing(request, redeem) {
      await service.authenticate(request.identity);
      return stake(userGuesses, request, () => stake(addressGuesses, request, redeem));
    },
  };
}

async function spend(limit, request) {
  const { isExceeded } = await limit(request);
  if (isExceeded) throw new Refusal('tooManyTries');
}

/** Spends up front, so that simultaneous guesses count, and refunds all but a wrong code. */
async function stake(limit, request, redeem) {
  let isWrong = false;
  try {
    await spend(limit, request);
    return await redeem();
  } catch (error) {
    isWrong = error.reason === 'codeNotFound';
    throw error;
  } finally {
    if (!isWrong) await limit(request, { refund: true });
  }
}
