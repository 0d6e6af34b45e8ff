import {
  DAY,
  expectLocked,
  expectOpen,
  expectStatus,
  exportFromSettings,
  setClock,
} from './support/access';
import { answer, button, logMeal, openTab, radio, signUp } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signUp(page);
});

test('Acceptance check 9: after 8 days the Paywall blocks the tabs, and Export works', async ({
  page,
}) => {
  await logMeal(page);
  await setClock(page, 8 * DAY);
  for (const tab of ['Today', 'Notes', 'Calendar', 'Insights']) {
    await openTab(page, tab);
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await expectLocked(page);
  }
  await expectStatus(page, 'Trial ended, not subscribed');
  expect((await exportFromSettings(page)).meals).toMatchObject([{ hungerBefore: 7 }]);
});

test('an open Meal Detail, Back, Forward, a reload and links do not pass the lock', async ({
  page,
}) => {
  await logMeal(page);
  await page.getByRole('button', { name: /Physical hunger/ }).click();
  await expect(page).toHaveURL(/\/meal\//);
  const mealAddress = page.url();
  const expectNothingOfTheDiary = async () => {
    await expectLocked(page);
    await expect(page.getByText(/Physical hunger/)).toHaveCount(0);
  };

  await setClock(page, 8 * DAY);
  await expectNothingOfTheDiary();
  await expect(page).toHaveURL('/');
  await page.goForward();
  await expectNothingOfTheDiary();
  await page.reload();
  await expectNothingOfTheDiary();

  const today = new Date().toISOString().slice(0, 10);
  for (const address of [mealAddress, '/check-in', '/notes/new', `/day/${today}`, '/insights']) {
    await page.goto(address);
    await expectNothingOfTheDiary();
    await expect(button(page, 'Save')).toHaveCount(0);
  }
  await page.goBack();
  await expectNothingOfTheDiary();
});

test('a check-in left by Back cannot be reopened by Forward once locked', async ({ page }) => {
  await button(page, 'Log eating').click();
  await expect(radio(page, 'Satisfied')).toBeVisible();
  await page.goBack();
  await expectOpen(page);
  await page.goForward();
  await expect(radio(page, 'Satisfied')).toBeVisible();
  await page.goBack();
  await expectOpen(page);
  await setClock(page, 8 * DAY);
  await expectLocked(page);
  await page.goForward();
  // The tab bar is covered while a form is open.
  await openTab(page, 'Notes');
  await expectLocked(page);
  await expect(radio(page, 'Satisfied')).toHaveCount(0);
});

test('a check-in that is open as the trial ends is saved, and no note is offered', async ({
  page,
}) => {
  await setClock(page, 7 * DAY - 10 * 60_000);
  await button(page, 'Log eating').click();
  await answer(page);
  await page.clock.fastForward('15:00');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Saved/)).toBeVisible();
  await expect(button(page, 'Add note')).toHaveCount(0);
  await expectLocked(page);
  expect((await exportFromSettings(page)).meals).toHaveLength(1);
});

test('a clock a month ahead locks the app, and putting it right gives the trial back', async ({
  page,
}) => {
  await logMeal(page);
  await setClock(page, 30 * DAY);
  await expectLocked(page);
  // Winding back is not enough: the clock has to agree with the server's.
  await setClock(page, -2 * DAY);
  await page.reload();
  await expectLocked(page);
  await setClock(page, 0);
  await expectOpen(page);
  await expectStatus(page, '7 days left in your trial');
  expect((await exportFromSettings(page)).meals).toHaveLength(1);
});
