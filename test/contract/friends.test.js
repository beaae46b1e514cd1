import { newIdentity } from '../../server/test/support/identity';
import { BACKENDS } from './backends';
import { inviteContract } from './invites';
import { noteContract } from './notes';
import { userContract } from './users';

describe.each(BACKENDS)('%s', (_name, open) => {
  const world = {
    async join(firstName = 'Sam') {
      const identity = newIdentity();
      await world.backend.register(identity, firstName);
      return identity;
    },
    codeOf: async (host) => (await world.backend.createInvite(host)).code,
    link: async (host, guest) => world.backend.redeemInvite(guest, await world.codeOf(host)),
    async pair() {
      const people = [await world.join('Ana'), await world.join('Ben')];
      await world.link(...people);
      return people;
    },
    friendNames: async (identity) =>
      (await world.backend.listFriends(identity)).map((friend) => friend.firstName),
  };
  beforeAll(async () => Object.assign(world, await open()), 30_000);
  afterAll(() => world.close(), 30_000);

  describe('users', () => userContract(world));
  describe('invites', () => inviteContract(world));
  describe('notes', () => noteContract(world));
});
