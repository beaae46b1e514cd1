/** Stands in for server/src/postgres/store.js, cascading deletes included. It holds no rules. */
export function createMemoryStore() {
  const users = new Map(); // id → { secretHash, firstName, links: friend's id → { linkedAt, note } }
  const invites = new Map(); // code → { code, createdBy, expiresAt, redeemedBy }
  const listeners = [];
  let lastChange = Promise.resolve();

  const linksOf = (userId) => users.get(userId)?.links ?? new Map();
  const isUnusedBy = (userId) => (invite) => invite.createdBy === userId && !invite.redeemedBy;

  function deleteInvites(matches) {
    for (const invite of invites.values()) if (matches(invite)) invites.delete(invite.code);
  }

  function deleteNotes(userId, matches) {
    for (const link of linksOf(userId).values()) {
      if (link.note && matches(link.note)) link.note = null;
    }
  }

  function unlink(userId, friendId) {
    linksOf(userId).delete(friendId);
    linksOf(friendId).delete(userId);
    const pair = [userId, friendId];
    deleteInvites((invite) => pair.includes(invite.createdBy) && pair.includes(invite.redeemedBy));
  }

  async function findUser(userId) {
    if (!users.has(userId)) return undefined;
    const { secretHash, firstName, links } = users.get(userId);
    const friends = Array.from(links, ([friendUserId, { linkedAt }]) => ({
      friendUserId,
      firstName: users.get(friendUserId).firstName,
      linkedAt: linkedAt.toISOString(),
    }));
    return { userId, secretHash, firstName, friends };
  }

  const store = {
    findUser,
    findUserWithFriends: findUser,
    async addUser(userId, secretHash, firstName) {
      if (users.has(userId)) return false;
      users.set(userId, { secretHash, firstName, links: new Map() });
      return true;
    },
    async renameUser(userId, firstName) {
      users.get(userId).firstName = firstName;
    },
    async deleteUser(userId) {
      for (const friendId of linksOf(userId).keys()) unlink(userId, friendId);
      deleteInvites(isUnusedBy(userId));
      users.delete(userId);
    },

    async link(userId, friendId, linkedAt) {
      linksOf(userId).set(friendId, { linkedAt, note: null });
      linksOf(friendId).set(userId, { linkedAt, note: null });
    },
    unlink: async (userId, friendId) => unlink(userId, friendId),

    findInvite: async (code) => invites.get(code),
    findUnusedInvite: async (userId) => Array.from(invites.values()).find(isUnusedBy(userId)),
    async addInvite(invite) {
      if (invites.has(invite.code)) return false;
      invites.set(invite.code, { ...invite, redeemedBy: null });
      return true;
    },
    async markRedeemed(code, userId) {
      invites.get(code).redeemedBy = userId;
    },
    deleteUnusedInvite: async (userId) => deleteInvites(isUnusedBy(userId)),
    deleteInvitesExpiredBy: async (time) => deleteInvites((invite) => invite.expiresAt <= time),

    async holdNote(userIds, note) {
      for (const userId of userIds) {
        const link = linksOf(userId).get(note.fromUserId);
        if (link && link.note?.id !== note.id) link.note = note;
      }
    },
    listNotes: async (userId, sentAfter) =>
      Array.from(linksOf(userId).values(), (link) => link.note)
        .filter((note) => note && note.sentAt > sentAfter)
        .sort((a, b) => a.sentAt - b.sentAt),
    deleteNotes: async (userId, ids) => deleteNotes(userId, (note) => ids.includes(note.id)),
    async deleteNotesSentBy(time) {
      for (const userId of users.keys()) deleteNotes(userId, (note) => note.sentAt <= time);
    },

    withUsersLocked(_userIds, change) {
      const outcome = lastChange.then(() => change(store));
      lastChange = Promise.allSettled([outcome]);
      return outcome;
    },
    announce: async (news) => listeners.forEach((listener) => listener(news)),
    onAnnouncement: (listener) => listeners.push(listener),
    ping: async () => {},
  };
  return store;
}
