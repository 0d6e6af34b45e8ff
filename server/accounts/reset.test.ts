import { MINUTE_MS } from '@/shared/time/units';
import { countOf, diarist, statuses, times } from '../testing/client';
import { onEachDatabase } from '../testing/harness';

const renewed = { ...diarist, password: 'quiet amber field' };

onEachDatabase((createSite) => {
  let site, server, session;
  beforeEach(async () => {
    site = await createSite();
    server = await site.start();
    session = (await server.signUp()).body;
  });
  const finish = async (token) => (await server.finishReset(token, renewed.password)).status;

  it('changes the password, ends sessions and other links, and keeps the trial', async () => {
    const { trialStartedAt } = (await server.trial(session.token)).body;
    const [first, second] = [await server.resetToken(), await server.resetToken()];
    expect((await server.logIn()).status).toBe(200);
    expect(await finish(first)).toBe(204);
    expect([await finish(first), await finish(second)]).toEqual([410, 410]);
    expect(await statuses([server.logIn(), server.trial(session.token)])).toEqual([401, 401]);
    const { userId } = session;
    expect((await server.logIn(renewed)).body).toMatchObject({ userId, trialStartedAt });
  });

  it("leaves another account's session and link alone", async () => {
    const email = 'neighbour@example.com';
    const { token } = (await server.signUp({ ...diarist, email })).body;
    const link = await server.resetToken(email);
    await finish(await server.resetToken());
    expect([(await server.trial(token)).status, await finish(link)]).toEqual([200, 204]);
  });

  it.each([
    [30 * MINUTE_MS - 1, 204],
    [30 * MINUTE_MS, 410],
  ])('answers a link that is %i ms old with %i', async (age, status) => {
    const token = await server.resetToken();
    site.wait(age);
    expect(await finish(token)).toBe(status);
  });

  it('lets one of ten simultaneous uses through', async () => {
    const token = await server.resetToken();
    const answers = await statuses(times(10, (n) => server.finishReset(token, `amber field ${n}`)));
    expect([countOf(answers, 204), countOf(answers, 410)]).toEqual([1, 9]);
    const password = `amber field ${answers.indexOf(204)}`;
    expect((await server.logIn({ ...diarist, password })).status).toBe(200);
  });

  it('keeps the link when the password is refused', async () => {
    const token = await server.resetToken();
    const tries = ['short', 'password1'].map((password) => server.finishReset(token, password));
    expect(await statuses(tries)).toEqual([400, 422]);
    expect(await finish(token)).toBe(204);
  });

  it('takes no token for one of another kind, nor a stored hash for a token', async () => {
    const token = await server.resetToken();
    const { sessions, reset_tokens } = await site.dump();
    expect([await finish(session.token), await finish(reset_tokens[0].token_hash)]).toEqual([
      410, 410,
    ]);
    const calls = [server.deleteAccount(token), server.deleteAccount(sessions[0].token_hash)];
    expect(await statuses(calls)).toEqual([401, 401]);
  });
});
