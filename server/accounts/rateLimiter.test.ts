import { readFileSync } from 'node:fs';

import { HOUR_MS, MINUTE_MS } from '@/shared/time/units';
import { countOf, diarist, guess, statuses, times } from '../testing/client';
import { eventually, onEachDatabase, tokenIn } from '../testing/harness';

const HOME = '192.0.2.1';
const CAFE = '192.0.2.2';
const stranger = (index) => `198.51.100.${index}`;
const person = (index) => ({ ...diarist, email: `person${index}@example.com` });

onEachDatabase((createSite) => {
  let site;
  beforeEach(async () => {
    site = await createSite();
  });

  it('takes sixty sign-ups an hour from one address', async () => {
    const server = await site.start();
    const answers = await statuses(times(61, (index) => server.signUp(person(index))));
    expect([countOf(answers, 201), countOf(answers, 429)]).toEqual([60, 1]);
    expect((await server.from(CAFE).signUp()).status).toBe(201);
    site.wait(HOUR_MS);
    expect((await server.signUp(person(99))).status).toBe(201);
  });

  it('allows ten guesses, even sent at once, for known and unknown accounts alike', async () => {
    const server = await site.start();
    await server.signUp();
    for (const email of [diarist.email, 'nobody@example.com']) {
      const typed = (index) => (index % 2 ? email : ` ${email.toUpperCase()}`);
      const answers = await statuses(times(15, (n) => server.logIn({ ...guess, email: typed(n) })));
      expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 5]);
    }
  });

  it('says how long to wait, and further tries do not lengthen it', async () => {
    const server = await site.start({ LIMIT_LOGINS_PER_ACCOUNT_AND_ADDRESS: '1' });
    await server.signUp();
    await server.logIn(guess);
    for (const seconds of ['900', '600', '300']) {
      const { status, headers, body } = await server.logIn();
      expect([status, headers['retry-after']]).toEqual([429, seconds]);
      expect(body.message).toBe(`Too many tries. Try again in ${seconds / 60} minutes.`);
      site.wait(5 * MINUTE_MS);
    }
    expect((await server.logIn()).status).toBe(200);
    expect((await server.logIn()).status).toBe(200);
  });

  it('limits one address that tries many accounts, times the factor', async () => {
    const server = await site.start({ LIMIT_LOGINS_PER_ADDRESS: '2', RATE_LIMIT_FACTOR: '3' });
    expect(countOf(await statuses(times(8, (n) => server.logIn(person(n)))), 429)).toBe(2);
  });

  it('counts guesses on the deletion page too', async () => {
    const server = await site.start({ LIMIT_LOGINS_PER_ACCOUNT_AND_ADDRESS: '1' });
    await server.logIn(guess);
    expect((await server.submit('/account/delete', guess)).status).toBe(429);
  });

  it('does not let one stranger keep the owner out, wherever the owner is', async () => {
    const server = await site.start();
    await server.from(HOME).signUp();
    await Promise.all(times(120, () => server.from(stranger(1)).logIn(guess)));
    expect((await server.from(CAFE).logIn()).status).toBe(200);
  });

  it('stops many strangers, yet lets the owner in from home or after a reset', async () => {
    const server = await site.start({ LIMIT_LOGINS_PER_ACCOUNT: '3' });
    await server.from(HOME).signUp();
    const siege = () => statuses(times(5, (index) => server.from(stranger(index)).logIn(guess)));
    expect(countOf(await siege(), 429)).toBe(2);
    expect(await statuses([server.from(HOME).logIn(), server.from(CAFE).logIn()])).toEqual([
      200, 429,
    ]);

    const password = 'quiet amber field';
    await server.from(CAFE).finishReset(await server.resetToken(), password);
    expect(countOf(await siege(), 429)).toBe(2);
    expect((await server.from(CAFE).logIn({ ...diarist, password })).status).toBe(200);
  });

  it('limits reset mail, and a working link is in the inbox as long as it does', async () => {
    const server = await site.start();
    await server.signUp();
    for (const email of [diarist.email, 'nobody@example.com']) {
      const answers = await statuses(times(5, (n) => server.from(stranger(n)).askReset(email)));
      expect([countOf(answers, 202), countOf(answers, 429)]).toEqual([3, 2]);
    }
    const token = tokenIn(readFileSync(await eventually(() => server.mailFiles()[2]), 'utf8'));
    site.wait(30 * MINUTE_MS - 1);
    expect((await server.askReset()).headers['retry-after']).toBe('1');
    expect((await server.finishReset(token, 'quiet amber field')).status).toBe(204);
  });

  it('shares its counts between instances', async () => {
    const settings = { LIMIT_RESETS_PER_ADDRESS: '5' };
    const servers = [await site.start(settings), await site.start(settings)];
    const answers = await statuses(times(12, (n) => servers[n % 2].askReset(person(n).email)));
    expect([countOf(answers, 202), countOf(answers, 429)]).toEqual([5, 7]);
  });

  it.each([
    ['no proxy is trusted', '', (index) => stranger(index)],
    ['it did not come from the proxy', '127.0.0.1', (index) => `${stranger(index)}, ${HOME}`],
  ])('ignores a forwarded address when %s', async (_name, TRUSTED_PROXIES, forwarded) => {
    const server = await site.start({ TRUSTED_PROXIES, LIMIT_RESETS_PER_ADDRESS: '1' });
    await server.from(forwarded(1)).askReset();
    expect((await server.from(forwarded(2)).askReset()).status).toBe(429);
  });
});
