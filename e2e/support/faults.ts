/** Fills the browser's storage to its quota. Resolves to the way back. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Past the quota: try half as much.
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}

/** Makes the Calendar throw while it is drawn. Resolves to the way back. */
export async function breakCalendar(page) {
  await page.evaluate(() => {
    const working = Intl.DateTimeFormat;
    window.repair = () => (Intl.DateTimeFormat = working);
    Intl.DateTimeFormat = function (locale, options) {
      if (options?.month === 'long' && options.year) throw new Error('A fault for this test');
      return new working(locale, options);
    };
  });
  return () => page.evaluate(() => void window.repair());
}
