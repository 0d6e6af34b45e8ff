import { button, openTab, radio, signUp } from './support/app';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Europe/Berlin', locale: 'en-GB' });

/** Notes each of the browser's own notifications, with the time on the page's clock. */
function recordNotifications() {
  window.arrived = [];
  window.Notification = class extends Notification {
    constructor(...parts) {
      super(...parts);
      window.arrived.push({ notification: this, at: new Date().toTimeString().slice(0, 5) });
    }
  };
}

const arrived = (page) =>
  page.evaluate(() => window.arrived.map(({ notification, at }) => `${at} ${notification.title}`));

async function openReminders(page) {
  await page.clock.install({ time: '2026-03-09T20:00:00+01:00' });
  await signUp(page);
  await openTab(page, 'Settings');
  await button(page, 'Reminders').click();
}

async function switchOnEveningNote(page) {
  await openReminders(page);
  await page.getByRole('switch', { name: 'Evening note' }).click();
  await expect(page.getByRole('switch', { name: 'Evening note' })).toBeChecked();
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('Acceptance check 8: a 21:00 note reminder arrives at 21:00', async ({ page }) => {
    await page.addInitScript(recordNotifications);
    await openReminders(page);
    await expect(page.getByText(/arrive only while this page is open/)).toBeVisible();
    await button(page, 'New reminder').click();
    await page.getByLabel('Label', { exact: true }).fill('<b>Look back</b>');
    await radio(page, 'Note').click();
    await page.getByLabel('Hour').selectOption('21');
    await button(page, 'Save').click();
    await expect(button(page, '<b>Look back</b>. 21:00, every day. Edit')).toBeVisible();

    await page.clock.pauseAt('2026-03-09T20:59:59+01:00');
    expect(await arrived(page)).toEqual([]);
    await page.clock.runFor('03:00');
    expect(await arrived(page)).toEqual(['21:00 <b>Look back</b>']);

    await page.clock.resume();
    await page.evaluate(() => window.arrived[0].notification.dispatchEvent(new Event('click')));
    await expect(page.getByRole('heading', { name: 'New note' })).toBeVisible();
  });

  test('a browser that lets no page notify shows the reminder in the page', async ({ page }) => {
    await page.addInitScript(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError('Illegal constructor');
        },
      });
    });
    await switchOnEveningNote(page);
    await page.clock.pauseAt('2026-03-09T21:00:01+01:00');
    await expect(page.getByText(/^Evening note\. A moment to note/)).toBeVisible();
  });
});

test('Acceptance check 8: with the permission denied, the banner shows', async ({ page }) => {
  await page.addInitScript(recordNotifications);
  // An empty grant denies everything else.
  await page.context().grantPermissions([]);
  await switchOnEveningNote(page);
  await expect(page.getByRole('alert')).toContainText('Notifications are turned off');
  await page.clock.pauseAt('2026-03-09T21:00:01+01:00');
  expect(await arrived(page)).toEqual([]);
});
