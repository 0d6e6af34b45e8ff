import {
  DAY,
  expectLocked,
  expectOpen,
  expectStatus,
  exportFromSettings,
  heading,
  HOUR,
  inTestStore,
  setClock,
  storeAnswers,
  SUBSCRIBE,
} from './support/access';
import { button, logMeal, openTab, signUp, submitCredentials } from './support/app';
import { expect, test } from './support/test';

const pressInTestStore = (page, name) => inTestStore(page, () => button(page, name).click());

test('Acceptance check 10: a purchase opens the tabs, and Restore does after a reinstall', async ({
  page,
}) => {
  const email = await signUp(page);
  await pressInTestStore(page, 'End trial');
  await expectLocked(page);
  await button(page, SUBSCRIBE).click();
  await expectOpen(page);
  for (const tab of ['Notes', 'Insights']) {
    await openTab(page, tab);
    await expect(heading(page, tab)).toBeVisible();
  }
  await openTab(page, 'Calendar');
  await expect(page.getByRole('button', { name: /no meals/ }).first()).toBeVisible();
  await expectStatus(page, 'Subscribed');

  await button(page, 'Test store').click();
  await button(page, 'Simulate reinstall').click();
  await button(page, 'Erase and reinstall').click();
  await submitCredentials(page, 'Sign in', email);
  await expectLocked(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await expectOpen(page);
});

test('with the store unreachable a subscriber is in at 71 hours, and at 73 has Retry', async ({
  page,
}) => {
  await page.clock.install();
  await signUp(page);
  await logMeal(page);
  await setClock(page, 8 * DAY);
  await button(page, SUBSCRIBE).click();
  await expectOpen(page);
  await storeAnswers(page, 'Unreachable');

  await setClock(page, 8 * DAY + 71 * HOUR);
  await page.reload();
  await expectOpen(page);
  await expect(page.getByText(/could not be checked lately/)).toBeVisible();

  await setClock(page, 8 * DAY + 73 * HOUR);
  await expect(heading(page, 'Your subscription could not be checked')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText(/store could not be reached/)).toBeVisible();
  expect((await exportFromSettings(page)).meals).toHaveLength(1);

  await storeAnswers(page, 'Success');
  await button(page, 'Retry').click();
  await expectOpen(page);
});

test('the test store approves a pending purchase, refunds it, and resets the trial', async ({
  page,
}) => {
  await signUp(page);
  await pressInTestStore(page, 'End trial');
  await storeAnswers(page, 'Pending');
  await page.reload();
  await button(page, SUBSCRIBE).click();
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await pressInTestStore(page, 'Approve pending purchase');
  await expectOpen(page);
  await pressInTestStore(page, 'Refund subscription');
  await expectLocked(page, 'Your subscription has ended');
  await pressInTestStore(page, 'Reset trial');
  await expectStatus(page, '7 days left in your trial');
});

test('a purchase in one browser tab opens the other', async ({ page, context }) => {
  await signUp(page);
  await pressInTestStore(page, 'End trial');
  const other = await context.newPage();
  await other.goto('/');
  await expectLocked(other);
  await button(page, SUBSCRIBE).click();
  await expectOpen(other);
});
