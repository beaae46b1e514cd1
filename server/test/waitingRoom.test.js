import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOLD_MS } from '../protocol/index.js';
import { createWaitingRoom } from '../src/core/waitingRoom.js';

const isCalled = async (seat) => (await Promise.race([seat.called, 'waiting'])) !== 'waiting';

test('a seat is called when the hold ends', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const seat = createWaitingRoom().enter('ana');
  t.mock.timers.tick(HOLD_MS - 1);
  assert.equal(await isCalled(seat), false);
  t.mock.timers.tick(1);
  assert.equal(await isCalled(seat), true);
});

test("news calls a user's remaining seats and nobody else's", async (t) => {
  const room = createWaitingRoom();
  const seats = ['ana', 'ana', 'ana', 'ben'].map((userId) => room.enter(userId));
  t.after(() => seats.forEach((seat) => seat.leave()));
  seats[0].leave();
  room.wake({ userIds: ['ana'], friendsChanged: true });
  room.wake({ userIds: ['ana'], friendsChanged: false });
  assert.deepEqual(await Promise.all(seats.map(isCalled)), [false, true, true, false]);
  assert.equal(seats[1].friendsChanged, true);
});
