import { MINUTE, SECOND } from '../../constants/timing';
import { createNotes } from './notes';

const retryDelay = (failures) => Math.min(2 ** failures * SECOND, MINUTE);

/** Anything but a refusal from the server is the phone's keychain or storage failing. */
export const reasonFor = (error) => error.reason ?? 'phone';

/** Syncs with the server once per wake, and by long polling while the app is in the foreground. */
export function createExchange(services, membership, inTurn) {
  const { platform, store } = services;
  const { backend, clock, lifecycle } = platform;
  const notes = createNotes(services, membership);
  let pollController = null;
  let cancelRetry;
  let failures = 0;
  let nextRound = null;

  const status = () => store.getState().friends.status;
  const setLink = (link) => store.dispatch({ type: 'friendsLinkChanged', link });

  function rest() {
    cancelRetry?.();
    pollController?.abort();
    pollController = null;
  }

  function retryLater() {
    rest();
    failures += 1;
    // With no connection there is nothing to wait for but the event that brings one.
    if (lifecycle.isInForeground() && store.getState().friendsLink.connected) {
      cancelRetry = clock.setAlarm(clock.now() + retryDelay(failures), exchange);
    }
  }

  async function startLongPoll(identity) {
    if (pollController || status() !== 'on' || !lifecycle.isInForeground()) return;
    pollController = new AbortController();
    const { signal } = pollController;
    const runUnlessAborted = (task) => inTurn(() => (signal.aborted ? undefined : task()));
    let isListStale = false;
    try {
      while (!signal.aborted) {
        // The server reports `friendsChanged` only to an open poll, so it opens before the refresh.
        const requests = [backend.collectNotes(identity, { wait: true, signal })];
        if (isListStale) requests.push(runUnlessAborted(() => notes.refreshList(identity)));
        const [inbox] = await Promise.all(requests);

        await runUnlessAborted(() => notes.receiveNotes(identity, inbox.notes));
        // No poll was open while the notes were confirmed, so a change may have been missed.
        isListStale = inbox.friendsChanged || inbox.notes.length > 0;
        failures = 0;
      }
    } catch {
      if (!signal.aborted) retryLater();
    }
  }

  async function fetchUpdates(identity) {
    const inbox = await backend.collectNotes(identity);
    await notes.receiveNotes(identity, inbox.notes);
    startLongPoll(identity);
    await notes.refreshList(identity);
  }

  async function syncNotes(identity) {
    try {
      await notes.sendQueued(identity);
    } catch (error) {
      // A rejected send must not block incoming notes.
      if (error.reason !== 'offline') await fetchUpdates(identity);
      throw error;
    }
    await fetchUpdates(identity);
  }

  async function round() {
    nextRound = null;
    cancelRetry?.();
    if (!backend || status() === 'off') return rest();
    try {
      await (status() === 'leaving' ? membership.finishLeaving() : membership.asMember(syncNotes));
      setLink({ connected: true, synced: true, problem: null });
    } catch (error) {
      setLink({ synced: true, problem: reasonFor(error) });
      retryLater();
    }
  }

  /** Never rejects. Wakes that pile up behind a slow round share the next one. */
  function exchange() {
    nextRound ??= inTurn(round);
    return nextRound;
  }

  platform.network.onChange((connected) => {
    if (connected === store.getState().friendsLink.connected) return;
    setLink({ connected, problem: null });
    exchange();
  });

  return { exchange, rest };
}
