import AsyncStorage from '@react-native-async-storage/async-storage';
import { random } from '../../src/platform/random';
import { createBackend } from '../../src/services/friends/backend';
import { picker } from './picker';

/** Gives each phone its own corner of the browser's storage. */
const storageUnder = (prefix) => ({
  getItem: (key) => AsyncStorage.getItem(prefix + key),
  setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
});

/** The server lives in real time, so its instants are moved onto the phone's clock. */
function backendOnPhoneTime(url, state) {
  // The browser's cache would make one phone's held request queue behind the other's.
  const uncached = (address, request) => fetch(address, { ...request, cache: 'no-store' });
  const backend = createBackend({ url, fetch: uncached });
  const moved = (iso) => new Date(Date.parse(iso) + state.clockOffset).toISOString();
  return {
    ...backend,
    async createInvite(...args) {
      const invite = await backend.createInvite(...args);
      return { ...invite, expiresAt: moved(invite.expiresAt) };
    },
    async collectNotes(...args) {
      const inbox = await backend.collectNotes(...args);
      return {
        ...inbox,
        notes: inbox.notes.map((note) => ({ ...note, sentAt: moved(note.sentAt) })),
      };
    },
  };
}

/** The parts of the platform that a browser has, or nearly has. */
export const browserParts = ({ name, friendsUrl, state }) => ({
  storage: storageUnder(`${name}/`),
  backend: friendsUrl ? backendOnPhoneTime(friendsUrl, state) : null,
  random,
  picker,
  loadAudio: () => import('../../src/platform/audio'),
  setAppearance(choice) {
    document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  },
});
