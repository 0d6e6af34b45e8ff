import { createMemoryDiary } from '@testing/memoryDevice';

/**
 * Runs `fill(diary)` in Node on the signed-in user's stored values, with the app's own use cases,
 * then puts the result into the browser and reloads.
 */
export async function seed(page, fill) {
  const { stored, now, zone } = await page.evaluate(() => ({
    stored: Object.entries(localStorage),
    now: Date.now(),
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }));
  const disk = new Map(stored);
  const { userId } = JSON.parse(disk.get('device/sign-in')).data.session;
  const diary = createMemoryDiary({ disk, now, zone }, userId);
  const before = new Map(disk);
  await fill(diary);
  const changed = [...disk].filter(([key, text]) => before.get(key) !== text);
  await page.evaluate(
    (values) => values.forEach(([key, text]) => localStorage.setItem(key, text)),
    changed,
  );
  await page.reload();
}
