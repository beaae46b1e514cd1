/** The PushChannel that needs no vendor: it keeps a note until the friend's phone collects it. */
export function createRelay({ store, now = Date.now }) {
  return {
    register: async () => null,

    async send(friendUserId, text, { id, fromUserId }) {
      await store.holdNote(friendUserId, { id, fromUserId, text, sentAt: new Date(now()) });
      await store.announce({ userIds: [friendUserId], friendsChanged: false });
    },
  };
}
