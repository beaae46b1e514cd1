import { network } from '../../src/platform/network';
import { createSimulatedPhone, newPhoneState } from '../phone/simulatedPhone';
import { browserParts } from './browserParts';

const DEV_FRIENDS_URL = 'http://127.0.0.1:8787';
const LONGEST_TIMEOUT = 2 ** 31 - 1;

/** The simulated phone that the page's address names, ticking in real time and kept across reloads. */
export function openBrowserPhone(query) {
  const name = query.get('phone') ?? 'a';
  const key = `devPhone/${name}`;
  let savedText = localStorage.getItem(key);
  const state = { ...newPhoneState(), ...JSON.parse(savedText) };
  state.system = query.get('system') ?? state.system;

  const listeners = new Set();
  let snapshot = { isLocked: false, legroom: null, isBooting: true };
  let isPublishing = false;
  let timer;

  function publish() {
    isPublishing = false;
    snapshot = phone.view();
    listeners.forEach((listener) => listener());

    clearTimeout(timer);
    const wait = Math.min(phone.nextEvent() - phone.now(), LONGEST_TIMEOUT);
    timer = setTimeout(() => phone.advanceTo(phone.now()), wait);
    save();
  }

  function save() {
    const text = JSON.stringify(state);
    if (text !== savedText) localStorage.setItem(key, (savedText = text));
  }

  // One publish for a whole burst of changes. Unlike a timer, this is not slowed in a hidden tab.
  const channel = new MessageChannel();
  channel.port1.onmessage = publish;

  const phone = createSimulatedPhone({
    state,
    parts: browserParts({ name, friendsUrl: query.get('friends') ?? DEV_FRIENDS_URL, state }),
    realNow: Date.now,
    onChange() {
      if (!isPublishing) channel.port2.postMessage(null);
      isPublishing = true;
    },
  });

  async function boot() {
    // Reloading the same address must not send the clock back.
    const startAt = query.get('now');
    await phone.switchOffUntil(startAt && startAt !== state.startedAt ? startAt : phone.now());
    state.startedAt = startAt;
    await phone.launch();
    publish();
  }

  let isBrowserOnline = true;
  network.onChange((isOnline) => {
    if (isOnline !== isBrowserOnline) phone.setOnline((isBrowserOnline = isOnline));
  });
  addEventListener('pagehide', save);
  boot();

  return {
    name,
    phone,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
