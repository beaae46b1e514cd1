import { MINUTE, SECOND } from '../../constants/timing';
import { createNotes } from './notes';

const retryDelay = (failures) => Math.min(2 ** failures * SECOND, MINUTE);

/** Anything but a refusal from the server is the phone's keychain or storage failing. */
export const reasonFor = (error) => error.reason ?? 'phone';

/** Keeps in touch with the server: once a wake, and by a held request while the app is open. */
export function createExchange(services, membership, inTurn) {
  const { platform, store } = services;
  const { backend, clock, lifecycle } = platform;
  const notes = createNotes(services, membership);
  let held = null;
  let cancelRetry;
  let failures = 0;
  let nextRound = null;

  const status = () => store.getState().friends.status;
  const setLink = (link) => store.dispatch({ type: 'friendsLinkChanged', link });

  function rest() {
    cancelRetry?.();
    held?.abort();
    held = null;
  }

  function retryLater() {
    rest();
    failures += 1;
    // With no connection there is nothing to wait for but the event that brings one.
    if (lifecycle.isInForeground() && store.getState().friendsLink.connected) {
      cancelRetry = clock.setAlarm(clock.now() + retryDelay(failures), exchange);
    }
  }

  async function listen(identity) {
    if (held || status() !== 'on' || !lifecycle.isInForeground()) return;
    held = new AbortController();
    const { signal } = held;
    try {
      while (!signal.aborted) {
        const inbox = await backend.collectNotes(identity, { wait: true, signal });
        await inTurn(() => signal.aborted || notes.receive(identity, inbox));
        failures = 0;
      }
    } catch {
      if (!signal.aborted) retryLater();
    }
  }

  async function swapNotes(identity) {
    // A send that is refused must not keep friends' notes from arriving.
    try {
      await notes.sendQueued(identity);
    } catch (error) {
      if (error.reason !== 'offline') await collect(identity);
      throw error;
    }
    await collect(identity);
    listen(identity);
  }

  async function collect(identity) {
    const inbox = await backend.collectNotes(identity);
    await notes.receive(identity, { ...inbox, friendsChanged: true });
  }

  async function round() {
    nextRound = null;
    cancelRetry?.();
    if (!backend || status() === 'off') return rest();
    try {
      await (status() === 'leaving' ? membership.finishLeaving() : membership.asMember(swapNotes));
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
