import { exported } from './support/access';
import { answer, button, figure, logMeal, MINDFUL, openTab, radio } from './support/app';
import { mealRows, signUpAt, storedEntries } from './support/diary';
import { breakCalendar, fillStorage } from './support/faults';
import { expect, test } from './support/test';

const NOON = '2026-03-09T12:00:00Z';

test('a full store keeps the form, and Retry saves once there is room', async ({ page }) => {
  await signUpAt(page, NOON);
  const makeRoom = await fillStorage(page);
  await button(page, 'Log eating').click();
  await answer(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('no storage space left');
  for (const name of MINDFUL) await expect(radio(page, name)).toBeChecked();

  await makeRoom();
  await button(page, 'Retry').click();
  await expect(figure(page, '1 mindful, 0 automatic')).toBeVisible();
});

test('a damaged month is named, logging goes on, and its text is exported', async ({ page }) => {
  await signUpAt(page, NOON);
  await logMeal(page);
  const cutOff = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/meals/2026-03'));
    localStorage.setItem(key, localStorage.getItem(key).slice(0, 200));
    return localStorage.getItem(key);
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('your meals for March 2026');
  await expect(page.getByText('No meals logged yet today.')).toBeHidden();

  await logMeal(page);
  await expect(mealRows(page)).toHaveCount(1);
  await openTab(page, 'Settings');
  const { meals, unreadable } = await exported(page);
  expect(meals).toHaveLength(1);
  expect(unreadable).toMatchObject([{ text: cutOff }]);
});

test('two tabs saving at once keep every meal and drink', async ({ page, context }) => {
  const ROUNDS = 15;
  await signUpAt(page, NOON);
  const tabs = [page, await context.newPage()];
  await tabs[1].goto('/');
  // Run inside the pages, since the tabs could not be driven into the same instant from here.
  const inBoth = (script, argument) =>
    Promise.all(tabs.map((tab) => tab.evaluate(script, argument)));
  await inBoth(() => {
    const find = (name) =>
      [...document.querySelectorAll('button, [role=radio]')].find(
        (control) => (control.ariaLabel ?? control.textContent) === name,
      );
    const until = async (holds) => {
      while (!holds()) await new Promise((next) => setTimeout(next));
    };
    let taps = 0;
    window.tap = async (name) => {
      await until(() => find(name));
      // Some taps come with a finger, which asks for the lock ahead, and some as from a keyboard.
      if ((taps += 1) % 3 > 0) find(name).dispatchEvent(new PointerEvent('pointerdown'));
      find(name).click();
    };
    window.gone = (name) => until(() => !find(name));
    const channel = new BroadcastChannel('test');
    let heard = 0;
    let meet = () => {};
    channel.onmessage = () => meet((heard += 1));
    window.together = (round) => {
      channel.postMessage(round);
      return heard >= round || new Promise((met) => (meet = met));
    };
  });
  await inBoth(
    async ([rounds, answers]) => {
      for (let round = 1; round <= rounds; round += 1) {
        for (const name of ['Log eating', ...answers]) await window.tap(name);
        await window.together(2 * round - 1);
        await window.tap('Save');
        await window.gone('Close');
        await window.together(2 * round);
        for (let drink = 0; drink < 3; drink += 1) await window.tap('+250 ml');
      }
    },
    [ROUNDS, MINDFUL],
  );

  for (const tab of tabs) {
    await expect(figure(tab, '30 mindful, 0 automatic')).toBeVisible();
    await expect(figure(tab, 'Water: 22,500 of 2,000 ml')).toBeVisible();
    await expect(tab.getByText('Unfinished')).toHaveCount(0);
  }
  expect(await storedEntries(page, 'meals')).toHaveLength(2 * ROUNDS);
});

test('a finger left down in one tab holds up no save in another', async ({ page, context }) => {
  await signUpAt(page, NOON);
  const other = await context.newPage();
  await other.goto('/');
  await button(other, 'Log eating').click();
  await answer(other);

  await button(page, '+250 ml').hover();
  await page.mouse.down();
  await button(other, 'Save').click();
  await expect(figure(page, '1 mindful, 0 automatic')).toBeVisible();
});

test('an error while drawing leads to a calm screen that can export', async ({ page }) => {
  await signUpAt(page, NOON);
  await logMeal(page);
  const repair = await breakCalendar(page);
  await openTab(page, 'Calendar');
  await expect(page.getByText('Your diary is still on this device')).toBeVisible();
  expect((await exported(page)).meals).toHaveLength(1);

  await repair();
  await button(page, 'Retry').click();
  await openTab(page, 'Today');
  await expect(mealRows(page)).toHaveCount(1);
});

test.describe('on a flight', () => {
  // Playwright's own zone could not be changed while the page is open.
  test.use({ timezoneId: ({ browserName: _any }, use) => use(undefined) });

  test('a zone change while open moves Today, and no meal', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    const landIn = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await landIn('Pacific/Auckland');
    await signUpAt(page, '2026-05-27T08:00:00+12:00');
    await logMeal(page);

    await landIn('Africa/Johannesburg');
    await logMeal(page);
    await expect(page.getByText('Tuesday, May 26')).toBeVisible();
    await expect(mealRows(page)).toContainText(['10:00 PM']);

    await page.clock.setFixedTime('2026-05-27T12:00:00+02:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('Wednesday, May 27')).toBeVisible();
    await expect(mealRows(page)).toContainText(['8:00 AM']);
    expect(await storedEntries(page, 'meals')).toMatchObject([
      { day: '2026-05-27', utcOffsetMin: 720 },
      { day: '2026-05-26', utcOffsetMin: 120 },
    ]);
  });
});
