/** The PushChannel that needs no vendor: it keeps a note until the friend's phone collects it. */
export function createRelay({ store, now = Date.now }) {
  const batches = new Map();

  // One note is sent to all friends in the same tick, which makes it one write, not twenty.
  function openBatch(key, note) {
    const userIds = [];
    const held = Promise.resolve().then(async () => {
      batches.delete(key);
      await store.holdNote(userIds, { ...note, sentAt: new Date(now()) });
      await store.announce({ userIds, friendsChanged: false });
    });
    batches.set(key, { userIds, held });
  }

  return {
    register: async () => null,

    send(friendUserId, text, { id, fromUserId }) {
      const note = { id, fromUserId, text };
      const key = JSON.stringify(note);
      if (!batches.has(key)) openBatch(key, note);
      const { userIds, held } = batches.get(key);
      userIds.push(friendUserId);
      return held;
    },
  };
}
