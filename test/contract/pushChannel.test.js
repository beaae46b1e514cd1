import { randomUUID } from 'node:crypto';

import { createMemoryBackend } from '../../dev/friends/memoryBackend.mjs';
import { newIdentity } from '../../server/test/support/identity';
import { expectRefusal } from './expectRefusal';

test('a send fails while the channel does, and its retry is heard and recorded', async () => {
  const { backend, pushChannel } = createMemoryBackend({ now: () => 0 });
  const [ana, ben] = [newIdentity(), newIdentity()];
  await Promise.all([backend.register(ana, 'Ana'), backend.register(ben, 'Ben')]);
  await backend.redeemInvite(ben, (await backend.createInvite(ana)).code);
  const listener = jest.fn().mockRejectedValueOnce(new Error('The channel is down'));
  pushChannel.listen(listener);
  const event = { eventId: randomUUID(), pronoun: 'her' };

  await expectRefusal(backend.sendFirstBreak(ana, event), 'unavailable');
  expect((await backend.collectNotes(ben)).notes).toEqual([]);

  await backend.sendFirstBreak(ana, event);
  const note = {
    friendUserId: ben.userId,
    text: 'Ana took her first break',
    id: event.eventId,
    fromUserId: ana.userId,
  };
  expect(listener).toHaveBeenLastCalledWith(note);
  expect(pushChannel.sent).toEqual([note]);
});
