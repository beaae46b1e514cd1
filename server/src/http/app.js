import rateLimit from '@fastify/rate-limit';
import { fastify, LogController } from 'fastify';

import { drainOnClose } from './draining.js';
import { answerFailure, answerUnknownRoute } from './failures.js';
import { routes } from './routes.js';
import { schemas } from './schemas.js';

const SWEEP_EVERY_MS = 60_000;

/** The HTTP face of a service from ../core. While it runs, it sweeps what has expired. */
export function buildApp({ service, log, trustProxy = false }) {
  const app = fastify({
    loggerInstance: log,
    // Request lines would record who called, from where and when.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: 4096,
    requestTimeout: 15_000,
    ajv: { customOptions: { coerceTypes: false } },
    frameworkErrors: answerFailure,
  });

  drainOnClose(app);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(answerUnknownRoute);

  app.addHook('onSend', (_request, reply, _payload, next) => {
    // Callers differ only by headers, so a cache would give one's reply to another.
    reply.header('cache-control', 'no-store');
    next();
  });

  let sweeper;
  app.addHook('onReady', async () => {
    const sweep = () => service.sweep().catch((err) => app.log.warn({ err }, 'Could not sweep'));
    sweeper = setInterval(sweep, SWEEP_EVERY_MS);
    await sweep();
  });

  app.addHook('preClose', async () => {
    clearInterval(sweeper);
    service.releaseWaiting();
  });

  app.get('/health', { schema: schemas.health }, async () => {
    await service.checkHealth();
    return { healthy: true };
  });
  app.register(rateLimit, { global: false });
  app.register(routes, { prefix: '/v1', service });

  return app;
}
