import { createQueue } from '../queue';
import { FORMAT_VERSION, RECORDS } from './table';

const keyOf = (name) => `legroom.${name}`;
const encode = (data) => JSON.stringify({ version: FORMAT_VERSION, data });

function parse(raw) {
  try {
    return JSON.parse(raw) ?? {};
  } catch {
    return {};
  }
}

function decode({ empty, fits, salvage }, raw) {
  if (raw === null) return { value: empty };
  const { version, data } = parse(raw);
  if (version > FORMAT_VERSION) return { value: empty, fault: 'newer' };
  if (version === FORMAT_VERSION && fits(data)) return { value: data };
  return { value: salvage?.(data) ?? empty, fault: 'damaged' };
}

/** The only reader and writer of storage. State follows a record once it is safely written. */
export function createRecords({ platform: { storage, random }, store }) {
  const inTurn = createQueue();
  const opened = new Set();
  const unreadableText = new Map();

  async function open(name) {
    if (opened.has(name)) return;
    const raw = await storage.getItem(keyOf(name));
    const { value, fault } = decode(RECORDS[name], raw);
    if (fault) unreadableText.set(name, raw);
    opened.add(name);
    store.dispatch({ type: 'recordRead', name, value, fault });
  }

  async function write(name, value) {
    if (!RECORDS[name].fits(value)) throw new Error(`Refusing to store a malformed ${name}`);
    if (unreadableText.has(name)) {
      await storage.setItem(keyOf(`aside.${name}.${random.uuid()}`), unreadableText.get(name));
      unreadableText.delete(name);
    }
    await storage.setItem(keyOf(name), encode(value));
    store.dispatch({ type: 'recordSaved', name, value });
  }

  const names = Object.keys(RECORDS);

  return {
    open: (name) => inTurn(() => open(name)),

    openEssentials: () =>
      inTurn(() => Promise.all(names.filter((name) => !RECORDS[name].readOnDemand).map(open))),

    /** Stores `change(current)`, unless that changes nothing. */
    update: (name, change) =>
      inTurn(async () => {
        await open(name);
        const current = store.getState()[name];
        const next = change(current);
        if (next !== current && encode(next) !== encode(current)) await write(name, next);
      }),

    setAside: (name) => inTurn(() => write(name, store.getState()[name])),

    eraseAllBut: (kept) =>
      inTurn(async () => {
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key !== keyOf(kept)));
        for (const name of names.filter((each) => each !== kept)) {
          unreadableText.delete(name);
          store.dispatch({ type: 'recordSaved', name, value: RECORDS[name].empty });
        }
      }),
  };
}
