import { answer, button, figure, openTab, radio } from './support/app';
import { chooseTime, mealRows, save, signUpAt } from './support/diary';
import { expect, test } from './support/test';

const QUESTION = 'Eating to close the window?';

test('Acceptance check 4: at 19:30 on 16/8 from 12:00, a yes counts as closing the window', async ({
  page,
}) => {
  await signUpAt(page, '2026-03-09T19:30:00Z');
  await button(page, 'Fasting is off').click();
  await page.getByRole('switch', { name: 'Use a fasting window' }).click();
  await radio(page, '16/8').click();
  await expect(page.getByText('Your window runs from 12:00 PM to 8:00 PM')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Window open/ })).toContainText('30 min left');

  await button(page, 'Log eating').click();
  await answer(page);
  const yes = page.getByRole('radiogroup', { name: QUESTION }).getByRole('radio', { name: 'Yes' });
  await expect(yes).toBeInViewport({ ratio: 1 });
  await yes.click();
  await save(page);
  await expect(figure(page, 'To close the window: 1')).toBeVisible();

  await test.step('a new schedule leaves the meal as it was', async () => {
    await page.getByRole('button', { name: /^Window open/ }).click();
    await chooseTime(page, '6:00 AM');
    await expect(page.getByText('Your window runs from 6:00 AM to 2:00 PM')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: /^Fasting\./ })).toContainText('10 h 30 min');
    await expect(mealRows(page)).not.toContainText('Outside window');
  });

  await openTab(page, 'Insights');
  await expect(figure(page, 'Mindful: 1')).toBeVisible();
  await expect(figure(page, 'To close the window: 1')).toBeVisible();
  await expect(figure(page, 'From hunger: 0')).toBeVisible();
});
