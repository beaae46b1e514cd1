/**
 * A PushChannel that hands each `{ friendUserId, text, id, fromUserId }` to its listeners and
 * records it in `sent`, retries included. A listener that throws makes the send fail.
 */
export function createMemoryPushChannel() {
  const sent = [];
  let listeners = [];

  return {
    sent,
    register: async () => null,

    async send(friendUserId, text, origin) {
      const note = { friendUserId, text, ...origin };
      for (const listener of listeners) await listener(note);
      sent.push(note);
    },

    /** The newest listener hears first. Returns the function that removes it. */
    listen(listener) {
      listeners = [listener, ...listeners];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
