import { statSync } from 'node:fs';
import path from 'node:path';

import { clientFor, diarist, statuses, times } from './testing/client';
import { afterTest, createSite, eventually, onEachDatabase, POSTGRES_URL } from './testing/harness';
import { spawnServer } from './testing/serverProcess';
import { runOnPostgres } from './testing/storage';

async function launch({ environment }) {
  const server = await spawnServer({ ...environment, RATE_LIMIT_FACTOR: '1000' });
  afterTest(() => server.kill('SIGKILL'));
  return { ...server, ...clientFor(server.url) };
}

onEachDatabase((createSite) => {
  it('signs in every acknowledged account after kill -9 under load, twice over', async () => {
    const site = await createSite();
    const acknowledged = [];
    let sent = 0;
    for (const enough of [25, 50]) {
      const server = await launch(site);
      const load = times(16, async () => {
        for (;;) {
          const credentials = { ...diarist, email: `person${(sent += 1)}@example.com` };
          const answer = await server.signUp(credentials).catch(() => null);
          if (!answer) return;
          expect(answer.status).toBe(201);
          acknowledged.push({ credentials, token: answer.body.token });
        }
      });
      await eventually(() => acknowledged.length >= enough);
      await server.kill('SIGKILL');
      await Promise.all(load);
    }

    const server = await launch(site);
    const calls = acknowledged.flatMap(({ credentials, token }) => [
      server.logIn(credentials),
      server.trial(token),
    ]);
    expect(new Set(await statuses(calls))).toEqual(new Set([200]));
    expect(await server.kill('SIGTERM')).toBe(0);
  }, 180_000);
});

it('refuses to start in production without mail and HTTPS, and names both', async () => {
  const { environment } = await createSite();
  await expect(spawnServer({ ...environment, NODE_ENV: 'production' })).rejects.toThrow(
    /exit 1: .*PUBLIC_URL must be an https address.*SMTP_URL must be set/,
  );
});

it('exits with the reason when its port is taken', async () => {
  const site = await createSite();
  const PORT = String((await site.start()).port);
  await expect(spawnServer({ ...site.environment, PORT })).rejects.toThrow(/exit 1: .*in use/);
});

it('keeps the SQLite files from other users', async () => {
  const site = await createSite();
  await (await site.start()).signUp();
  for (const file of ['accounts.sqlite', 'accounts.sqlite-wal']) {
    expect(statSync(path.join(site.environment.DATA_DIR, file)).mode & 0o077).toBe(0);
  }
});

if (POSTGRES_URL) {
  it('starts three instances at once on empty PostgreSQL, to serve the same accounts', async () => {
    const site = await createSite(POSTGRES_URL);
    const servers = await Promise.all(times(3, () => site.start()));
    const answers = await Promise.all(times(20, (index) => servers[index % 3].signUp()));
    const created = answers.filter(({ status }) => status !== 409);
    expect(created).toHaveLength(1);
    const { token } = created[0].body;
    expect(await statuses(servers.map((server) => server.trial(token)))).toEqual([200, 200, 200]);
  });

  it('reports a PostgreSQL outage without detail, and recovers by itself', async () => {
    const site = await createSite(POSTGRES_URL);
    const server = await launch(site);
    await server.signUp();
    const name = new URL(site.environment.DATABASE_URL).pathname.slice(1);
    await runOnPostgres(POSTGRES_URL, `alter database ${name} allow_connections false`);
    await runOnPostgres(
      POSTGRES_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await eventually(async () => (await server.get('/health')).status === 500);
    expect((await server.logIn()).body).toEqual({
      error: 'serverFault',
      message: 'Something went wrong on our side. Try again shortly.',
    });
    await runOnPostgres(POSTGRES_URL, `alter database ${name} allow_connections true`);
    expect((await server.logIn()).status).toBe(200);
  });
}
