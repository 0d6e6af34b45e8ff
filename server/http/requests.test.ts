import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { diarist } from '../testing/client';
import { createSite, onEachDatabase, PRODUCTION } from '../testing/harness';

const JSON_TYPE = { 'content-type': 'application/json' };
const BUNDLE = `/_expo/static/js/web/index-${'0123456789abcdef'.repeat(2)}.js`;

onEachDatabase((createSite) => {
  it('refuses unreadable requests without quoting them', async () => {
    const server = await (await createSite()).start();
    const good = JSON.stringify(diarist);
    for (const [headers, payload, status] of [
      [JSON_TYPE, '', 400],
      [JSON_TYPE, 'null', 400],
      [JSON_TYPE, '{"password": plum river}', 400],
      [JSON_TYPE, '['.repeat(8000) + ']'.repeat(8000), 400],
      [JSON_TYPE, `{"__proto__": {"a": 1}, ${good.slice(1)}`, 400],
      [JSON_TYPE, Buffer.from([0xff, 0xfe, 0x00]), 400],
      [JSON_TYPE, good.padEnd(16_385), 413],
      // Only announced: the refusal must not wait for a gigabyte.
      [{ ...JSON_TYPE, 'content-length': 1e9 }, good, 413],
      [{ ...JSON_TYPE, 'transfer-encoding': 'chunked' }, good.padEnd(20_000), 413],
      [{ 'content-type': 'text/plain' }, good, 415],
      [{ 'content-type': 'application/x-www-form-urlencoded' }, 'email=a', 415],
    ]) {
      const answer = await server.send('POST', '/auth/signup', headers, payload);
      expect([answer.status, answer.body.error]).toEqual([status, 'invalid']);
      expect(answer.text).not.toContain('plum');
    }
  });

  it('answers any field values with a 4xx', async () => {
    const server = await (await createSite()).start({ RATE_LIMIT_FACTOR: '100' });
    const text = fc.string({ unit: 'binary' });
    const value = fc.oneof(
      fc.jsonValue(),
      text,
      text.map((name) => `${name}'--@example.com`),
    );
    const body = fc.record({ email: value, password: value, token: value });
    const route = fc.constantFrom('/auth/login', '/auth/reset/finish', '/account/delete');
    await fc.assert(
      fc.asyncProperty(route, body, async (target, fields) => {
        const { status } = await server.send('POST', target, JSON_TYPE, JSON.stringify(fields));
        expect([400, 401, 410]).toContain(status);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

async function startWithWebBuild(settings = {}) {
  const site = await createSite();
  const WEB_DIR = path.join(site.environment.DATA_DIR, 'web');
  for (const file of ['/index.html', '/.env', BUNDLE]) {
    mkdirSync(path.dirname(WEB_DIR + file), { recursive: true });
    writeFileSync(WEB_DIR + file, `content of ${file}`);
  }
  return site.start({ WEB_DIR, ...settings });
}

const preflight = (server) =>
  server.send('OPTIONS', '/account', {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  });

describe('outside production', () => {
  it("serves the app's page at its routes, and lets only hashed files be kept", async () => {
    const server = await startWithWebBuild();
    for (const route of ['/', '/check-in', '/notes/12?from=a.b']) {
      const { text, headers } = await server.get(route);
      expect([text, headers['cache-control']]).toEqual(['content of /index.html', 'no-cache']);
      expect(headers['content-security-policy']).toContain("style-src 'self' 'unsafe-inline'");
    }
    expect((await server.get(BUNDLE)).headers['cache-control']).toContain('immutable');
  });

  it('serves nothing else', async () => {
    const server = await startWithWebBuild();
    for (const route of [
      '/gone.js',
      '/auth/login',
      '/.env',
      '/../accounts.sqlite',
      '/%2e%2e/accounts.sqlite',
      '/%00.js',
      '/%zz',
    ]) {
      const { status, body } = await server.get(route);
      expect([route, Math.floor(status / 100), typeof body.error]).toEqual([route, 4, 'string']);
    }
    expect((await server.send('POST', '/notes')).status).toBe(404);
  });

  it('says how to make a missing build, and still serves the API', async () => {
    const site = await createSite();
    const server = await site.start({ WEB_DIR: path.join(site.environment.DATA_DIR, 'none') });
    expect((await server.get('/')).text).toContain('npm run build');
    expect((await server.get('/health')).body).toEqual({ status: 'ok' });
    expect(server.output().trim().split('\n')).toHaveLength(1);
  });

  it('lets the web app on another port call it and read its refusals', async () => {
    const server = await startWithWebBuild();
    expect((await preflight(server)).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': expect.stringContaining('DELETE'),
      'access-control-allow-headers': 'authorization',
    });
    expect((await server.logIn()).headers['access-control-allow-origin']).toBe('*');
  });
});

it('serves only the API and the account pages in production', async () => {
  const server = await startWithWebBuild(PRODUCTION);
  for (const route of ['/', '/index.html', '/settings', BUNDLE]) {
    expect((await server.get(route)).status).toBe(404);
  }
  expect((await server.get('/account/delete')).status).toBe(200);
  expect((await preflight(server)).headers['access-control-allow-origin']).toBeUndefined();
  expect(await server.signUp()).toMatchObject({
    status: 201,
    headers: { 'cache-control': 'no-store', 'strict-transport-security': expect.any(String) },
  });
});
