import { Refusal } from 'legroom-server/protocol';
import { turnOff, turnOn } from '../../rules/friends';
import { createIdentityKeeper } from './identity';

/** Joining and leaving the Friends server, and making calls as its member. */
export function createMembership({ platform, store, records }) {
  const { backend } = platform;
  const keeper = createIdentityKeeper(platform);
  const status = () => store.getState().friends.status;

  /** A reply that lands after Friends was turned off must bring nothing back. */
  const updateWhileOn = (change) =>
    records.update('friends', (friends) => (friends.status === 'on' ? change(friends) : friends));

  const markOff = () => records.update('friends', (friends) => turnOff(friends, 'off'));

  async function register(identity) {
    const { settings, friends } = store.getState();
    const registeredName = settings.firstName ?? friends.registeredName;
    const { pushToken } = await backend.register(identity, registeredName);
    await updateWhileOn((current) => ({ ...current, registeredName, pushToken }));
  }

  async function finishLeaving() {
    const identity = await keeper.read();
    if (identity) {
      await backend.deleteMe(identity).catch((refusal) => {
        // A record that this secret does not open is not ours to delete.
        if (refusal.reason !== 'unauthorized') throw refusal;
      });
    }
    await keeper.remove();
    await markOff();
  }

  return {
    updateWhileOn,
    finishLeaving,
    hasIdentity: async () => (await keeper.read()) !== null,

    async join() {
      if (status() === 'leaving') await finishLeaving();
      if (status() === 'on') return;
      await keeper.ensure();
      await records.update('friends', (old) => turnOn(old, store.getState().activity.breaks));
    },

    async asMember(call) {
      const identity = await keeper.read();
      if (!identity) {
        await markOff();
        throw new Refusal('identityLost');
      }
      const { settings, friends } = store.getState();
      if (settings.firstName !== friends.registeredName) await register(identity);

      try {
        return await call(identity);
      } catch (error) {
        if (error.reason !== 'unauthorized') throw error;
        // A server restored from a backup may not know this phone.
        await register(identity);
        return call(identity);
      }
    },
  };
}
