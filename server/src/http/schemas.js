import { PRONOUNS, SECRET_HEADER, USER_ID_HEADER } from '../../protocol/index.js';

const object = (properties) => ({ type: 'object', properties, required: Object.keys(properties) });
const listOf = (items) => ({ type: 'array', items });

const string = { type: 'string' };
// Lower case only, so that an id has one spelling wherever it is compared.
const uuid = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' };
const secret = { type: 'string', pattern: '^[0-9a-f]{64}$' };

const friend = object({ friendUserId: string, firstName: string, linkedAt: string });
const note = object({ id: string, fromUserId: string, text: string, sentAt: string });
const done = { done: { type: 'boolean' } };

const call = (request, reply) => ({
  headers: object({ [USER_ID_HEADER]: uuid, [SECRET_HEADER]: secret }),
  ...request,
  response: { 200: object(reply) },
});

export const schemas = {
  health: { response: { 200: object({ healthy: { type: 'boolean' } }) } },
  register: call(
    { body: object({ firstName: string }) },
    { registration: object({ pushToken: { type: ['string', 'null'] } }) },
  ),
  deleteMe: call({}, done),
  createInvite: call({}, { invite: object({ code: string, expiresAt: string }) }),
  redeemInvite: call({ body: object({ code: string }) }, { friend }),
  listFriends: call({}, { friends: listOf(friend) }),
  removeFriend: call({ params: object({ friendUserId: uuid }) }, done),
  sendFirstBreak: call({ body: object({ eventId: uuid, pronoun: { enum: PRONOUNS } }) }, done),
  collectNotes: call(
    { querystring: { type: 'object', properties: { wait: { enum: ['true', 'false'] } } } },
    { inbox: object({ notes: listOf(note), friendsChanged: { type: 'boolean' } }) },
  ),
  confirmNotes: call({ body: object({ ids: listOf(uuid) }) }, done),
};
