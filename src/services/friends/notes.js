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

  async function refreshList(identity) {
    const list = await backend.listFriends(identity);
    await membership.updateWhileOn((current) => mergeList(current, list));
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

    refreshList,

    async receiveNotes(identity, notes) {
      if (notes.length === 0) return;
      const hasUnknownSender = ({ fromUserId }) =>
        !friends().list.some(({ friendUserId }) => friendUserId === fromUserId);
      // `withNote` sets `lastBreakDate` only for a sender who is in the cached list.
      if (notes.some(hasUnknownSender)) await refreshList(identity);

      for (const note of notes) await show(note);
      const ids = notes.map(({ id }) => id);
      await backend.confirmNotes(identity, ids);
    },
  };
}
