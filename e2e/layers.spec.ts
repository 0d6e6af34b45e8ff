import { answer, button, figure, logMeal, signUp } from './support/app';
import { mealRows, shownText, storedEntries } from './support/diary';
import { expect, test } from './support/test';

/** Allows for gradients, which are dithered anew each time they are drawn. */
async function expectSamePicture(page, ...pictures) {
  const largestDifference = await page.evaluate(
    async (files) => {
      const [first, second] = await Promise.all(
        files.map(async (bytes) => {
          const image = await createImageBitmap(new Blob([bytes]));
          const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
          canvas.drawImage(image, 0, 0);
          return canvas.getImageData(0, 0, image.width, image.height).data;
        }),
      );
      return first.reduce((most, value, at) => Math.max(most, Math.abs(value - second[at])), 0);
    },
    pictures.map((picture) => new Uint8Array(picture)),
  );
  expect(largestDifference).toBeLessThan(8);
}

test('nothing of a covered screen shows through, or can be reached by keyboard', async ({
  page,
}) => {
  await signUp(page);
  await logMeal(page);
  await mealRows(page).click();
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();

  const covered = await page.screenshot({ animations: 'disabled' });
  const style = '[aria-hidden=true]:has([role=tablist]) { display: none !important }';
  await expectSamePicture(page, covered, await page.screenshot({ animations: 'disabled', style }));

  const reached = new Set();
  for (let step = 0; step < 12; step += 1) {
    await page.keyboard.press('Shift+Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Back');
  expect(reached).not.toContain('Log eating');
  expect(reached).not.toContain('Today');
});

test('a press leaves no mark around the floating button', async ({ page }) => {
  // Low enough for Today to scroll beneath it.
  await page.setViewportSize({ width: 390, height: 480 });
  await signUp(page);
  const before = await page.screenshot();
  await button(page, 'Log eating').click({ delay: 150 });
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeFocused();
  await expectSamePicture(page, before, await page.screenshot());
});

test.describe('between the write and the closing of a form', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await signUp(page);
  });

  /** A paused clock gives no animation frames, which holds the app in that moment. */
  async function saveAndHold(page) {
    await page.clock.pauseAt(Date.now() + 60_000);
    await button(page, 'Save').click();
    const formShows = () =>
      button(page, 'Close').evaluate((close) => close.checkVisibility({ opacityProperty: true }));
    await expect.poll(formShows).toBe(false);
  }

  test('Today already shows the meal, and then takes taps', async ({ page }) => {
    await button(page, 'Log eating').click();
    await answer(page);
    await saveAndHold(page);
    await expect(page.getByText('7, hungry → Satisfied')).toBeInViewport();
    await expect(page.getByText('Unfinished')).toHaveCount(0);
    expect(await storedEntries(page, 'meals')).toHaveLength(1);

    await page.clock.resume();
    await expect(button(page, 'Add note')).toBeVisible();
    await button(page, '+250 ml').click();
    await expect(figure(page, 'Water: 250 of 2,000 ml')).toBeVisible();
  });

  test('Back asks nothing, and closes no second screen', async ({ page }) => {
    await logMeal(page);
    await mealRows(page).click();
    await button(page, 'Edit').click();
    await answer(page, ['Stress']);
    await saveAndHold(page);

    await page.goBack();
    await expect(button(page, 'Edit')).toBeVisible();
    await page.clock.resume();
    await expect(shownText(page, 'Saved')).toBeVisible();
    await expect(shownText(page, 'Stress')).toBeVisible();
  });
});
