import { cleanName, nameProblem, Refusal } from '../../protocol/index.js';
import { authenticateWithFriends, changeAs, hashSecret, verify } from './credentials.js';

export const friendIdsOf = (user) => user.friends.map((friend) => friend.friendUserId);

export function userCalls({ store, pushChannel }) {
  function rename(identity, firstName) {
    return changeAs(store, identity, [], async (transaction, caller) => {
      if (caller.firstName === firstName) return;
      await transaction.renameUser(identity.userId, firstName);
      await transaction.announce({ userIds: friendIdsOf(caller), friendsChanged: true });
    });
  }

  return {
    async register(identity, typedName) {
      const firstName = cleanName(typedName);
      const problem = nameProblem(firstName);
      if (problem) throw new Refusal('invalid', { message: `firstName: ${problem}` });
      const isNew = await store.addUser(identity.userId, hashSecret(identity.secret), firstName);
      if (!isNew) await rename(identity, firstName);
      return { pushToken: await pushChannel.register() };
    },

    async listFriends(identity) {
      const { friends } = await authenticateWithFriends(store, identity);
      return friends;
    },

    removeFriend(identity, friendUserId) {
      return changeAs(store, identity, [friendUserId], async (transaction, caller) => {
        if (!friendIdsOf(caller).includes(friendUserId)) return;
        const userIds = [identity.userId, friendUserId];
        await transaction.unlink(...userIds);
        await transaction.announce({ userIds, friendsChanged: true });
      });
    },

    async deleteMe(identity) {
      const user = await store.findUserWithFriends(identity.userId);
      if (!user) return;
      const userIds = [identity.userId, ...friendIdsOf(verify(identity, user))];
      // Friends are locked too, or two who leave at once would deadlock on their shared link.
      await store.withUsersLocked(userIds, async (transaction) => {
        await transaction.deleteUser(identity.userId);
        await transaction.announce({ userIds, friendsChanged: true });
      });
    },
  };
}
