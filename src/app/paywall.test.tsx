import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { allEntries } from '@testing/entries';
import { choose, openTab, press, renderApp, settle, typeInto } from '@testing/renderApp';
import { noteStore } from '@/features/notes/application/noteStore';
import { BillingError } from '@/features/subscription/application/billing';
import { setPurchaseState, simulate } from '@/features/subscription/application/testStore';
import * as localBilling from '@/features/subscription/infrastructure/localBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const START = Date.parse('2026-03-09T12:00:00Z');
const hoursIn = (hours) => START + hours * 3_600_000;
const AFTER_TRIAL = 8 * 24;
const SUBSCRIBE = 'Subscribe for $29.99 a year';

const button = (name) => screen.queryByRole('button', { name });
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectOpen = () => expect(button('Log eating')).toBeOnTheScreen();
const expectLocked = () => {
  expect(button('Log eating')).toBeNull();
  expect(button('Restore')).toBeOnTheScreen();
};
const expectNoSpinner = () => expect(screen.queryByRole('button', { busy: true })).toBeNull();
const storeAnswers = (app, simulation) => act(() => simulate(app.testStore, simulation));

async function lockedApp(simulation = 'success') {
  const app = await renderApp();
  await app.jumpTo(hoursIn(AFTER_TRIAL));
  await storeAnswers(app, simulation);
  return app;
}

function relaunch(app, hours = AFTER_TRIAL) {
  app.unmount();
  return renderApp({ disk: app.disk, now: hoursIn(hours) });
}

afterEach(() => jest.restoreAllMocks());

test('the Paywall states its terms, and stands in every tab but Settings', async () => {
  const app = await lockedApp();
  expect(screen.getByRole('radio', { name: 'Yearly, $29.99 a year' })).toBeChecked();
  expectText(/0 trial days left/);
  expectText(/diary is kept/);
  expectText(/renews at \$29.99 a year until you cancel/);
  expectText(/No money is charged/);
  expect(button('Close')).toBeNull();
  for (const tab of ['Notes', 'Calendar', 'Insights']) {
    await openTab(tab);
    expectText('Your trial has ended');
  }
  await openTab('Settings');
  expectText('Trial ended, not subscribed');
  await press('Export data');
  expect(JSON.parse(app.files.shared[0].text).user.email).toBe('diarist@example.com');
  await press('Manage subscription');
  expect(openURL.mock.lastCall[0]).toContain(Platform.OS === 'ios' ? 'apple.com' : 'google.com');
});

test('success opens the tabs at once, and survives an offline restart', async () => {
  const app = await lockedApp();
  await choose('Monthly, $4.99 a month');
  await press('Subscribe for $4.99 a month');
  expectOpen();
  expectText('You are subscribed. Thank you.');
  expect(app.workspace().subscription.ledger().cache.productId).toBe('diary.monthly');
  await storeAnswers(app, 'unreachable');
  await relaunch(app);
  expectOpen();
});

test('cancel returns quietly', async () => {
  await lockedApp('cancel');
  await press(SUBSCRIBE);
  expectLocked();
  expectNoSpinner();
  expect([screen.queryByRole('alert'), screen.queryByRole('status')]).toEqual([null, null]);
});

test('pending says so, and a later check picks the approval up', async () => {
  const app = await lockedApp('pending');
  await press(SUBSCRIBE);
  expectText(/waiting for approval/);
  expectLocked();
  expectNoSpinner();
  await openTab('Settings');
  expectText('A purchase is waiting for approval');
  await openTab('Today');
  await act(() => setPurchaseState(app.testStore, 'active'));
  await settle(60_000);
  expectOpen();
});

test('slow shows that it is working, and cannot be sent twice', async () => {
  const app = await lockedApp('slow');
  const bought = jest.spyOn(app.testStore, 'read');
  await press(SUBSCRIBE);
  await press(SUBSCRIBE);
  expect(button(SUBSCRIBE)).toBeBusy();
  expect(button('Restore')).toBeDisabled();
  expect(bought).toHaveBeenCalledTimes(1);
  await settle(5000);
  expectOpen();
});

test('a purchase that a killed app never heard of is picked up at launch', async () => {
  const app = await lockedApp('slow');
  await press(SUBSCRIBE);
  app.device.keyValue.set = async () => {};
  await relaunch(app);
  expectLocked();
  await settle(5000);
  expectOpen();
});

test('a device that may not buy is told so', async () => {
  const create = localBilling.createLocalBilling;
  jest.spyOn(localBilling, 'createLocalBilling').mockImplementation((...parts) => ({
    ...create(...parts),
    purchase: () => Promise.reject(new BillingError('notAllowed')),
  }));
  await lockedApp();
  await press(SUBSCRIBE);
  expectText(/Purchases are not allowed/);
  expectNoSpinner();
});

test('a store out of reach is named, shows no price, and is retried on reconnect', async () => {
  let app = await lockedApp('unreachable');
  await press(SUBSCRIBE);
  expectText(/store could not be reached/);
  expectNoSpinner();

  app = await relaunch(app);
  expectText(/plans could not be loaded/);
  expect(screen.queryByText(/\$/)).toBeNull();
  await press('Retry');
  expectText(/store could not be reached/);
  await storeAnswers(app, 'success');
  act(() => app.device.reconnect());
  await settle();
  await settle();
  expect(button(SUBSCRIBE)).toBeOnTheScreen();
  expect(screen.queryByText(/could not be/)).toBeNull();
});

test('Restore says nothing found, unreachable or restored', async () => {
  const app = await lockedApp();
  await press('Restore');
  expectText(/No subscription was found/);
  await storeAnswers(app, 'unreachable');
  await press('Restore');
  expectText(/store could not be reached/);
  expectNoSpinner();
  const purchase = { productId: 'diary.yearly', boughtAt: START, state: 'active' };
  await act(() => app.testStore.update((all) => ({ ...all, simulation: 'success', purchase })));
  await press('Restore');
  expectText('Your subscription is restored.');
  expectOpen();
});

test('a subscriber with a stale cache sees a check, and never the offer', async () => {
  const app = await lockedApp();
  await press(SUBSCRIBE);
  await storeAnswers(app, 'slow');
  await relaunch(app, AFTER_TRIAL + 73);
  expectText('Checking your subscription');
  expect(button(/^Subscribe/)).toBeNull();
  await settle(5000);
  expectOpen();
});

test('in the last two days Today leads to plans that can be closed, or bought', async () => {
  const app = await renderApp();
  await app.jumpTo(hoursIn(5 * 24 - 1));
  expect(button('See plans')).toBeNull();
  await app.jumpTo(hoursIn(5 * 24));
  expectText(/2 days left in your trial/);
  await press('See plans');
  expectText(/billing starts now/);
  await press('Close');
  await press('See plans');
  await press(SUBSCRIBE);
  expectOpen();
  expect(button('See plans')).toBeNull();
});

test('a note that is open as the trial ends is saved, and the Paywall follows', async () => {
  const app = await renderApp();
  await openTab('Notes');
  await press('New note');
  await typeInto('What was going on?', 'A long day.');
  await app.jumpTo(hoursIn(AFTER_TRIAL));
  await press('Save');
  expectText('Your trial has ended');
  expect(await allEntries(noteStore(app.workspace().diary))).toMatchObject([
    { body: 'A long day.' },
  ]);
});
