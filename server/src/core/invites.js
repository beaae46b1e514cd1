import { randomInt } from 'node:crypto';

import { CODE_LENGTH, MAX_FRIENDS, readCode, Refusal } from '../../protocol/index.js';
import { authenticate, changeAs } from './credentials.js';

// Excludes the ambiguous 0, O, 1, I, L, 5 (S), 8 (B) and Z (2), and U, which spells obscenities.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXY234679';
const HOUR_MS = 3_600_000;
const CODE_LIFETIME_MS = 24 * HOUR_MS;

const randomCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
const randomCode = () => Array.from({ length: CODE_LENGTH }, randomCharacter).join('');

export function inviteCalls({ store, now }) {
  async function replaceInvite(transaction, createdBy) {
    await transaction.deleteUnusedInvite(createdBy);
    for (;;) {
      const invite = {
        code: randomCode(),
        createdBy,
        expiresAt: new Date(now() + CODE_LIFETIME_MS),
      };
      if (await transaction.addInvite(invite)) return invite;
    }
  }

  async function redeem(transaction, caller, { code, createdBy, redeemedBy }) {
    const friend = caller.friends.find(({ friendUserId }) => friendUserId === createdBy);
    // A retry after a lost reply. The friend is there, as a used code goes when its link does.
    if (redeemedBy === caller.userId) return friend;
    if (redeemedBy) throw new Refusal('codeNotFound');
    if (createdBy === caller.userId) throw new Refusal('ownCode');
    if (friend) throw new Refusal('alreadyFriends');
    if (caller.friends.length >= MAX_FRIENDS) throw new Refusal('youAreFull');
    const inviter = await transaction.findUserWithFriends(createdBy);
    if (inviter.friends.length >= MAX_FRIENDS) throw new Refusal('theyAreFull');

    const linkedAt = new Date(now());
    await transaction.link(caller.userId, createdBy, linkedAt);
    await transaction.markRedeemed(code, caller.userId);
    await transaction.announce({ userIds: [caller.userId, createdBy], friendsChanged: true });
    return {
      friendUserId: createdBy,
      firstName: inviter.firstName,
      linkedAt: linkedAt.toISOString(),
    };
  }

  return {
    createInvite(identity) {
      return changeAs(store, identity, [], async (transaction, { userId }) => {
        const unused = await transaction.findUnusedInvite(userId);
        const isWorthSharing = unused && unused.expiresAt - now() >= HOUR_MS;
        const invite = isWorthSharing ? unused : await replaceInvite(transaction, userId);
        return { code: invite.code, expiresAt: invite.expiresAt.toISOString() };
      });
    },

    async redeemInvite(identity, typedCode) {
      await authenticate(store, identity);
      const code = readCode(typedCode);
      if (!code) {
        throw new Refusal('invalid', { message: `code: not ${CODE_LENGTH} letters or digits` });
      }
      const seen = await store.findInvite(code);
      if (!seen || seen.expiresAt <= now()) throw new Refusal('codeNotFound');

      return changeAs(store, identity, [seen.createdBy], async (transaction, caller) => {
        // It may have been used or replaced while this call waited for the locks.
        const invite = await transaction.findInvite(code);
        if (invite?.createdBy !== seen.createdBy) throw new Refusal('codeNotFound');
        return redeem(transaction, caller, invite);
      });
    },
  };
}
