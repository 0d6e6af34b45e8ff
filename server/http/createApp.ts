import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';

import { isProduction, type Settings } from '../settings';
import { BODY_LIMIT_BYTES, sendFailure } from './failures';

const REQUEST_TIMEOUT_MS = 15_000;

export interface Output {
  write(text: string): void;
}

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Drivers hang rows and mail on their errors; only these fields are safe to keep. */
const loggedError = ({ name, message, stack = '' }: Error): LoggedError => ({
  type: name,
  message,
  stack,
});

/** Fastify with its limits, headers and log, and no routes yet. */
export async function createApp(settings: Settings, output: Output): Promise<FastifyInstance> {
  const production = isProduction(settings);
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 5000 },
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (error, _request, reply) => void sendFailure(error, reply),
    logger: {
      level: settings.LOG_LEVEL ?? (production ? 'info' : 'warn'),
      stream: output,
      serializers: { err: loggedError },
    },
  });

  // A form on another site can post text/plain without asking first.
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler((error, _request, reply) => sendFailure(error, reply));

  await app.register(helmet, {
    strictTransportSecurity: production,
    // Browsers ignore these two on plain http, and complain in the console.
    crossOriginOpenerPolicy: production,
    originAgentCluster: production,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ['data:'],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  // The development web app runs on Metro's port. No cookies are used, so an origin gains nothing.
  if (!production) {
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 600 });
  }

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  // The route's pattern and not the address, which holds the token on the reset page.
  app.addHook('onResponse', async ({ log, method, routeOptions, ip }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, ip }, 'answered');
  });

  return app;
}
