import { test } from './support/test';
import { takeTour, TOUR_NAMES, VIEWS } from './support/tour';

const IN_README = ['today-full', 'check-in', 'calendar-full', 'insights-12-weeks', 'paywall'];

for (const [viewName, view] of Object.entries(VIEWS)) {
  for (const tour of TOUR_NAMES) {
    test(`${tour}, ${viewName}`, async ({ page }) => {
      await takeTour(page, tour, view, async (screen) => {
        await page.evaluate(() => document.fonts.ready);
        if (viewName === 'light' && IN_README.includes(screen)) {
          await page.screenshot({ path: `docs/screenshots/${screen}.png` });
        }
        // Tall enough to show what would otherwise need scrolling.
        const hidden = await page.evaluate(() =>
          Math.max(
            0,
            ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')].map((box) =>
              getComputedStyle(box).overflowY === 'auto' ? box.scrollHeight - box.clientHeight : 0,
            ),
          ),
        );
        await page.setViewportSize({
          ...view.viewport,
          height: view.viewport.height + Math.min(hidden, 1200),
        });
        await page.screenshot({ path: `test-results/screens/${viewName}/${screen}.png` });
        await page.setViewportSize(view.viewport);
      });
    });
  }
}
