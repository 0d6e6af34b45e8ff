import { answer, button, logMeal, openTab } from './support/app';
import { mealRows, save, shownText, signUpAt, storedEntries } from './support/diary';
import { expect, test } from './support/test';

const NOON = '2026-03-09T12:00:00Z';
const BODY = 'What was going on?';

test('Acceptance check 6: a note is linked to its meal, and outlives it', async ({ page }) => {
  await signUpAt(page, NOON);
  await logMeal(page);
  // The toast has an Add note too.
  await page.reload();
  await mealRows(page).click();
  await button(page, 'Add note').click();
  await page.getByLabel(BODY).fill('Worried about tomorrow.');
  await page.getByRole('checkbox', { name: 'Anxiety' }).click();
  await save(page);
  const note = page.getByRole('button', { name: 'Worried about tomorrow.' });
  await expect(note).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Notes');
  await expect(note).toContainText('Anxiety');
  await expect(note).toContainText('Meal: Today, 12:00 PM');

  await openTab(page, 'Today');
  await mealRows(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete meal').click();
  await expect(page.getByText('No meals logged yet today.')).toBeVisible();
  await openTab(page, 'Notes');
  await expect(note).toContainText('Anxiety');
  await expect(note).not.toContainText('Meal:');
});

test('markup, quotes, emoji, right-to-left text and 5,000 characters stay whole', async ({
  page,
}) => {
  const FAMILY = '👨‍👩‍👧‍👦';
  const MIXED = `<b>bold</b> <img src=x> &amp; "it's" \\n \${x} שלום مرحبا `;
  const fullOf = (length) => MIXED + FAMILY.repeat(length - MIXED.length);
  const [what, body] = [fullOf(200), fullOf(5000)];

  await signUpAt(page, NOON);
  await button(page, 'Log eating').click();
  await answer(page);
  await page.getByLabel('What I ate').fill(fullOf(201));
  await expect(page.getByLabel('What I ate')).toHaveValue(what);
  await save(page);

  await button(page, 'Add note').click();
  await page.getByLabel(BODY).fill(fullOf(5001));
  await page.getByLabel('Circumstances').fill('في البيت، وحدي');
  await button(page, 'Save').click();
  await expect(page.getByText('A note holds up to 5,000 characters.')).toBeVisible();
  await page.getByLabel(BODY).fill(body);
  await save(page);

  await page.reload();
  await expect(mealRows(page)).toContainText(what);
  await mealRows(page).click();
  await expect(shownText(page, what)).toBeVisible();
  await expect(page.getByRole('button', { name: MIXED })).toBeVisible();
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);
  await page.getByRole('button', { name: MIXED }).click();
  await expect(page.getByLabel(BODY)).toHaveValue(body);
  await expect(page.getByLabel('Circumstances')).toHaveCSS('direction', 'rtl');
  expect(await storedEntries(page, 'notes')).toMatchObject([
    { body, circumstances: 'في البيت، وحدي' },
  ]);
});
