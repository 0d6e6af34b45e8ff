import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';
import { takeTour, TOUR_NAMES, VIEWS } from './support/tour';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_A_AND_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

/** Runs in the page: targets under 44 points, what sticks out, and what is left no room to scroll. */
function layoutFaults() {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = (element) =>
    element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
  const controls =
    'button, input, textarea, select, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const small = [...document.querySelectorAll(controls)].filter(shown).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43.9;
  });
  const cutOff = [...document.querySelectorAll(`${controls}, [dir=auto]`)]
    .filter(shown)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -0.5 || right > innerWidth + 0.5;
    });
  const squeezed = [...document.querySelectorAll('div')].filter(
    (box) =>
      getComputedStyle(box).overflowY === 'auto' &&
      shown(box) &&
      box.clientHeight < Math.min(box.scrollHeight, 88),
  );
  return [
    ...squeezed.map((e) => `squeezed to ${e.clientHeight}: ${nameOf(e)}`),
    ...small.map((e) => `small: ${nameOf(e)}`),
    ...cutOff.map((e) => `cut off: ${nameOf(e)}`),
  ];
}

for (const [viewName, view] of Object.entries(VIEWS)) {
  for (const tour of TOUR_NAMES) {
    test(`${tour}, ${viewName}: no WCAG violation, small target or overflow`, async ({ page }) => {
      test.slow();
      const faults = [];
      await takeTour(page, tour, view, async (screen) => {
        const found = [...(await page.evaluate(layoutFaults)), ...(await axeViolations(page))];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  }
}
