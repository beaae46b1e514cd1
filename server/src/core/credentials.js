import { hash, timingSafeEqual } from 'node:crypto';

import { Refusal } from '../../protocol/index.js';

// A secret is 32 random bytes, so a slow or salted hash would add nothing.
export const hashSecret = (secret) => hash('sha256', secret, 'buffer');

/** Gives back `user`, the record stored under the identity's id, if the secret is theirs. */
export function verify(identity, user) {
  if (user && timingSafeEqual(user.secretHash, hashSecret(identity.secret))) return user;
  throw new Refusal('unauthorized');
}

export async function authenticate(store, identity) {
  return verify(identity, await store.findUser(identity.userId));
}

export async function authenticateWithFriends(store, identity) {
  return verify(identity, await store.findUserWithFriends(identity.userId));
}

/** Runs `change(transaction, caller)` while nobody else can change the caller or the others. */
export function changeAs(store, identity, otherIds, change) {
  return store.withUsersLocked([identity.userId, ...otherIds], async (transaction) =>
    change(transaction, await authenticateWithFriends(transaction, identity)),
  );
}
