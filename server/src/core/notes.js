import { Refusal } from '../../protocol/index.js';
import { authenticate, authenticateWithFriends } from './credentials.js';
import { friendIdsOf } from './users.js';

export const NOTE_LIFETIME_MS = 24 * 3_600_000;

export function noteCalls({ store, pushChannel, waitingRoom, now }) {
  async function notesFor({ userId }) {
    const notes = await store.listNotes(userId, new Date(now() - NOTE_LIFETIME_MS));
    return notes.map((note) => ({ ...note, sentAt: note.sentAt.toISOString() }));
  }

  return {
    async sendFirstBreak(identity, { eventId, pronoun }) {
      const caller = await authenticateWithFriends(store, identity);
      const text = `${caller.firstName} took ${pronoun} first break`;
      const origin = { id: eventId, fromUserId: caller.userId };
      try {
        await Promise.all(friendIdsOf(caller).map((id) => pushChannel.send(id, text, origin)));
      } catch (cause) {
        throw cause instanceof Refusal ? cause : new Refusal('unavailable', { cause });
      }
    },

    async collectNotes(identity, { wait = false, signal } = {}) {
      // Seated before the first read, so that nothing announced during it is missed.
      const seat = waitingRoom.enter(identity.userId, signal);
      try {
        await authenticate(store, identity);
        const ready = await notesFor(identity);
        const isHeld = wait && ready.length === 0;
        if (isHeld) await seat.called;
        if (signal?.aborted) throw new Refusal('offline');
        const notes = isHeld ? await notesFor(identity) : ready;
        return { notes, friendsChanged: seat.friendsChanged };
      } finally {
        seat.leave();
      }
    },

    async confirmNotes(identity, ids) {
      await authenticate(store, identity);
      await store.deleteNotes(identity.userId, ids);
    },
  };
}
