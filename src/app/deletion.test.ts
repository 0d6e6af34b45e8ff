import { logDrink, logMeal, writeNote } from '@testing/entries';
import { createMemoryAdapters } from '@testing/memoryAdapters';
import { createMemoryKeyValue } from '@testing/memoryDevice';
import { AuthError } from '@/features/account/application/authGateway';
import { createStandInGateway } from '@/features/account/infrastructure/standInGateway';
import { createLaunch } from './launch';

const ADA = { email: 'ada@example.com', password: 'plum kettle lantern' };
const BEN = { email: 'ben@example.com', password: 'pear teapot candle' };
const flush = () => new Promise(setImmediate);
const refuse = (kind) => () => Promise.reject(new AuthError(kind));
const broken = () => {
  throw new Error('I/O error');
};

/** The server has a disk of its own, which the device's faults do not touch. */
async function launchOn({ disk, server }, changeGateway = () => ({})) {
  const adapters = createMemoryAdapters({ disk });
  const real = createStandInGateway(createMemoryKeyValue(server));
  const gateway = { ...real, ...changeGateway(real) };
  const launch = createLaunch({ ...adapters, gateway });
  await launch.start();
  await flush();
  return { ...launch, gateway, keyValue: adapters.device.keyValue };
}

const phaseOf = (app) => app.phase.getState();
const ownedBy = (map, name) => [...map].filter(([key]) => key.includes(name));
const tracesOf = (map, name) => [...map].filter((pair) => String(pair).includes(name));
const diaryOf = (disk, name) => ownedBy(disk, name).filter(([key]) => key.startsWith('user/'));

/** Ben and then Ada have each kept a diary on the device, and Ada is signed in. */
async function sharedDevice() {
  const world = { disk: new Map(), server: new Map() };
  const app = await launchOn(world);
  for (const credentials of [BEN, ADA]) {
    await app.account.signOut();
    await app.account.signUp(credentials);
    await flush();
    const { diary, subscription } = phaseOf(app).workspace;
    await subscription.startTrial();
    await app.account.finishGreeting();
    await writeNote(diary, { meal: await logMeal(diary) });
    await logDrink(diary);
  }
  await flush();
  return world;
}

const copyOf = ({ disk, server }) => ({ disk: new Map(disk), server: new Map(server) });

let before, world;
beforeAll(async () => (before = await sharedDevice()));
beforeEach(() => (world = copyOf(before)));

function expectAdaGone() {
  expect([tracesOf(world.disk, 'ada'), tracesOf(world.server, 'ada')]).toEqual([[], []]);
  expect(ownedBy(world.disk, 'ben')).toEqual(ownedBy(before.disk, 'ben'));
}

function expectAdaKept() {
  expect(diaryOf(world.disk, 'ada').length).toBeGreaterThan(3);
  expect(diaryOf(world.disk, 'ada')).toEqual(diaryOf(before.disk, 'ada'));
}

test('deleting removes one user from the server and the device, and nobody else', async () => {
  const app = await launchOn(world);
  const { diary } = phaseOf(app).workspace;
  await app.account.deleteAccount();
  await expect(logMeal(diary)).rejects.toMatchObject({ kind: 'unwritable' });
  expect(phaseOf(app).name).toBe('signedOut');
  expectAdaGone();
});

test.each([
  ['fails alone', (write, faulty) => write === faulty],
  ['is where the app is killed', (write, faulty) => write >= faulty],
])('whichever write of a deletion %s, the next launch ends it', async (_how, fails) => {
  const counting = await launchOn(world);
  const counter = (counting.keyValue.onWrite = jest.fn());
  await counting.account.deleteAccount();
  expect(counter.mock.calls.length).toBeGreaterThan(7);

  for (let faulty = 1; faulty <= counter.mock.calls.length; faulty += 1) {
    world = copyOf(before);
    const app = await launchOn(world);
    let writes = 0;
    app.keyValue.onWrite = () => fails((writes += 1), faulty) && broken();
    await app.account.deleteAccount().catch(() => undefined);

    const { name } = phaseOf(await launchOn(world));
    if (faulty === 1) {
      // The wish itself could not be recorded, so nothing was begun.
      expect([name, world.server]).toEqual(['open', before.server]);
      expectAdaKept();
    } else {
      expect([faulty, name]).toEqual([faulty, 'signedOut']);
      expectAdaGone();
    }
  }
});

test('killed while the server is being asked, a deletion resumes at launch', async () => {
  const app = await launchOn(world, () => ({ deleteAccount: () => new Promise(() => {}) }));
  void app.account.deleteAccount();
  await flush();
  expectAdaKept();
  await launchOn(world);
  expectAdaGone();
});

test.each(['unreachable', 'timeout', 'refused', 'serverFault'])(
  'after "%s" the diary stays, and no later launch deletes it by surprise',
  async (kind) => {
    const app = await launchOn(world, () => ({ deleteAccount: refuse(kind) }));
    await expect(app.account.deleteAccount()).rejects.toMatchObject({ kind });
    expect(phaseOf(await launchOn(world)).name).toBe('open');
    expectAdaKept();
  },
);

describe('when the server no longer knows the token', () => {
  beforeEach(() => {
    const [userId] = world.disk.get('keychain').split(' ');
    world.disk.set('keychain', `${userId} forgotten`);
  });

  test('the diary still opens, and the password deletes the account', async () => {
    const app = await launchOn(world);
    expect(phaseOf(app).name).toBe('open');
    await expect(app.account.deleteAccount()).rejects.toMatchObject({ kind: 'refused' });
    await app.account.deleteAccount(ADA.password);
    expectAdaGone();
  });

  test('a deletion whose reply was lost can be repeated', async () => {
    const app = await launchOn(world, (real) => ({
      deleteAccount: jest
        .fn(real.deleteAccount)
        .mockImplementationOnce(real.deleteAccount)
        .mockImplementationOnce((token) => real.deleteAccount(token).then(refuse('timeout'))),
    }));
    await expect(app.account.deleteAccount(ADA.password)).rejects.toMatchObject({
      kind: 'timeout',
    });
    app.gateway.logIn = refuse('refused');
    await app.account.deleteAccount(ADA.password);
    expectAdaGone();
  });

  test('the password never deletes a newer account with the same address', async () => {
    const app = await launchOn(world, (real) => ({ logIn: () => real.logIn(BEN) }));
    await expect(app.account.deleteAccount(ADA.password)).rejects.toMatchObject({
      kind: 'refused',
    });
    expect(world.server).toEqual(before.server);
    expectAdaKept();
  });

  test('the diary can be removed from the device alone', async () => {
    const app = await launchOn(world);
    await app.account.removeFromDevice(phaseOf(app).session.userId);
    expect([tracesOf(world.disk, 'ada'), world.server]).toEqual([[], before.server]);
  });
});

test('a confirmation that comes after someone else has signed in leaves them in', async () => {
  let confirm;
  const confirmed = new Promise((resolve) => (confirm = resolve));
  const app = await launchOn(world, (real) => ({
    deleteAccount: (token) => real.deleteAccount(token).then(() => confirmed),
  }));
  const deleting = app.account.deleteAccount();
  await flush();
  await app.account.signOut();
  await app.account.logIn(BEN);
  confirm();
  await deleting;
  await flush();
  expect(phaseOf(app).session.email).toBe(BEN.email);
  expect(world.disk.get('keychain')).toContain('ben');
  expectAdaGone();
});

describe('at launch', () => {
  test('signing out offline has kept the diary and dropped the token', async () => {
    const app = await launchOn(world, () => ({ logOut: refuse('unreachable') }));
    await app.account.signOut();
    expect(phaseOf(await launchOn(world)).name).toBe('signedOut');
    expect(world.disk.has('keychain')).toBe(false);
    expectAdaKept();
  });

  test('a token that outlived a reinstall signs nobody in', async () => {
    world.disk = new Map(ownedBy(world.disk, 'keychain'));
    expect([world.disk.size, phaseOf(await launchOn(world)).name]).toEqual([1, 'signedOut']);
  });

  test('a store that cannot be read is not taken for being signed out', async () => {
    const adapters = createMemoryAdapters({ disk: world.disk });
    const app = createLaunch(adapters);
    adapters.device.keyValue.onRead = broken;
    await app.start();
    expect(phaseOf(app).name).toBe('unreadable');
    adapters.device.keyValue.onRead = (_key, text) => text;
    await app.start();
    expect(phaseOf(app).session.email).toBe(ADA.email);
  });

  test('a keychain that throws hides nothing', async () => {
    const adapters = createMemoryAdapters({ disk: world.disk });
    const app = createLaunch({ ...adapters, tokens: { get: async () => broken() } });
    await app.start();
    await phaseOf(app).workspace.subscription.check();
    expect(phaseOf(app).workspace.subscription.state.getState().access.allowed).toBe(true);
  });
});
