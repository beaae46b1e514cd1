const KEY = 'legroom.identity';

/**
 * The phone's `{ userId, secret }`, kept together because the keychain can outlive the app's other
 * data. A failed read throws; only a truly empty keychain gives null.
 */
export function createIdentityKeeper({ secrets, random }) {
  const read = async () => JSON.parse(await secrets.read(KEY));

  return {
    read,
    remove: () => secrets.remove(KEY),
    async ensure() {
      if (await read()) return;
      const identity = { userId: random.uuid(), secret: await random.secret() };
      await secrets.write(KEY, JSON.stringify(identity));
    },
  };
}
