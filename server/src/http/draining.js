/** Lets a closing app end with its last reply. Node by itself drops only idle connections. */
export function drainOnClose(app) {
  const sockets = new Set();
  let isClosing = false;

  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    // A connection opened ahead of need, and never used, does not count as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });

  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (isClosing) reply.header('connection', 'close');
    next();
  });
}
