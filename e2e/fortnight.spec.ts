import { AUTOMATIC, answer, button, figure, logMeal, MINDFUL, openTab, radio } from './support/app';
import { signUpAt } from './support/diary';
import { expect, test } from './support/test';

const eveningOf = (day) => new Date(Date.UTC(2026, 2, 24 + day, 19, 30));

test('a new user’s first fortnight, across the end of the trial and of a month', async ({
  page,
}) => {
  test.slow();
  await signUpAt(page, eveningOf(0));

  for (let day = 0; day < 14; day += 1) {
    await page.clock.setFixedTime(eveningOf(day));
    await page.goto('/');
    if (day === 7) {
      await expect(page.getByText('Your trial has ended')).toBeVisible();
      await page.getByRole('button', { name: /^Subscribe/ }).click();
    }
    await expect(figure(page, '0 mindful, 0 automatic')).toBeVisible();
    await expect(page.getByText(/left in your trial/)).toHaveCount(day === 5 || day === 6 ? 1 : 0);

    await logMeal(page, MINDFUL);
    if (day % 3 === 0) {
      await logMeal(page, AUTOMATIC);
      await button(page, 'Add note').click();
      await page.getByLabel('What was going on?').fill(`Evening ${day}`);
      await page.getByRole('checkbox', { name: 'Loneliness' }).click();
      await button(page, 'Save').click();
    }
    await button(page, '+250 ml').click();
    await expect(figure(page, 'Water: 250 of 2,000 ml')).toBeVisible();
  }

  await openTab(page, 'Insights');
  await expect(figure(page, 'Mindful: 7')).toBeVisible();
  await radio(page, '4 weeks').click();
  for (const count of ['Mindful: 14', 'Automatic: 5', 'Boredom: 5', 'Loneliness: 5']) {
    await expect(figure(page, count)).toBeVisible();
  }
  await openTab(page, 'Notes');
  await expect(page.getByText(/^Evening \d+$/)).toHaveText(
    [12, 9, 6, 3, 0].map((day) => `Evening ${day}`),
  );
  await openTab(page, 'Calendar');
  await expect(button(page, 'April 5, 50% mindful')).toBeVisible();
});

test('the second half of a slow double tap on Save does not land on the tab beneath', async ({
  page,
}) => {
  await signUpAt(page, eveningOf(0));
  await button(page, 'Log eating').click();
  await answer(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Add note')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
  await expect(figure(page, '1 mindful, 0 automatic')).toBeVisible();
});
