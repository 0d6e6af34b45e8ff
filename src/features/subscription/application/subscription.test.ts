import { casesOf } from '@testing/cases';
import { ACTIVE, createHeldBilling, INACTIVE } from '@testing/heldBilling';
import { createMemoryDiary } from '@testing/memoryDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/shared/time/units';
import { EMPTY_LEDGER, readClock, trialFrom, withAnswer } from '../domain/ledger';
import { ledgerCell } from './keptLedger';
import { createSubscription } from './subscription';

const NOW = Date.parse('2026-03-09T12:00:00Z');
const flush = () => jest.advanceTimersByTimeAsync(0);
const broken = () => {
  throw new Error('I/O error');
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function ledgerOf({ trialUsed = 30 * DAY_MS, answer = null, answerAge = 0 }) {
  const ledger = { ...EMPTY_LEDGER, trial: trialFrom(NOW - trialUsed) };
  return answer ? withAnswer(ledger, answer, NOW - answerAge) : ledger;
}

async function diskWith(ledger) {
  const diary = createMemoryDiary();
  await ledgerCell(diary).update(() => ledger);
  return diary.keyValue.disk;
}

/** The store answers only when told to, and the server is out of reach. */
async function launch(disk, { now = NOW, onboarding = false, knownStart = null, onRead } = {}) {
  const diary = createMemoryDiary({ disk, now });
  if (onRead) diary.keyValue.onRead = onRead;
  const calls = [];
  const server = { knownStart: async () => knownStart, report: jest.fn(async () => broken()) };
  const billing = createHeldBilling((call) => calls.push(call));
  const subscription = createSubscription(diary, billing, server);
  await subscription.load({ onboarding });
  const stop = subscription.watch();
  await flush();
  return {
    ...subscription,
    diary,
    calls,
    server,
    stop,
    access: () => subscription.state.getState().access,
    /** These two settle the latest call, unless given another. */
    answer: (entitlement, index = -1) => flush(calls.at(index).answer(entitlement)),
    fail: (kind = undefined, index = -1) => flush(calls.at(index).fail(kind)),
    async pass(milliseconds) {
      diary.setTime(diary.clock.now() + milliseconds);
      await jest.advanceTimersByTimeAsync(milliseconds);
    },
    async jump(milliseconds) {
      diary.setTime(diary.clock.now() + milliseconds);
      await flush(diary.foreground());
    },
  };
}

const launchWith = async (state) => launch(await diskWith(ledgerOf(state)));

test.each(casesOf('access'))('%s', async (_why, input, { checkedAtAfter, ...expected }) => {
  const { cache, billing, latestSeenSinceCheck } = input;
  const now = Date.parse(input.now);
  let ledger = { ...EMPTY_LEDGER, trial: trialFrom(now - (input.trialActive ? 1 : 30) * DAY_MS) };
  if (cache) ledger = withAnswer(ledger, { ...ACTIVE, ...cache }, Date.parse(cache.checkedAt));
  if (latestSeenSinceCheck) ledger = readClock(ledger, Date.parse(latestSeenSinceCheck));

  const app = await launch(await diskWith(ledger), { now });
  if (billing === 'unreachable') await app.fail();
  else await app.answer(billing === 'active' ? ACTIVE : INACTIVE);

  expect(app.access()).toMatchObject(expected);
  const stored = (await ledgerCell(app.diary).read()).value.cache;
  expect(stored?.checkedAt ?? null).toBe(checkedAtAfter && toIso(Date.parse(checkedAtAfter)));
});

describe('waiting for the store', () => {
  test.each([
    ['trial', { trialUsed: DAY_MS }],
    ['subscribed', { answer: ACTIVE, answerAge: 71 * HOUR_MS }],
  ])('"%s" is decided before it answers', async (reason, state) => {
    expect((await launchWith(state)).access()).toMatchObject({ allowed: true, reason });
  });

  test('a stale cache waits 10 seconds at most, and a later answer still counts', async () => {
    const app = await launchWith({ answer: ACTIVE, answerAge: 73 * HOUR_MS });
    await app.pass(9999);
    expect(app.access().reason).toBe('checking');
    await app.pass(1);
    expect(app.access()).toMatchObject({ reason: 'unverified', showRetry: true });
    await app.answer(ACTIVE);
    expect(app.access().reason).toBe('subscribed');
  });

  test('a cache that runs out between two readings is still checked', async () => {
    const app = await launchWith({ trialUsed: DAY_MS });
    await app.answer(ACTIVE);
    app.diary.setTime(NOW + 73 * HOUR_MS);
    await app.replaceTrial(NOW - 30 * DAY_MS);
    expect(app.access().reason).toBe('checking');
    await app.pass(10_000);
    expect(app.access().reason).toBe('unverified');
  });
});

describe('the store is asked', () => {
  test.each(['foreground', 'reconnect'])('on %s, until the user leaves', async (signal) => {
    const app = await launchWith({ trialUsed: DAY_MS });
    await flush(app.diary[signal]());
    expect(app.calls).toHaveLength(2);
    app.stop();
    await flush(app.diary[signal]());
    expect(app.calls).toHaveLength(2);
  });

  test('at the very moment that the trial ends', async () => {
    const app = await launchWith({ trialUsed: 7 * DAY_MS - 20_500 });
    await app.answer(INACTIVE);
    await app.pass(20_499);
    expect([app.access().allowed, app.calls.length]).toEqual([true, 1]);
    await app.pass(1);
    expect([app.access().reason, app.calls.length]).toEqual(['ended', 2]);
  });

  test.each([
    ['after the trial', 30 * DAY_MS, 'checking'],
    ['during the trial', 4 * DAY_MS, 'trial'],
  ])('at the moment that the cache runs out %s', async (_when, trialUsed, meanwhile) => {
    const app = await launchWith({ trialUsed, answer: ACTIVE, answerAge: 72 * HOUR_MS - 30_000 });
    await app.fail();
    await app.pass(30_000);
    expect(app.access().reason).toBe('cached');
    await app.pass(1);
    expect([app.access().reason, app.calls.length]).toEqual([meanwhile, 2]);
  });

  test('every minute while a purchase is pending', async () => {
    const app = await launchWith({ answer: INACTIVE });
    const outcome = app.purchase('yearly');
    await app.fail('pending');
    expect(await outcome).toBe('pending');
    await app.pass(MINUTE_MS);
    await app.answer(ACTIVE);
    expect(app.state.getState()).toMatchObject({ pending: false, access: { allowed: true } });
  });
});

describe('buying and restoring', () => {
  test('nothing else is sent while one is under way', async () => {
    const app = await launchWith({ answer: INACTIVE });
    void app.purchase('yearly');
    expect([await app.purchase('yearly'), await app.restore()]).toEqual([null, null]);
    expect(app.calls.map(({ method }) => method)).toEqual(['getEntitlement', 'purchase']);
  });

  test('a check that ran beside a purchase does not undo it', async () => {
    const app = await launchWith({ answer: INACTIVE });
    void app.purchase('yearly');
    await app.jump(0);
    await app.answer(ACTIVE, 1);
    await app.answer(INACTIVE, 2);
    expect(app.access().reason).toBe('subscribed');
  });

  test('a refund that a late success overtook is found by asking again', async () => {
    const app = await launchWith({ answer: INACTIVE });
    void app.restore();
    await app.jump(0);
    await app.answer(INACTIVE, 2);
    await app.answer(ACTIVE, 1);
    await app.answer(INACTIVE, 3);
    expect(app.access().reason).toBe('ended');
  });

  test('a Restore that cannot reach the store leaves a subscriber in', async () => {
    const app = await launchWith({ answer: ACTIVE });
    const outcome = app.restore();
    await app.fail();
    expect([await outcome, app.access().allowed]).toEqual(['unreachable', true]);
  });
});

describe('the start of the trial', () => {
  test('waits for the end of onboarding, happens once, and is reported until heard', async () => {
    const app = await launch(new Map(), { onboarding: true });
    await app.jump(3 * DAY_MS);
    expect(app.ledger().trial).toBeNull();
    await app.startTrial();
    await app.jump(DAY_MS);
    await app.startTrial();
    expect(app.access().trialDaysLeft).toBe(6);
    expect(app.server.report.mock.calls).toEqual(Array(3).fill([toIso(NOW + 3 * DAY_MS)]));
  });

  test.each([
    ['is taken from the server', toIso(NOW - 5 * DAY_MS), 2, false],
    ['is now, with a notice, if the server has none either', null, 7, true],
  ])('%s', async (_what, knownStart, trialDaysLeft, trialUnexplained) => {
    const app = await launch(new Map(), { knownStart });
    expect(app.state.getState()).toMatchObject({ trialUnexplained, access: { trialDaysLeft } });
  });
});

describe('when the device’s storage fails', () => {
  test('a purchase opens the app although it cannot be stored, and is stored later', async () => {
    const app = await launchWith({ answer: INACTIVE });
    app.diary.keyValue.onWrite = broken;
    const outcome = app.purchase('yearly');
    await app.answer(ACTIVE);
    expect([await outcome, app.access().allowed]).toEqual(['subscribed', true]);
    app.diary.keyValue.onWrite = () => {};
    await app.pass(MINUTE_MS);
    expect((await launch(app.diary.keyValue.disk)).access().reason).toBe('subscribed');
  });

  test('a failed write does not bring the stored trial back', async () => {
    const app = await launchWith({ trialUsed: DAY_MS, answer: INACTIVE });
    app.diary.keyValue.onWrite = broken;
    await app.jump(8 * DAY_MS);
    await app.jump(-8 * DAY_MS);
    app.diary.store.open.setState({ another: { value: 1, problem: null } });
    expect(app.access().allowed).toBe(false);
  });

  test('no new trial starts over a ledger that cannot be read', async () => {
    const disk = await diskWith(ledgerOf({}));
    const before = new Map(disk);
    const app = await launch(disk, { onRead: broken });
    await app.answer(INACTIVE);
    expect(app.access().allowed).toBe(false);
    expect(disk).toEqual(before);
  });

  test('an answer given while the ledger was unreadable beats the stored one', async () => {
    const stored = withAnswer(ledgerOf({ answer: INACTIVE }), INACTIVE, NOW);
    const app = await launch(await diskWith(stored), { onRead: broken });
    await app.answer(ACTIVE);
    app.diary.keyValue.onRead = (_key, text) => text;
    await app.pass(MINUTE_MS);
    expect(app.access().reason).toBe('subscribed');
  });

  test('used trial time is not written over once the ledger can be read again', async () => {
    const used = readClock(ledgerOf({ trialUsed: DAY_MS }), NOW + 8 * DAY_MS);
    const knownStart = used.trial.startedAt;
    const app = await launch(await diskWith(used), { onRead: broken, knownStart });
    app.diary.keyValue.onRead = (_key, text) => text;
    await app.pass(MINUTE_MS);
    expect(app.access().allowed).toBe(false);
  });
});

test('a reading in one browser tab does not erase a purchase made in another', async () => {
  const disk = await diskWith(ledgerOf({ answer: INACTIVE }));
  const [first, second] = [await launch(disk), await launch(disk)];
  await first.answer(ACTIVE);
  first.stop();
  await second.pass(MINUTE_MS);
  expect(second.access().allowed).toBe(true);
});
