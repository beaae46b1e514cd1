import { eventToSend, mergeList, withNote } from '../../rules/friends';
import { friendNoteRequest } from '../../rules/requests';

/** The phone's end of the server's PushChannel: the queued event goes out, and notes come in. */
export function createNotes({ platform: { backend, clock, notifications }, store }, membership) {
  const friends = () => store.getState().friends;

  async function show(note) {
    if (friends().status !== 'on' || friends().shownNotes.includes(note.id)) return;
    // Recorded first: a kill in between then costs a banner, where the other order would repeat one.
    await membership.updateWhileOn((current) => withNote(current, note));
    if (store.getState().access.notifications)
      await notifications.schedule(friendNoteRequest(note));
  }

  return {
    async sendQueued(identity) {
      const event = eventToSend(friends(), clock.now());
      if (!event) return;
      const { pronoun } = store.getState().settings;
      await backend.sendFirstBreak(identity, { eventId: event.eventId, pronoun });
      await membership.updateWhileOn((current) =>
        current.queuedEvent?.eventId === event.eventId
          ? { ...current, queuedEvent: null }
          : current,
      );
    },

    /** Takes in an inbox. The list comes first, so that a new friend's note finds its row. */
    async receive(identity, { notes, friendsChanged }) {
      const isStranger = ({ fromUserId }) =>
        !friends().list.some(({ friendUserId }) => friendUserId === fromUserId);
      if (friendsChanged || notes.some(isStranger)) {
        const list = await backend.listFriends(identity);
        await membership.updateWhileOn((current) => mergeList(current, list));
      }
      if (notes.length === 0) return;

      for (const note of notes) await show(note);
      const ids = notes.map(({ id }) => id);
      await backend.confirmNotes(identity, ids);
    },
  };
}
