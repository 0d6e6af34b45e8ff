import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

import { openDatabase } from '../database/openDatabase';
import { EXPIRING_TABLES } from '../database/tables';
import { readSettings } from '../settings';
import { startServer } from '../startServer';
import { clientFor } from './client';
import { createStorage } from './storage';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const PRODUCTION = {
  NODE_ENV: 'production',
  PUBLIC_URL: 'https://accounts.example',
  SMTP_URL: 'smtp://127.0.0.1:1',
};

const cleanUps = [];
export const afterTest = (cleanUp) => cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

export async function eventually(look) {
  for (let tries = 0; tries < 2000; tries += 1) {
    const found = await look();
    if (found) return found;
    await pause(15);
  }
  throw new Error(`Never happened: ${look}`);
}

export const tokenIn = (text) => /\?token=([\w-]+)/.exec(text)[1];

/** Empty storage and a clock, for servers that last as long as the test. */
export async function createSite(postgresUrl = undefined) {
  const { environment, remove } = await createStorage(postgresUrl);
  afterTest(remove);
  let time = Date.parse('2027-03-09T12:00:00Z');
  const now = () => time;

  async function connect() {
    const database = await openDatabase(readSettings(environment), () => undefined);
    afterTest(() => database.destroy());
    return database;
  }

  async function start(settings = {}) {
    let output = '';
    const { port, stop } = await startServer(
      readSettings({ PORT: '0', TRUSTED_PROXIES: '127.0.0.1', ...environment, ...settings }),
      { write: (text) => void (output += text) },
      now,
    );
    afterTest(stop);
    const url = `http://127.0.0.1:${port}`;
    const client = clientFor(url);
    const mailFiles = () => [...output.matchAll(/written to (.+)/g)].map(([, file]) => file);

    async function resetToken(email = undefined) {
      const sent = mailFiles().length;
      expect((await client.askReset(email)).status).toBe(202);
      return tokenIn(readFileSync(await eventually(() => mailFiles()[sent]), 'utf8'));
    }

    return { ...client, url, port, stop, mailFiles, resetToken, output: () => output };
  }

  async function dump() {
    const database = await connect();
    const rows = {};
    for (const table of ['accounts', ...EXPIRING_TABLES]) {
      rows[table] = await database.selectFrom(table).selectAll().execute();
    }
    return rows;
  }

  return { environment, now, start, connect, dump, wait: (ms) => void (time += ms) };
}

/** Runs the tests on SQLite, and on PostgreSQL too when TEST_DATABASE_URL names a server. */
export function onEachDatabase(defineTests) {
  describe('on SQLite', () => defineTests(() => createSite()));
  if (POSTGRES_URL) describe('on PostgreSQL', () => defineTests(() => createSite(POSTGRES_URL)));
}
