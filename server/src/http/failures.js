import { REFUSAL_STATUS, Refusal } from '../../protocol/index.js';

/** Answers every failure as `{ refusal, message }`. */
export function answerFailure(error, request, reply) {
  const refuse = (refusal, message, status = REFUSAL_STATUS[refusal]) =>
    reply.code(status).send({ refusal, message });

  if (error instanceof Refusal) {
    if (error.cause) request.log.warn({ err: error.cause }, 'Answered 503');
    // 'offline' here means that the caller hung up, so nobody reads this reply.
    return refuse(error.reason === 'offline' ? 'unavailable' : error.reason, error.message);
  }
  // Fastify's own refusals: bad JSON, a large body, a failed schema.
  if (error.statusCode < 500) return refuse('invalid', error.message, error.statusCode);

  request.log.error({ err: error, route: request.routeOptions.url }, 'Answered 500');
  return refuse('unavailable', 'Internal error', 500);
}

export function answerUnknownRoute(_request, reply) {
  return reply.code(404).send({ refusal: 'invalid', message: 'No such route' });
}
