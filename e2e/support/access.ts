import { readFile } from 'node:fs/promises';
import { button, openTab, radio } from './app';
import { expect } from './test';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const SUBSCRIBE = 'Subscribe for $29.99 a year';

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const expectOpen = (page) => expect(button(page, 'Log eating')).toBeVisible();

export async function expectLocked(page, title = 'Your trial has ended') {
  await expect(heading(page, title)).toBeVisible();
  await expect(button(page, 'Log eating')).toHaveCount(0);
}

export async function expectStatus(page, status) {
  await openTab(page, 'Settings');
  await expect(page.getByText(status, { exact: true })).toBeVisible();
}

/** Sets the device's clock this far from the server's, and brings the app to the foreground. */
export async function setClock(page, offset) {
  await page.clock.setSystemTime(Date.now() + offset);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Does something in the test store, and comes back to Today. */
export async function inTestStore(page, work) {
  await openTab(page, 'Settings');
  await button(page, 'Test store').click();
  await work();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

export const storeAnswers = (page, simulation) =>
  inTestStore(page, async () => {
    await radio(page, simulation).click();
    await expect(radio(page, simulation)).toBeChecked();
  });

export async function exported(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export data').click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

export async function exportFromSettings(page) {
  await openTab(page, 'Settings');
  return exported(page);
}

export async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
