import { button, logMeal, openTab, radio, signUp } from './support/app';
import { expect, test } from './support/test';

test('a repeated Enter on Delete my account deletes nothing', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Delete my account')).toBeFocused();
});

test('focus follows to a new screen and back from a dialog, and a browser shortcut changes no answer', async ({
  page,
}) => {
  await signUp(page);
  await logMeal(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeFocused();

  await button(page, '+Custom').press('Enter');
  await page.getByLabel('Amount').fill('300');
  await page.keyboard.press('Enter');
  await expect(button(page, '+Custom')).toBeFocused();

  await button(page, 'Log eating').press('Enter');
  await expect(page.getByRole('heading', { name: 'Check in' })).toBeFocused();
  await radio(page, 'Hunger 7, hungry').press('Space');
  await page.keyboard.press('Alt+ArrowRight');
  await expect(radio(page, 'Hunger 7, hungry')).toBeChecked();
});
