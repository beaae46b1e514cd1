import { createRelay } from '../../server/src/core/relay.js';
import { createService } from '../../server/src/core/service.js';
import { createMemoryPushChannel } from './memoryPushChannel.mjs';
import { createMemoryStore } from './memoryStore.mjs';

/** The server's own rules, in process. `backend` has the interface of the app's HTTP client. */
export function createMemoryBackend({ now } = {}) {
  const store = createMemoryStore();
  const relay = createRelay({ store, now });
  const pushChannel = createMemoryPushChannel();
  pushChannel.listen(({ friendUserId, text, ...origin }) => relay.send(friendUserId, text, origin));
  const service = createService({ store, pushChannel, now });
  return { backend: service.calls, pushChannel, service };
}
