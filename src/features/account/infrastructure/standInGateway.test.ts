import { describeAuthGatewayContract, expectFailure } from '../application/authGateway.contract';
import { createStandInGateway } from './standInGateway';

const diarist = { email: 'diarist@example.com', password: 'password' };

const storeOver = (values = new Map<string, string>()) => ({
  get: async (key: string) => values.get(key) ?? null,
  set: async (key: string, text: string) => void values.set(key, text),
  remove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  keys: async () => [...values.keys()],
});

describeAuthGatewayContract(async () => createStandInGateway(storeOver()));

it('signs in with any valid password, to a fixed token, and stores no password', async () => {
  const values = new Map<string, string>();
  const gateway = createStandInGateway(storeOver(values));
  const first = await gateway.logIn(diarist);
  expect(await gateway.logIn({ ...diarist, password: 'another one' })).toEqual(first);
  expect([...values.keys()]).toEqual([expect.stringMatching(/^stand-in\//)]);
  expect([...values.values()].join()).not.toContain(diarist.password);
});

it('keeps a trial start across a reinstall, and tells no time', async () => {
  const store = storeOver();
  const trialStartedAt = '2027-03-09T12:00:00.000Z';
  const gateway = createStandInGateway(store);
  const { token } = await gateway.signUp(diarist);
  expect(await gateway.reportTrial(token, trialStartedAt)).toEqual({
    trialStartedAt,
    serverTime: null,
  });
  expect(await createStandInGateway(store).logIn(diarist)).toMatchObject({ trialStartedAt });
});

it('fails on demand, changing nothing, until told to stop', async () => {
  const gateway = createStandInGateway(storeOver());
  gateway.failWith('throttled');
  await expectFailure(gateway.signUp(diarist), 'throttled');
  await expectFailure(gateway.logOut('any'), 'throttled');
  gateway.failWith(null);
  await expect(gateway.signUp(diarist)).resolves.toMatchObject({ trialStartedAt: null });
});

it('reports a failing store as a fault of the service', async () => {
  const full = { ...storeOver(), set: () => Promise.reject(new Error('full')) };
  await expectFailure(createStandInGateway(full).signUp(diarist), 'serverFault');
});
