import { SECRET_HEADER, USER_ID_HEADER } from '../../protocol/index.js';
import { createLimits } from './limits.js';
import { schemas } from './schemas.js';

const done = () => ({ done: true });

export async function routes(app, { service }) {
  const { calls } = service;
  const limits = createLimits(app, service);

  app.decorateRequest('identity', {
    getter() {
      return { userId: this.headers[USER_ID_HEADER], secret: this.headers[SECRET_HEADER] };
    },
  });

  app.put(
    '/me',
    { schema: schemas.register, preHandler: limits.registering },
    async ({ identity, body }) => ({
      registration: await calls.register(identity, body.firstName),
    }),
  );

  app.delete('/me', { schema: schemas.deleteMe }, ({ identity }) =>
    calls.deleteMe(identity).then(done),
  );

  app.post('/invites', { schema: schemas.createInvite }, async ({ identity }) => ({
    invite: await calls.createInvite(identity),
  }));

  app.post('/friends', { schema: schemas.redeemInvite }, async (request) => {
    const redeem = () => calls.redeemInvite(request.identity, request.body.code);
    return { friend: await limits.guessing(request, redeem) };
  });

  app.get('/friends', { schema: schemas.listFriends }, async ({ identity }) => ({
    friends: await calls.listFriends(identity),
  }));

  app.delete('/friends/:friendUserId', { schema: schemas.removeFriend }, ({ identity, params }) =>
    calls.removeFriend(identity, params.friendUserId).then(done),
  );

  app.post(
    '/first-breaks',
    { schema: schemas.sendFirstBreak, preHandler: limits.sending },
    ({ identity, body }) => calls.sendFirstBreak(identity, body).then(done),
  );

  app.get('/notes', { schema: schemas.collectNotes }, async ({ identity, query, signal }) => ({
    inbox: await calls.collectNotes(identity, { wait: query.wait === 'true', signal }),
  }));

  app.post('/notes/confirm', { schema: schemas.confirmNotes }, ({ identity, body }) =>
    calls.confirmNotes(identity, body.ids).then(done),
  );
}
