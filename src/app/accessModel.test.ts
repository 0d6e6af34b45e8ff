import fc from 'fast-check';
import { ACTIVE, createHeldBilling, INACTIVE } from '@testing/heldBilling';
import { createMemoryAdapters } from '@testing/memoryAdapters';
import { createLaunch } from './launch';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const START = Date.parse('2026-03-09T12:00:00Z');
const iso = (time) => new Date(time).toISOString();
const flush = () => new Promise(setImmediate);

/** One account on one device, by the rules in docs/billing.md. It shares no code with the app. */
class Expected {
  used = 0;
  answer = null;

  constructor(start) {
    this.start = this.lastReading = start;
  }
  read(clock) {
    const passed = Math.max(0, clock - this.lastReading);
    this.lastReading = clock;
    this.used += passed;
    if (this.answer) this.answer.age += passed;
  }
  hearStore(active, clock) {
    this.answer = { active, age: 0, checkedAt: iso(clock) };
  }
  hearServer({ start, time }, clock) {
    this.start = start;
    this.used = Math.abs(clock - time) <= HOUR ? time - start : Math.max(time - start, this.used);
  }
  get daysLeft() {
    return Math.max(0, 7 - Math.floor(this.used / DAY));
  }
  get paid() {
    return Boolean(this.answer?.active && this.answer.age <= 72 * HOUR);
  }
}

/** The real app, between a store and a server that answer when and in what order they are told. */
function createWorld(seen) {
  const disk = new Map();
  const serverStarts = {};
  let expected = {};
  let [time, skew, owned, user] = [START, 0, false, 'ada'];
  let adapters, launch, stopWatching;
  /** One stay of one user in one launch. Answers to an earlier stay must change nothing. */
  let stay;
  let turn = 0;
  const storeCalls = [];
  const serverCalls = [];

  const clock = () => time + skew;
  const subscription = () => launch.phase.getState().workspace.subscription;
  const credentials = () => ({ email: user, password: '' });

  const gateway = {
    logOut: async () => {},
    logIn: async ({ email }) => ({
      token: email,
      userId: email,
      createdAt: iso(START),
      trialStartedAt: serverStarts[email] ? iso(serverStarts[email]) : null,
    }),
    reportTrial: (owner, startedAt) =>
      new Promise((answer, fail) => {
        serverStarts[owner] ??= Math.min(Math.max(Date.parse(startedAt), START), time);
        stay.latestReport = { stay, answer, fail, start: serverStarts[owner], time };
        serverCalls.push(stay.latestReport);
      }),
  };
  const billingFor = () =>
    createHeldBilling((call) => {
      if (call.method === 'getEntitlement') stay.checks += 1;
      storeCalls.push({ ...call, stay, owned, turn: (turn += 1) });
    });

  async function checkingBoth(event) {
    const { checks, latestReport } = stay;
    await event();
    await flush();
    expect(stay.checks).toBeGreaterThan(checks);
    if (!expected[user].answer?.active) expect(stay.latestReport).not.toBe(latestReport);
  }

  async function enter({ relaunch }) {
    stay = { newestHeard: 0, checks: 0, latestReport: null };
    if (relaunch) {
      // What a killed app still had under way never reaches the disk.
      if (adapters) adapters.device.keyValue.set = async () => {};
      adapters = createMemoryAdapters({ disk, now: clock() });
      launch = createLaunch({ ...adapters, gateway, billingFor, testStore: null });
      await launch.start();
    }
    if (launch.phase.getState().name === 'signedOut') await launch.account.logIn(credentials());
    await flush();
    (expected[user] ??= new Expected(serverStarts[user] ?? clock())).read(clock());
    await checkingBoth(() => (stopWatching = subscription().watch()));
  }

  async function readClock(how) {
    // The clock stands still while timers run, so it must not stand on the moment of one.
    if (how === 'tick') time += 1000;
    adapters.device.setTime(clock());
    expected[user].read(clock());
    if (how !== 'tick') return checkingBoth(adapters.device[how]);
    await flush(jest.advanceTimersByTime(MINUTE));
    // The minute's reading may have begun a wait for the store, which lasts 10 seconds at most.
    await flush(jest.advanceTimersByTime(10_000));
    expect(subscription().state.getState().access.reason).not.toBe('checking');
  }

  const take = (calls, back) => calls.splice(-1 - (back % (calls.length || 1)), 1)[0];

  const steps = {
    wait: (span, how) => readClock(how, (time += span)),
    setClock: (offset, how) => readClock(how, (skew = offset)),
    buy: () => void subscription().purchase('yearly'),
    restore: () => void subscription().restore(),
    refund: () => void (owned = false),
    storeFails: (back) => take(storeCalls, back)?.fail(),
    serverFails: (back) => take(serverCalls, back)?.fail(new Error('offline')),

    storeAnswers(back) {
      const call = take(storeCalls, back);
      if (!call) return;
      if (call.method === 'purchase') owned = true;
      // A check tells how things stood when it was asked; a purchase or Restore, how they end.
      const isCheck = call.method === 'getEntitlement';
      const active = isCheck ? call.owned : owned;
      const asOf = !isCheck && active ? (turn += 1) : call.turn;
      if (call.stay !== stay) seen.add('an answer for someone who left');
      else if (asOf < stay.newestHeard) seen.add('an overtaken answer');
      else {
        if (expected[user].paid && !active) seen.add('a refund');
        stay.newestHeard = asOf;
        expected[user].hearStore(active, clock());
      }
      call.answer(active ? ACTIVE : call.method === 'restore' ? null : INACTIVE);
    },

    serverAnswers(back) {
      const call = take(serverCalls, back);
      if (!call) return;
      if (call === stay.latestReport) {
        const before = expected[user].daysLeft;
        expected[user].hearServer(call, clock());
        if (expected[user].daysLeft > before) seen.add('days given back');
        if (expected[user].daysLeft < before) seen.add('days taken');
      }
      call.answer({ trialStartedAt: iso(call.start), serverTime: iso(call.time) });
    },

    async relaunch(span, offset) {
      stopWatching();
      time += span;
      skew = offset ?? skew;
      await enter({ relaunch: true });
    },
    async switchAccount() {
      stopWatching();
      await launch.account.signOut();
      user = user === 'ada' ? 'ben' : 'ada';
      await enter({ relaunch: false });
    },
    async reinstall() {
      stopWatching();
      disk.clear();
      expected = {};
      await enter({ relaunch: true });
    },
  };

  function compare() {
    const { daysLeft, paid, answer, start } = expected[user];
    const { access } = subscription().state.getState();
    const { trial, cache } = subscription().ledger();
    expect({
      allowed: access.allowed,
      paid: ['subscribed', 'cached'].includes(access.reason),
      daysLeft: access.trialDaysLeft,
      start: trial.startedAt,
      answer: cache && [cache.active, cache.checkedAt],
    }).toEqual({
      allowed: paid || daysLeft > 0,
      paid,
      daysLeft,
      start: iso(start),
      answer: answer && [answer.active, answer.checkedAt],
    });
    seen.add(access.reason);
  }

  return { steps, compare, begin: () => enter({ relaunch: true }) };
}

const span = fc.constantFrom(0, MINUTE, HOUR, DAY - MINUTE, DAY, 2 * DAY, 3 * DAY, 7 * DAY);
const offset = fc.constantFrom(0, 0, 0, HOUR, HOUR + MINUTE, -HOUR, -2 * DAY, 4 * DAY, 30 * DAY);
const how = fc.constantFrom('foreground', 'reconnect', 'tick');
const back = fc.constantFrom(0, 0, 0, 1, 2, 5);
const step = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...values),
});
const anyStep = fc.oneof(
  step(4, 'wait', span, how),
  step(4, 'setClock', offset, how),
  step(3, 'buy'),
  step(1, 'restore'),
  step(2, 'refund'),
  step(8, 'storeAnswers', back),
  step(3, 'storeFails', back),
  step(5, 'serverAnswers', back),
  step(1, 'serverFails', back),
  step(2, 'relaunch', span, fc.option(offset)),
  step(2, 'switchAccount'),
  step(1, 'reinstall'),
);

test('access follows the model through any order of clocks, launches and answers', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (sequence) => {
      jest.clearAllTimers();
      const world = createWorld(seen);
      await world.begin();
      for (const [name, ...values] of sequence) {
        await world.steps[name](...values);
        await flush();
        world.compare();
      }
    }),
    { seed: 20260309, numRuns: 100 },
  );
  // The sequences are worth something only if they reach the hard places.
  expect([...seen].sort()).toEqual([
    'a refund',
    'an answer for someone who left',
    'an overtaken answer',
    'cached',
    'checking',
    'days given back',
    'days taken',
    'ended',
    'subscribed',
    'trial',
    'unverified',
  ]);
});
