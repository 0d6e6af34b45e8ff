import { logDrink, logMeal as storeMeal } from '@testing/entries';
import { reminderWith } from '@testing/reminders';
import { saveReminder } from '@/features/reminders/application/reminders';
import { AUTOMATIC, button, logMeal, MINDFUL, openTab, signUp } from './support/app';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2026-03-09T21:00:00Z' });
  await signUp(page);
});

test('Acceptance check 7: three mindful meals of four give a green dot', async ({ page }) => {
  for (const answers of [MINDFUL, MINDFUL, MINDFUL, AUTOMATIC]) await logMeal(page, answers);
  await openTab(page, 'Calendar');
  const dot = button(page, 'March 9, 75% mindful').getByTestId('dot-green');
  await expect(dot).toBeVisible();
  const colour = await dot.evaluate((element) => getComputedStyle(element).backgroundColor);
  const [red, green, blue] = colour.match(/\d+/g).map(Number);
  expect(green).toBeGreaterThan(Math.max(red, blue));
});

const TIMES = ['19:30', '00:05', '12:00'];

for (const [locale, shown, weekdays, day] of [
  ['en-US', ['7:30 PM', '12:05 AM', '12:00 PM'], /^SunMon/, /^March 9,/],
  ['en-GB', TIMES, /^MonTue/, /^9 March,/],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('lists, pickers and the grid follow the device’s clock and week', async ({ page }) => {
      async function expectPickerOn(time) {
        const parts = page.getByRole('group', { name: 'Time', exact: true }).getByRole('combobox');
        await expect
          .poll(() => parts.evaluateAll((lists) => lists.map(({ value }) => value)))
          .toEqual(time.split(/[: ]/));
      }
      await seed(page, async (diary) => {
        for (const time of TIMES) {
          diary.setTime(`2026-03-09T${time}:00Z`);
          await storeMeal(diary);
          await logDrink(diary);
          await saveReminder(diary, reminderWith(diary.newId(), { label: 'Pause', time }));
        }
      });

      await openTab(page, 'Calendar');
      await expect(page.getByTestId('weekdays')).toHaveText(weekdays);
      await button(page, day).click();
      for (const time of shown) {
        await expect(button(page, `Delete 250 ml at ${time}`)).toBeVisible();
        await button(page, new RegExp(`^Meal at ${time}\\.`)).click();
        await button(page, 'Edit').click();
        await button(page, `Today, ${time}. Change day or time`).click();
        await expectPickerOn(time);
        await button(page, 'Close').click();
        await button(page, 'Back').click();
      }

      await page.goto('/settings/reminders');
      for (const time of shown) {
        await button(page, `Pause. ${time}, every day. Edit`).click();
        await expectPickerOn(time);
        await button(page, 'Back').click();
      }
    });
  });
}
