import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

const WEB_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  // The API's address is a setting of the build, and need not be this server.
  "connect-src 'self' http: https: data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Expo puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
const SERVER_OR_ASSET_PATH = /^\/(auth|account|_expo|assets)(\/|$)/;

function isAppRoute({ method, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  const isRead = method === 'GET' || method === 'HEAD';
  return (
    isRead && !SERVER_OR_ASSET_PATH.test(pathname) && !path.posix.basename(pathname).includes('.')
  );
}

export async function serveWebBuild(app: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(webDir)) {
    const message = 'There is no web build. Run "npm run build", then start the server again.';
    app.setNotFoundHandler(() => Promise.reject(new Refusal('notFound', { message })));
    return;
  }

  await app.register(fastifyStatic, {
    root: webDir,
    dotfiles: 'ignore',
    cacheControl: false,
  });

  app.addHook('onSend', async (_request, reply) => {
    // Only files carry an ETag.
    if (!reply.hasHeader('ETag')) return;
    const isHashed = HASHED_NAME.test(reply.request.url.split('?')[0] ?? '');
    reply.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('Content-Security-Policy', WEB_POLICY);
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (!isAppRoute(request)) throw new Refusal('notFound');
    return reply.sendFile('index.html');
  });
}
