import { AUTOMATIC, figure, logMeal, openTab, radio, signUp } from './support/app';
import { expect, test } from './support/test';

test('Acceptance check 3: an automatic meal shows in Insights', async ({ page }) => {
  await page.clock.install({ time: '2026-03-09T12:00:00Z' });
  await signUp(page);
  await logMeal(page, AUTOMATIC);
  await openTab(page, 'Insights');
  await expect(radio(page, '7 days')).toBeChecked();
  for (const name of ['Overfull: 1', 'Without hunger: 1', 'Boredom: 1', 'Automatic: 1']) {
    await expect(figure(page, name)).toBeVisible();
  }
  await expect(figure(page, 'Boredom: 1').locator('rect').last()).toHaveAttribute('width', '100%');
  await expect(page.getByText('Log a few meals to see patterns.')).toBeVisible();
});
