import { answer, button, figure, logMeal, MINDFUL, radio, signUp } from './support/app';
import { chooseTime, mealRows, save, shownText, signUpAt, storedEntries } from './support/diary';
import { expect, goOffline, test } from './support/test';

const NOON = '2026-03-09T12:00:00Z';

test('Acceptance check 1: a new account sees an empty Today', async ({ page }) => {
  await signUp(page);
  await expect(page.getByText('No meals logged yet today.')).toBeVisible();
  await expect(figure(page, '0 mindful, 0 automatic')).toBeVisible();
});

test('Acceptance check 2: five taps, with no scrolling, log a mindful meal', async ({ page }) => {
  await signUpAt(page, NOON);
  await button(page, 'Log eating').click();
  const answers = page.getByRole('radiogroup', { name: /^(How|What)/ }).getByRole('radio');
  await expect(answers).toHaveCount(11 + 3 + 6);
  for (const target of [...(await answers.all()), button(page, 'Save')]) {
    await expect(target).toBeInViewport({ ratio: 1 });
  }
  // A phone's status bar and home bar take another 69 points.
  const last = await answers.last().boundingBox();
  expect((await button(page, 'Save').boundingBox()).y - last.y - last.height).toBeGreaterThan(82);

  await answer(page, MINDFUL);
  await button(page, 'Save').click();
  await expect(figure(page, '1 mindful, 0 automatic')).toBeVisible();
  await expect(mealRows(page)).toContainText('12:00 PM · Physical hunger');
  await expect(mealRows(page)).toContainText('7, hungry → Satisfied');
  await expect(button(page, 'Add note')).toBeVisible();
});

test('Acceptance check 11: offline, a meal and water are saved and survive a restart', async ({
  page,
  context,
}) => {
  await signUpAt(page, NOON);
  await goOffline(context);
  await logMeal(page);
  await button(page, '+250 ml').click();
  await expect(figure(page, 'Water: 250 of 2,000 ml')).toBeVisible();
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await expect(figure(restarted, '1 mindful, 0 automatic')).toBeVisible();
  await expect(figure(restarted, 'Water: 250 of 2,000 ml')).toBeVisible();
});

test('a check-in can be done by keyboard, and Save leads to what is missing', async ({ page }) => {
  await signUpAt(page, NOON);
  const { keyboard } = page;
  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 20; presses += 1) {
      await keyboard.press('Tab');
      if (await control.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(control).toBeFocused();
  }
  async function activate(name) {
    await tabTo(button(page, name));
    await keyboard.press('Enter');
  }

  await activate('Log eating');
  await activate('Save');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expect(radio(page, 'Hunger 0, not hungry')).toBeFocused();
  for (let step = 0; step < 7; step += 1) await keyboard.press('ArrowRight');
  await keyboard.press('Tab');
  await keyboard.press('ArrowRight');

  await activate('Save');
  await expect(page.getByRole('alert')).toHaveText('Choose what prompted you to eat.');
  await expect(radio(page, 'Physical hunger')).toBeFocused();
  await keyboard.press('Space');
  await activate('Save');
  await expect(mealRows(page)).toContainText('7, hungry → Satisfied');
});

test('on a small phone the scale keeps its targets, and a double tap saves once', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUpAt(page, NOON);
  await button(page, 'Log eating').click();
  await answer(page);
  const levels = await page.getByRole('radio', { name: /^Hunger/ }).all();
  expect(levels).toHaveLength(11);
  for (const level of levels) {
    const { x, width, height } = await level.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(300);
  }
  await button(page, 'Save').dblclick();
  await expect(shownText(page, 'Saved')).toBeVisible();
  expect(await storedEntries(page, 'meals')).toHaveLength(1);
});

test('a draft survives a reload, with its time', async ({ page }) => {
  await signUpAt(page, NOON);
  await button(page, 'Log eating').click();
  await answer(page, ['Hunger 7, hungry', 'Snack']);
  await page.getByLabel('What I ate').fill('Half a pear');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Half a pear'));
  await page.clock.setFixedTime('2026-03-10T09:00:00Z');
  await page.reload();

  await expect(page.getByText('Unfinished check-in: Yesterday, 12:00 PM')).toBeVisible();
  await button(page, 'Finish').click();
  await answer(page, ['Satisfied', 'Habit']);
  await save(page);
  await expect(page.getByText('Saved to Yesterday')).toBeVisible();
  await expect(page.getByText('Unfinished')).toBeHidden();
  expect(await storedEntries(page, 'meals')).toMatchObject([
    {
      eatenAt: '2026-03-09T12:00:00.000Z',
      hungerBefore: 7,
      kind: 'snack',
      whatText: 'Half a pear',
    },
  ]);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a meal is backdated across the clock change', async ({ page }) => {
    await signUpAt(page, '2026-03-30T10:00:00+02:00');
    await button(page, 'Log eating').click();
    await answer(page);
    await page.getByRole('button', { name: 'Change day or time' }).click();
    await radio(page, 'Mar 27').click();
    await chooseTime(page, '9:15 PM');
    await expect(page.getByText('Mar 27, 9:15 PM')).toBeVisible();
    await save(page);
    expect(await storedEntries(page, 'meals')).toMatchObject([
      { eatenAt: '2026-03-27T20:15:00.000Z', day: '2026-03-27', utcOffsetMin: 60 },
    ]);
  });

  test('Today turns over at midnight while it is open', async ({ page }) => {
    await page.clock.install({ time: '2026-03-31T23:50:00+02:00' });
    await signUp(page);
    await logMeal(page);
    await expect(page.getByText('Tuesday, March 31')).toBeVisible();
    await expect(mealRows(page)).toHaveCount(1);
    await page.clock.fastForward('10:00');
    await expect(page.getByText('Wednesday, April 1')).toBeVisible();
    await expect(figure(page, '0 mindful, 0 automatic')).toBeVisible();
  });
});
