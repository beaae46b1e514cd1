import { CHANNEL } from './listener.js';

const USER = 'id AS "userId", secret_hash AS "secretHash", first_name AS "firstName"';
const INVITE =
  'code, created_by AS "createdBy", expires_at AS "expiresAt", redeemed_by AS "redeemedBy"';
const SWEEP_BATCH = 5000;

// Skipping locked rows keeps a sweep out of the way of requests and of other processes' sweeps.
const sweepOf = (table, column) => `
  DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM ${table} WHERE ${column} <= $1 LIMIT ${SWEEP_BATCH} FOR UPDATE SKIP LOCKED))`;

const SQL = {
  findUser: `SELECT ${USER} FROM users WHERE id = $1`,
  findUserWithFriends: `
    SELECT ${USER}, (
      SELECT coalesce(json_agg(friend), '[]') FROM (
        SELECT friend_id AS "friendUserId", first_name AS "firstName",
          to_char(linked_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "linkedAt"
        FROM friendships JOIN users ON id = friend_id
        WHERE user_id = $1 ORDER BY linked_at, friend_id
      ) AS friend
    ) AS friends
    FROM users WHERE id = $1`,
  // Always in the order of ids, so that no two transactions wait for each other.
  lockUsers: 'SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR UPDATE',
  addUser:
    'INSERT INTO users (id, secret_hash, first_name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
  renameUser: 'UPDATE users SET first_name = $2 WHERE id = $1',
  deleteUser: 'DELETE FROM users WHERE id = $1',

  link: 'INSERT INTO friendships (user_id, friend_id, linked_at) VALUES ($1, $2, $3), ($2, $1, $3)',
  unlink: 'DELETE FROM friendships WHERE user_id = $1 AND friend_id = $2',

  findInvite: `SELECT ${INVITE} FROM invites WHERE code = $1`,
  findUnusedInvite: `SELECT ${INVITE} FROM invites WHERE created_by = $1 AND redeemed_by IS NULL`,
  addInvite: `
    INSERT INTO invites (code, created_by, expires_at) VALUES ($1, $2, $3)
    ON CONFLICT (code) DO NOTHING`,
  markRedeemed: 'UPDATE invites SET redeemed_by = $2 WHERE code = $1',
  deleteUnusedInvite: 'DELETE FROM invites WHERE created_by = $1 AND redeemed_by IS NULL',
  sweepInvites: sweepOf('invites', 'expires_at'),

  // Skips a link that has just ended, and leaves a retried note's time as it was.
  // The sender is locked before their links, as in every transaction that ends one.
  holdNote: `
    INSERT INTO notes (recipient_id, sender_id, event_id, sent_at, text)
    SELECT user_id, friend_id, $3, $4, $5 FROM friendships
    WHERE user_id = ANY ($1) AND friend_id = (SELECT id FROM users WHERE id = $2 FOR KEY SHARE)
    ORDER BY user_id FOR KEY SHARE
    ON CONFLICT (recipient_id, sender_id) DO UPDATE
    SET event_id = $3, sent_at = $4, text = $5 WHERE notes.event_id <> $3`,
  listNotes: `
    SELECT event_id AS id, sender_id AS "fromUserId", text, sent_at AS "sentAt"
    FROM notes WHERE recipient_id = $1 AND sent_at > $2 ORDER BY sent_at`,
  deleteNotes: 'DELETE FROM notes WHERE recipient_id = $1 AND event_id = ANY ($2)',
  sweepNotes: sweepOf('notes', 'sent_at'),

  announce: `SELECT pg_notify('${CHANNEL}', $1)`,
  ping: 'SELECT',
};

/** The store's reads and writes, run through `query`: the pool's or one transaction's. */
export function queriesOn(query) {
  const run = (name, ...values) => query({ name, text: SQL[name], values });
  const firstRow = async (...statement) => (await run(...statement)).rows[0];
  const rowCount = async (...statement) => (await run(...statement)).rowCount;

  async function sweep(name, time) {
    if ((await rowCount(name, time)) === SWEEP_BATCH) await sweep(name, time);
  }

  return {
    findUser: (userId) => firstRow('findUser', userId),
    findUserWithFriends: (userId) => firstRow('findUserWithFriends', userId),
    lockUsers: (userIds) => run('lockUsers', userIds),
    addUser: async (userId, secretHash, firstName) =>
      (await rowCount('addUser', userId, secretHash, firstName)) === 1,
    renameUser: (userId, firstName) => run('renameUser', userId, firstName),
    deleteUser: (userId) => run('deleteUser', userId),

    link: (userId, friendId, linkedAt) => run('link', userId, friendId, linkedAt),
    unlink: (userId, friendId) => run('unlink', userId, friendId),

    findInvite: (code) => firstRow('findInvite', code),
    findUnusedInvite: (userId) => firstRow('findUnusedInvite', userId),
    addInvite: async ({ code, createdBy, expiresAt }) =>
      (await rowCount('addInvite', code, createdBy, expiresAt)) === 1,
    markRedeemed: (code, userId) => run('markRedeemed', code, userId),
    deleteUnusedInvite: (userId) => run('deleteUnusedInvite', userId),
    deleteInvitesExpiredBy: (time) => sweep('sweepInvites', time),

    holdNote: (userIds, { fromUserId, id, sentAt, text }) =>
      run('holdNote', userIds, fromUserId, id, sentAt, text),
    listNotes: async (userId, sentAfter) => (await run('listNotes', userId, sentAfter)).rows,
    deleteNotes: (userId, ids) => run('deleteNotes', userId, ids),
    deleteNotesSentBy: (time) => sweep('sweepNotes', time),

    announce: (news) => run('announce', JSON.stringify(news)),
    ping: () => run('ping'),
  };
}
