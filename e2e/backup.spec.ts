import { readFile } from 'node:fs/promises';
import { diaryIn } from '@testing/backups';
import { busyExport } from '@testing/busyDiary';
import { button, figure, logMeal, openTab, signUp, submitCredentials } from './support/app';
import { expect, test } from './support/test';

async function pick(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import data').click();
  const buffer = Buffer.from(content);
  await (await choosing).setFiles({ name: 'diary.json', mimeType: 'application/json', buffer });
}

async function download(page) {
  await openTab(page, 'Settings');
  const downloading = page.waitForEvent('download');
  await button(page, 'Export data').click();
  return readFile(await (await downloading).path(), 'utf8');
}

test('a diary moves to a wiped browser through its export', async ({ page }) => {
  const email = await signUp(page);
  await logMeal(page);
  await button(page, '+250 ml').click();
  await expect(page.getByText('Added 250 ml')).toBeVisible();
  const exported = await download(page);

  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await submitCredentials(page, 'Sign in', email);
  await pick(page, exported.slice(0, exported.length / 2));
  await expect(page.getByText(/cut off or damaged.*Nothing was changed/)).toBeVisible();
  await pick(page, `\ufeff${exported.replaceAll('\n', '\r\n')}`);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported 1 meal and 1 drink.')).toBeVisible();
  await button(page, 'Done').click();

  const again = await download(page);
  expect(diaryIn(JSON.parse(again))).toEqual(diaryIn(JSON.parse(exported)));
  await pick(page, exported);
  await button(page, 'Import').click();
  await expect(page.getByText('Every entry in this file was already here.')).toBeVisible();
});

test('an import too large for the browser says so, and loses nothing', async ({ page }) => {
  await page.clock.install({ time: '2026-03-09T21:00:00Z' });
  await signUp(page);
  await logMeal(page);
  await openTab(page, 'Settings');
  await pick(page, JSON.stringify(busyExport({ days: 1500, lastDay: '2026-03-08' })));
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('no storage space left');

  await page.goto('/');
  await expect(figure(page, '1 mindful, 0 automatic')).toBeVisible();
  await openTab(page, 'Calendar');
  await expect(button(page, /^March 8, \d+% mindful/)).toBeVisible();
});
