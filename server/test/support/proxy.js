import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy in front of `targetUrl`, through which a test causes an outage. */
export async function startProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let state = 'open';

  const proxy = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('data', (bytes) => state === 'open' && to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    cut,
    swallow: () => (state = 'swallowing'),
    mend: () => (state = 'open'),
    close() {
      cut();
      proxy.close();
    },
  };
}
