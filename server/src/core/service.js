import { authenticate } from './credentials.js';
import { inviteCalls } from './invites.js';
import { NOTE_LIFETIME_MS, noteCalls } from './notes.js';
import { userCalls } from './users.js';
import { createWaitingRoom } from './waitingRoom.js';

/** The rules of Friends, over any store and PushChannel. `calls` mirrors the app's client. */
export function createService({ store, pushChannel, now = Date.now }) {
  const waitingRoom = createWaitingRoom();
  store.onAnnouncement(waitingRoom.wake);
  const parts = { store, pushChannel, waitingRoom, now };

  return {
    calls: { ...userCalls(parts), ...inviteCalls(parts), ...noteCalls(parts) },
    authenticate: (identity) => authenticate(store, identity),
    isKnown: async (userId) => Boolean(await store.findUser(userId)),
    checkHealth: () => store.ping(),
    releaseWaiting: waitingRoom.close,
    async sweep() {
      await store.deleteInvitesExpiredBy(new Date(now()));
      await store.deleteNotesSentBy(new Date(now() - NOTE_LIFETIME_MS));
    },
  };
}
