import { randomBytes, randomUUID } from 'node:crypto';

import { SECRET_HEADER, USER_ID_HEADER } from '../../protocol/index.js';

export const newIdentity = () => ({
  userId: randomUUID(),
  secret: randomBytes(32).toString('hex'),
});

export const headersOf = ({ userId, secret }) => ({
  [USER_ID_HEADER]: userId,
  [SECRET_HEADER]: secret,
});
