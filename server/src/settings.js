/** The server's settings, as docs/server.md lists them. */
export function readSettings(env) {
  if (!/^postgres(ql)?:\/\//.test(env.DATABASE_URL)) {
    throw new Error('set DATABASE_URL to an address like postgres://user:password@host/legroom');
  }
  const port = env.PORT || '8787';
  if (!/^\d+$/.test(port) || port > 65535) throw new Error('PORT must be a number up to 65535');

  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST || '127.0.0.1',
    port: Number(port),
    trustProxy: env.TRUST_PROXY || false,
  };
}
