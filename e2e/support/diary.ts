import { expect } from '@playwright/test';
import { button, signUp } from './app';

/** A new account on Today, on a clock that stands at `time`. */
export async function signUpAt(page, time) {
  await page.clock.setFixedTime(time);
  await signUp(page);
}

/** The entries of a kind ("meals", "notes", "drinks") as the browser has stored them. */
export const storedEntries = (page, kind) =>
  page.evaluate(
    (pattern) =>
      Object.entries(localStorage)
        .filter(([key]) => new RegExp(pattern).test(key))
        .flatMap(([, text]) => JSON.parse(text).data.entries),
    `^user/[^/]+/${kind}/`,
  );

/** Other tabs stay in the page, hidden, and so do screens beneath the one in front, covered. */
export const inFront = (locator) =>
  locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden=true] *)'));

export const shownText = (page, text) => inFront(page.getByText(text, { exact: true }));

export const mealRows = (page) => page.getByRole('button', { name: /^(Meal|Snack) at / });

/** Sets the time picker of the 12-hour clock, as in "7:30 PM". */
export async function chooseTime(page, time) {
  const [hour, minute, half] = time.split(/[: ]/);
  await page.getByLabel('Hour', { exact: true }).selectOption(hour);
  await page.getByLabel('Minute', { exact: true }).selectOption(minute);
  await page.getByLabel('AM or PM').selectOption(half);
  await expect(page.getByLabel('AM or PM')).toHaveValue(half);
}

export async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Close')).toBeHidden();
}
