import { createMemoryDevice } from '@testing/memoryDevice';
import { eraseAllDiaries, openDiary } from '@/shared/diary/diary';
import { describeBilling } from '../application/billing.contract';
import { setPurchaseState, setTrialStart, simulate } from '../application/testStore';
import { createLocalBilling, openTestStore, withTestTrial } from './localBilling';

function open(options = {}) {
  const device = createMemoryDevice(options);
  const testStore = openTestStore(device);
  const relaunch = () => open({ disk: device.keyValue.disk }).billing;
  return {
    device,
    testStore,
    billing: createLocalBilling(testStore, openDiary(device, 'diarist')),
    store: {
      answerPurchasesWith: (simulation) => simulate(testStore, simulation),
      approvePending: () => setPurchaseState(testStore, 'active'),
      expire: () => setPurchaseState(testStore, 'expired'),
      refund: () => setPurchaseState(testStore, 'refunded'),
      setReachable: (reachable) => simulate(testStore, reachable ? 'success' : 'unreachable'),
      relaunch,
      reinstall: () => eraseAllDiaries(device).then(relaunch),
    },
  };
}

describeBilling('The local version', open);

afterEach(() => jest.useRealTimers());

test('after a reinstall, a check alone does not find the purchase', async () => {
  const { billing, store } = open();
  await billing.purchase('diary.monthly');
  expect((await (await store.reinstall()).getEntitlement()).active).toBe(false);
});

test('a slow purchase is made at once and answered after 5 seconds', async () => {
  jest.useFakeTimers();
  const { billing, testStore } = open();
  await simulate(testStore, 'slow');
  const answered = jest.fn();
  void billing.purchase('diary.monthly').then(answered);
  await jest.advanceTimersByTimeAsync(4999);
  expect((await testStore.load()).purchase.state).toBe('active');
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith(expect.objectContaining({ active: true }));
});

test('a subscription renews by itself', async () => {
  const { billing, device } = open({ now: '2026-06-10T12:00:00Z' });
  expect((await billing.purchase('diary.monthly')).expiresAt).toMatch(/^2026-07-10/);
  device.setTime('2026-07-20T12:00:00Z');
  expect((await billing.getEntitlement()).expiresAt).toMatch(/^2026-08-10/);
});

test('a flag that cannot be read is unreachable, not "no subscription"', async () => {
  const { billing, device } = open();
  await billing.purchase('diary.monthly');
  device.keyValue.onRead = () => {
    throw new Error('I/O error');
  };
  await expect(billing.getEntitlement()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a trial set in the test store hides the server’s, for that user only', async () => {
  const { testStore } = open();
  const server = {
    knownStart: async () => 'from the server',
    report: async () => ({ trialStartedAt: 'from the server', serverTime: 'now' }),
  };
  await setTrialStart(testStore, 'ada', 'by hand');
  const [ada, ben] = ['ada', 'ben'].map((user) => withTestTrial(testStore, user, server));
  expect(await ada.knownStart()).toBe('by hand');
  expect(await ada.report('any')).toEqual({ trialStartedAt: 'by hand', serverTime: null });
  expect(await ben.report('any')).toEqual(await server.report());
});
