import { sql } from 'kysely';

import { DAY_MS, HOUR_MS } from '@/shared/time/units';
import { sweepExpired } from '../database/tables';
import { countOf, diarist, guess, statuses, times } from '../testing/client';
import {
  createSite as createSiteOn,
  eventually,
  onEachDatabase,
  POSTGRES_URL,
} from '../testing/harness';
import { AccountStore } from './accountStore';

onEachDatabase((createSite) => {
  let site, server;
  beforeEach(async () => {
    site = await createSite();
    server = await site.start({ LOG_LEVEL: 'info' });
  });
  const signUp = async () => (await server.signUp()).body.token;

  it('makes one account from twenty simultaneous sign-ups, with the winning password', async () => {
    const tries = times(20, (index) => ({ ...diarist, password: `plum river ${index}` }));
    const answers = await statuses(tries.map((credentials) => server.signUp(credentials)));
    expect([countOf(answers, 201), countOf(answers, 409)]).toEqual([1, 19]);
    expect((await site.dump()).accounts).toHaveLength(1);
    expect((await server.logIn(tries[answers.indexOf(201)])).status).toBe(200);
  });

  it('takes any characters in a password, and heeds the last of 256', async () => {
    const password = `${'🍐'.repeat(239)}\u0000'"\\<; é plum riv`;
    expect([...password]).toHaveLength(256);
    expect((await server.signUp({ ...diarist, password })).status).toBe(201);
    const logIn = (typed) => server.logIn({ ...diarist, password: typed });
    expect((await logIn(password.normalize('NFD'))).status).toBe(200);
    expect((await logIn(`${password.slice(0, -1)}x`)).status).toBe(401);
  });

  it('says that a password is too common, and makes no account', async () => {
    const { status, body } = await server.signUp({ ...diarist, password: 'Password1' });
    expect([status, body.message]).toEqual([422, expect.stringContaining('too common')]);
    expect((await site.dump()).accounts).toEqual([]);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    await signUp();
    const undated = ({ headers, ...rest }) => ({ ...rest, headers: { ...headers, date: '' } });
    const wrong = undated(await server.logIn(guess));
    expect(wrong.status).toBe(401);
    expect(undated(await server.logIn({ ...guess, email: 'nobody@example.com' }))).toEqual(wrong);
    const known = undated(await server.askReset());
    expect(undated(await server.askReset('nobody@example.com'))).toEqual(known);
    await server.stop();
    expect(server.mailFiles()).toHaveLength(1);
  });

  it('stores and logs no password, token or extra field', async () => {
    const { token } = (await server.signUp({ ...diarist, note: 'a private note' })).body;
    const resetToken = await server.resetToken();
    await server.trial(token);
    await server.get(`/account/reset?token=${resetToken}`);
    await server.get(`/account/${resetToken}`);
    await server.get(`/%zz?token=${resetToken}`);
    const json = { 'content-type': 'application/json' };
    await server.send('POST', '/auth/login', json, `{"password": ${diarist.password}}`);
    const rows = await site.dump();
    expect(rows.accounts[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect([rows.sessions.length, rows.reset_tokens.length]).toEqual([1, 1]);
    expect(server.output()).toContain('"route":"/account/reset"');
    for (const secret of [token, resetToken, 'plum', 'a private note']) {
      expect(JSON.stringify(rows) + server.output()).not.toContain(secret);
    }
    expect(server.output()).not.toContain(diarist.email);
  });

  it('ends only the session that signs out', async () => {
    const first = await signUp();
    const second = (await server.logIn()).body.token;
    await server.logOut(first);
    expect(await statuses([server.trial(first), server.trial(second)])).toEqual([401, 200]);
    expect((await server.deleteAccount(first)).status).toBe(401);
  });

  it('ends a session after a year without use', async () => {
    const token = await signUp();
    for (const [days, status] of [
      [364, 200],
      [364, 200],
      [365, 401],
    ]) {
      site.wait(days * DAY_MS);
      expect((await server.trial(token)).status).toBe(status);
    }
  });

  it.each([
    ['2001-01-01T00:00:00Z', '2027-03-09T12:00:00.000Z'],
    ['2027-03-09T14:30:00+02:00', '2027-03-09T12:30:00.000Z'],
    ['9999-12-31T23:59:59Z', '2027-03-09T13:00:00.000Z'],
  ])('holds a trial start of %s between the creation and now', async (reported, held) => {
    const token = await signUp();
    site.wait(HOUR_MS);
    expect((await server.trial(token, reported)).body).toEqual({
      trialStartedAt: held,
      serverTime: '2027-03-09T13:00:00.000Z',
    });
  });

  it('gives simultaneous trial reports one start', async () => {
    const token = await signUp();
    site.wait(HOUR_MS);
    const answers = await Promise.all(
      times(9, (n) => server.trial(token, `2027-03-09T12:0${n}:00Z`)),
    );
    const { trialStartedAt } = (await server.logIn()).body;
    expect(answers.map(({ body }) => body.trialStartedAt)).toEqual(Array(9).fill(trialStartedAt));
  });

  it('deletes all of an account, and confirms it to the same token for 30 days', async () => {
    const token = await signUp();
    const other = (await server.logIn()).body;
    await server.resetToken();
    expect(await statuses(times(5, () => server.deleteAccount(token)))).toEqual(Array(5).fill(204));
    const rows = JSON.stringify(await site.dump());
    expect(rows).not.toContain(other.userId);
    expect(rows).not.toContain(diarist.email);
    expect(await statuses([server.logIn(), server.deleteAccount(other.token)])).toEqual([401, 401]);

    await signUp();
    site.wait(30 * DAY_MS - 1);
    expect((await server.deleteAccount(token)).status).toBe(204);
    expect((await server.logIn()).status).toBe(200);
    site.wait(1);
    expect((await server.deleteAccount(token)).status).toBe(401);
  });

  it('honours no password check that a reset has overtaken', async () => {
    await signUp();
    const store = new AccountStore(await site.connect(), site.now);
    const checked = await store.findByEmail(diarist.email);
    await server.finishReset(await server.resetToken(), 'quiet amber field');
    expect(await store.openSession(checked, '127.0.0.1')).toBeUndefined();
    expect(await store.delete(checked)).toBe(false);
  });

  it('sweeps what has expired, and nothing else', async () => {
    await signUp();
    await server.resetToken();
    await sweepExpired(await site.connect(), site.now() + DAY_MS);
    const counts = Object.entries(await site.dump()).map(([table, rows]) => [table, rows.length]);
    expect(Object.fromEntries(counts)).toEqual({
      accounts: 1,
      sessions: 1,
      known_addresses: 1,
      reset_tokens: 0,
      deletions: 0,
      rate_counters: 0,
    });
  });
});

if (POSTGRES_URL) {
  it('opens no session while a change of password is under way on PostgreSQL', async () => {
    const site = await createSiteOn(POSTGRES_URL);
    const server = await site.start();
    await server.signUp();
    const database = await site.connect();
    const waiting = sql`select 1 from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;

    let login, isAnswered;
    await database.transaction().execute(async (change) => {
      await change.updateTable('accounts').set({ password_hash: 'another' }).execute();
      login = server.logIn().finally(() => (isAnswered = true));
      await eventually(async () => isAnswered || (await waiting.execute(database)).rows[0]);
    });
    expect((await login).status).toBe(401);
  });
}
