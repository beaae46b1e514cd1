import { pino } from 'pino';

// Messages, and PostgreSQL's details, can quote ids and names. Kind and place are enough.
const withoutValues = (error) => ({
  type: error.constructor.name,
  code: error.code ?? error.reason,
  at: error.stack.match(/(?<=^ {4}at ).+/gm),
});

export const createLog = (destination) =>
  pino({ base: null, serializers: { err: withoutValues } }, destination);
