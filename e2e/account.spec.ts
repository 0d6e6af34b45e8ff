import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import {
  DAY,
  expectLocked,
  expectOpen,
  expectStatus,
  exportFromSettings,
  setClock,
  signOut,
} from './support/access';
import {
  button,
  logMeal,
  newEmail,
  openTab,
  PASSWORD,
  signUp,
  submitCredentials,
} from './support/app';
import { expect, goOffline, test } from './support/test';

const stored = (page) => page.evaluate(() => ({ ...localStorage }));
const diaryKeys = async (page) =>
  Object.keys(await stored(page)).filter((key) => key.startsWith('user/'));
const logIn = (request, email) =>
  request.post('/auth/login', { data: { email, password: PASSWORD } });

/** Ends the session on the server, as a password reset on another device would. */
async function endSession(page, request) {
  const [, token] = (await stored(page))['session-token'].split(' ');
  await request.post('/auth/logout', { headers: { Authorization: `Bearer ${token}` } });
}

async function confirmDeletion(page) {
  await button(page, 'Delete my account').click();
  await button(page, 'Delete everything').click();
}

async function openDeletion(page) {
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
}

test('a reset link from a real mail leads to a new sign-in', async ({ page, context, baseURL }) => {
  const inbox = new Map();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const text = (await readText(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.set(envelope.rcptTo[0].address, text);
      done();
    },
  });
  await once(smtp.listen(Number(new URL(baseURL).port) + 1, '127.0.0.1'), 'listening');
  const email = await signUp(page);
  try {
    await logMeal(page);
    await signOut(page);
    await button(page, 'Forgot password?').click();
    await page.getByLabel('E-mail', { exact: true }).fill(` ${email.toUpperCase()} `);
    await button(page, 'Send reset link').click();
    await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
    await expect.poll(() => inbox.has(email)).toBe(true);
  } finally {
    await new Promise((resolve) => smtp.close(resolve));
  }

  const resetPage = await context.newPage();
  await resetPage.goto(inbox.get(email).match(/http\S+token=\S+/)[0]);
  await resetPage.getByLabel('New password').fill('pear teapot candle');
  await button(resetPage, 'Set password').click();
  await expect(resetPage.getByText('Your password is changed.')).toBeVisible();

  await button(page, 'Back to sign in').click();
  await submitCredentials(page, 'Sign in', email);
  await expect(page.getByText(/do not match/)).toBeVisible();
  await submitCredentials(page, 'Sign in', email, 'pear teapot candle');
  expect((await exportFromSettings(page)).meals).toHaveLength(1);
});

test('a failed sign-in says what to do, keeps what was typed and stores nothing', async ({
  page,
  context,
  request,
}) => {
  const email = newEmail();
  await request.post('/auth/signup', { data: { email, password: PASSWORD } });
  await page.clock.install();
  await page.goto('/');
  const passwordField = page.getByLabel('Password', { exact: true });
  async function expectFailure(message, password = PASSWORD) {
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
    await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue(email);
    await expect(passwordField).toHaveValue(password);
    expect(await stored(page)).toEqual({});
  }

  await submitCredentials(page, 'Sign in', email, 'not the password');
  await expectFailure('do not match', 'not the password');
  await expect(passwordField).toHaveAttribute('type', 'password');
  await expect(passwordField).toHaveAttribute('autocomplete', 'current-password');
  await button(page, 'Show characters').click();
  await expect(passwordField).not.toHaveAttribute('type', 'password');

  await button(page, 'New here? Sign up').click();
  await expect(passwordField).toHaveAttribute('autocomplete', 'new-password');
  await submitCredentials(page, 'Create account', email, 'password123');
  await expectFailure('among the most common', 'password123');
  await submitCredentials(page, 'Create account', email);
  await expectFailure('already has an account');
  await button(page, 'Have an account? Sign in').click();

  await page.route('/auth/login', (route) => route.fulfill({ status: 429 }), { times: 1 });
  await button(page, 'Sign in').click();
  await expectFailure('Wait a while');

  await page.route('/auth/login', () => {});
  const unanswered = page.waitForRequest('/auth/login');
  await button(page, 'Sign in').click();
  await unanswered;
  await page.clock.fastForward(10_000);
  await expectFailure('taking longer than usual');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expectFailure('Check your connection');
  await context.setOffline(false);
  // The trial had not begun anywhere, so it begins on Today, with its terms.
  await expectOpen(page);
  await expect(page.getByText(/trial lasts 7 days/)).toBeVisible();
});

test('the session lasts offline, and two accounts never see each other’s diary', async ({
  page,
  context,
}) => {
  const first = await signUp(page);
  await logMeal(page);
  const goOnline = await goOffline(context);
  await page.reload();
  await expectStatus(page, '7 days left in your trial');
  await expect(page.getByText(first)).toBeVisible();
  await signOut(page);
  await goOnline();

  await signUp(page);
  await expect(page.getByText('No meals logged yet today.')).toBeVisible();
  expect((await exportFromSettings(page)).meals).toEqual([]);
  await signOut(page);
  await submitCredentials(page, 'Sign in', first);
  expect((await exportFromSettings(page)).meals).toHaveLength(1);
});

test('a second device continues the same trial', async ({ page, browser }) => {
  const reported = page.waitForResponse('/account/trial');
  const email = await signUp(page);
  await reported;

  const second = await browser.newPage();
  await second.clock.install({ time: Date.now() + 3.5 * DAY });
  await second.goto('/');
  await submitCredentials(second, 'Sign in', email);
  await expectStatus(second, '4 days left in your trial');
  await openTab(second, 'Today');
  await setClock(second, 7.5 * DAY);
  await expectLocked(second);
  await second.close();
});

test('deleting waits for the server, then removes the account and the diary', async ({
  page,
  context,
  request,
}) => {
  await page.clock.install();
  const email = await signUp(page);
  await logMeal(page);
  await setClock(page, 8 * DAY);
  await expectLocked(page);
  await openDeletion(page);
  await expect(page.getByText(/does not cancel a subscription/)).toBeVisible();
  await expect(button(page, 'Export data')).toBeVisible();

  const keys = await diaryKeys(page);
  const goOnline = await goOffline(context);
  await confirmDeletion(page);
  await expect(page.getByText(/deletion did not finish/)).toBeVisible();
  expect(await diaryKeys(page)).toEqual(expect.arrayContaining(keys));
  await goOnline();

  await confirmDeletion(page);
  await expect(page.getByText('Your account and diary are deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await diaryKeys(page)).toEqual([]);
  expect(JSON.stringify(await stored(page))).not.toMatch(/example\.com|session-token/);
  expect((await logIn(request, email)).status()).toBe(401);
});

test.describe('when the server no longer knows the token', () => {
  let email;
  test.beforeEach(async ({ page, request }) => {
    email = await signUp(page);
    await endSession(page, request);
    await page.reload();
    await logMeal(page);
    await openDeletion(page);
    await confirmDeletion(page);
    await expect(page.getByText(/Enter your password/)).toBeVisible();
  });

  test('the password deletes the account', async ({ page, request }) => {
    await page.getByLabel('Password', { exact: true }).fill('not the password');
    await confirmDeletion(page);
    await expect(page.getByText(/do not match/)).toBeVisible();
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await confirmDeletion(page);
    await expect(page.getByText('Your account and diary are deleted.')).toBeVisible();
    expect(await diaryKeys(page)).toEqual([]);
    expect((await logIn(request, email)).status()).toBe(401);
  });

  test('the diary can be removed from this device alone', async ({ page, request }) => {
    await button(page, 'Remove from this device only').click();
    await button(page, 'Remove diary').click();
    await expect(page.getByText('Your diary is removed from this device.')).toBeVisible();
    expect(await diaryKeys(page)).toEqual([]);
    expect((await logIn(request, email)).status()).toBe(200);
  });
});
