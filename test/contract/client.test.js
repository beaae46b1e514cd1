import { once } from 'node:events';
import { createServer } from 'node:http';

import { newIdentity } from '../../server/test/support/identity';
import { createBackend } from '../../src/services/friends/backend';
import { expectRefusal } from './expectRefusal';

const ana = newIdentity();

describe('against something that is not our server', () => {
  let server;
  afterEach(() => server.close().closeAllConnections());

  async function backendOf(answer) {
    server = createServer(answer);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return createBackend({ url: `http://127.0.0.1:${server.address().port}/`, fetch });
  }

  test.each([
    [200, '<html>Sign in to the Wi-Fi</html>'],
    [200, '{"status":"ok"}'],
    [200, 'null'],
    [204, ''],
    [401, '{"refusal":"constructor"}'],
    [502, 'Bad Gateway'],
  ])('%i %j is unavailable', async (status, body) => {
    const backend = await backendOf((_request, response) => response.writeHead(status).end(body));
    await expectRefusal(backend.listFriends(ana), 'unavailable');
    await expectRefusal(backend.deleteMe(ana), 'unavailable');
  });

  test('a redirect is not followed', async () => {
    const paths = [];
    const backend = await backendOf((request, response) => {
      paths.push(request.url);
      response.writeHead(307, { location: '/portal' }).end();
    });
    await expectRefusal(backend.listFriends(ana), 'unavailable');
    expect(paths).toEqual(['/v1/friends']);
  });

  test('a dropped connection is offline', async () => {
    const backend = await backendOf((request) => request.socket.destroy());
    await expectRefusal(backend.listFriends(ana), 'offline');
  });
});

describe('deadlines', () => {
  const never = () => new Promise(() => {});
  const backendOn = (fetch) => createBackend({ url: 'https://friends.example', fetch });
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['no reply', 10_000, false, never],
    ['a body that stalls', 10_000, false, async () => ({ text: never })],
    ['a wait with no reply', 55_000, true, never],
  ])('%s is offline after %i ms', async (_case, ms, wait, reply) => {
    const fetch = jest.fn(reply);
    const call = backendOn(fetch).collectNotes(ana, { wait });
    const [[, { signal }]] = fetch.mock.calls;
    await jest.advanceTimersByTimeAsync(ms - 1);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
    await expectRefusal(call, 'offline');
  });

  test('an answered call leaves no timer', async () => {
    const backend = backendOn(async () => ({ text: async () => '{"friends":[]}' }));
    expect(await backend.listFriends(ana)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
