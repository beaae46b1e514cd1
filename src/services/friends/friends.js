import {
  FRIENDS_OFF,
  queueFirstBreak,
  turnOff,
  withFriend,
  withoutFriend,
} from '../../rules/friends';
import { createQueue } from '../queue';
import { createExchange, reasonFor } from './exchange';
import { createMembership } from './membership';

/** Friends, as the screens and the wake routine use it. Calls to the server go one at a time. */
export function createFriends(services) {
  const { platform, store, records } = services;
  const { backend, clock, random } = platform;
  const inTurn = createQueue();
  const membership = createMembership(services);
  const { exchange, rest } = createExchange(services, membership, inTurn);

  /** Resolves to `{ result }`, or to `{ refusal }` with the reason. */
  async function ask(call) {
    try {
      return {
        result: await inTurn(() => membership.join().then(() => membership.asMember(call))),
      };
    } catch (error) {
      return { refusal: reasonFor(error) };
    } finally {
      exchange();
    }
  }

  // Skips the queue, so that sharing stops at once even while a request hangs.
  async function leave(change) {
    await records.update('friends', change);
    rest();
    exchange();
  }

  return {
    exchange,
    rest,
    whenIdle: () => inTurn(() => {}),

    queueFirstBreak: () =>
      records.update('friends', (friends) =>
        queueFirstBreak(friends, store.getState().activity.breaks, random.uuid, clock.now()),
      ),

    createInvite: () => ask((identity) => backend.createInvite(identity)),

    redeemInvite: (code) =>
      ask(async (identity) => {
        const friend = await backend.redeemInvite(identity, code);
        await membership.updateWhileOn((friends) => withFriend(friends, friend));
        return friend;
      }),

    removeFriend: (friendUserId) =>
      ask(async (identity) => {
        await backend.removeFriend(identity, friendUserId);
        await membership.updateWhileOn((friends) => withoutFriend(friends, friendUserId));
      }),

    turnOff: () =>
      leave((friends) => turnOff(friends, 'leaving')).catch(() =>
        store.dispatch({ type: 'saveFailed' }),
      ),

    /** Like turning off, and also finds a record that only the keychain remembers. */
    async forget() {
      const isKnown = store.getState().friends.status !== 'off' || (await membership.hasIdentity());
      await leave(() => turnOff(FRIENDS_OFF, isKnown ? 'leaving' : 'off'));
    },
  };
}
