import { button, figure, openTab, signUp } from './support/app';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Europe/Berlin' });

test('Acceptance check 5: eight taps fill the ring and tick the day', async ({ page }) => {
  await page.clock.install({ time: '2026-03-09T12:00:00+01:00' });
  await signUp(page);
  const undrawn = (total) =>
    figure(page, `Water: ${total} of 2,000 ml`)
      .locator('circle')
      .last()
      .evaluate((arc) => {
        const { strokeDashoffset, strokeDasharray } = getComputedStyle(arc);
        return parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
      });
  expect(await undrawn('0')).toBeCloseTo(1);

  await button(page, '+250 ml').click({ clickCount: 8 });
  await expect.poll(() => undrawn('2,000')).toBe(0);
  await openTab(page, 'Calendar');
  await expect(button(page, 'March 9, no meals, water goal met')).toBeVisible();
});

test('water logged either side of midnight, with the page open, lands on two days', async ({
  page,
}) => {
  await page.clock.install({ time: '2026-03-09T23:00:00+01:00' });
  await signUp(page);
  await button(page, '+Custom').click();
  await page.getByLabel('Amount', { exact: true }).fill('1,750');
  await page.clock.setSystemTime('2026-03-09T23:58:00+01:00');
  await button(page, 'Add').click();
  await expect(figure(page, 'Water: 1,750 of 2,000 ml')).toBeVisible();

  await page.clock.fastForward('03:00');
  await expect(figure(page, 'Water: 0 of 2,000 ml')).toBeVisible();
  await button(page, '+250 ml').click();
  await expect(figure(page, 'Water: 250 of 2,000 ml')).toBeVisible();
  await openTab(page, 'Calendar');
  await button(page, 'March 9, no meals').click();
  await expect(figure(page, 'Water: 1,750 of 2,000 ml')).toBeVisible();
});
