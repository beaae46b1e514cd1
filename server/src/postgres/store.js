import { EventEmitter } from 'node:events';

import { openDatabase } from './database.js';
import { listen } from './listener.js';
import { migrate } from './migrate.js';
import { queriesOn } from './queries.js';

/** Migrates the database at `url` and gives the store that the rules in ../core work on. */
export async function openPostgresStore(url, log) {
  await migrate(url);
  const announcements = new EventEmitter();
  const listener = await listen(url, (news) => announcements.emit('news', news), log);
  const database = openDatabase(url);

  return {
    ...queriesOn(database.query),

    withUsersLocked: (userIds, change) =>
      database.transaction(async (query) => {
        const transaction = queriesOn(query);
        await transaction.lockUsers(userIds);
        return change(transaction);
      }),

    onAnnouncement: (hear) => announcements.on('news', hear),
    close: () => Promise.all([listener.close(), database.close()]),
  };
}
