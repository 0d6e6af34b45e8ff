import { AuthError, type AuthFailure, type AuthGateway } from './authGateway';

const diarist = { email: 'diarist@example.com', password: 'plum river stone' };
const neighbour = { ...diarist, email: 'neighbour@example.com' };

export async function expectFailure(call: Promise<unknown>, kind: AuthFailure) {
  await expect(call).rejects.toBeInstanceOf(AuthError);
  await expect(call).rejects.toMatchObject({ kind });
}

/** What the app may rely on from any gateway. `createGateway` starts with no accounts. */
export function describeAuthGatewayContract(createGateway: () => Promise<AuthGateway>) {
  describe('the gateway contract', () => {
    let gateway: AuthGateway;
    beforeEach(async () => {
      gateway = await createGateway();
    });

    it('signs up with no trial, and signs in to the same account', async () => {
      const { token, userId, createdAt, trialStartedAt } = await gateway.signUp(diarist);
      expect(token).not.toBe('');
      expect(trialStartedAt).toBeNull();
      expect(new Date(createdAt).toISOString()).toBe(createdAt);
      expect(await gateway.logIn(diarist)).toMatchObject({ userId, createdAt, trialStartedAt });
    });

    it('treats an address as one account, however it is typed', async () => {
      const { userId } = await gateway.signUp({ ...diarist, email: '  Zoe\u0308@Example.COM ' });
      const clean = { ...diarist, email: 'zoë@example.com' };
      expect(await gateway.logIn(clean)).toMatchObject({ userId });
      await expectFailure(gateway.signUp(clean), 'taken');
    });

    it('makes one account from simultaneous sign-ups', async () => {
      const results = await Promise.allSettled([1, 2, 3].map(() => gateway.signUp(diarist)));
      expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    });

    it('keeps two accounts apart', async () => {
      const first = await gateway.signUp(diarist);
      const second = await gateway.signUp(neighbour);
      expect(second.userId).not.toBe(first.userId);
      await gateway.reportTrial(first.token, first.createdAt);
      await gateway.deleteAccount(first.token);
      expect(await gateway.logIn(neighbour)).toMatchObject({
        userId: second.userId,
        trialStartedAt: null,
      });
    });

    it('refuses input outside the rules', async () => {
      await expectFailure(gateway.signUp({ ...diarist, email: 'diarist' }), 'invalid');
      await expectFailure(gateway.signUp({ ...diarist, password: 'seven77' }), 'invalid');
      await expectFailure(gateway.logIn({ ...diarist, password: 'x'.repeat(257) }), 'invalid');
      await expectFailure(gateway.requestReset('diarist@'), 'invalid');
      const { token } = await gateway.signUp(diarist);
      await expectFailure(gateway.reportTrial(token, 'yesterday'), 'invalid');
    });

    it('takes a reset request for any address', async () => {
      await gateway.signUp(diarist);
      await expect(gateway.requestReset(diarist.email)).resolves.toBeUndefined();
      await expect(gateway.requestReset(neighbour.email)).resolves.toBeUndefined();
    });

    it('keeps the first trial start through signing out and in', async () => {
      const { token, createdAt } = await gateway.signUp(diarist);
      const started = { trialStartedAt: createdAt };
      expect(await gateway.reportTrial(token, createdAt)).toMatchObject(started);
      expect(await gateway.reportTrial(token, '2099-01-01T00:00:00Z')).toMatchObject(started);
      await gateway.logOut(token);
      expect(await gateway.logIn(diarist)).toMatchObject(started);
    });

    it('signs out more than once', async () => {
      const { token } = await gateway.signUp(diarist);
      await gateway.logOut(token);
      await expect(gateway.logOut(token)).resolves.toBeUndefined();
    });

    it('deletes an account, again if asked, and frees its address', async () => {
      const { token, createdAt } = await gateway.signUp(diarist);
      await gateway.reportTrial(token, createdAt);
      await gateway.deleteAccount(token);
      await gateway.deleteAccount(token);
      await expectFailure(gateway.reportTrial(token, createdAt), 'refused');
      expect(await gateway.signUp(diarist)).toMatchObject({ trialStartedAt: null });
    });

    it('refuses a token that it never gave', async () => {
      await expectFailure(gateway.deleteAccount('made-up'), 'refused');
      await expectFailure(gateway.reportTrial('made-up', '2027-03-09T12:00:00Z'), 'refused');
    });
  });
}
