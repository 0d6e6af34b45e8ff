import { screen } from '@testing-library/react-native';
import { fixture } from '@testing/backups';
import { logMeal } from '@testing/entries';
import { CREDENTIALS, openTab, press, renderApp, settle, typeInto } from '@testing/renderApp';

const SAMPLE = fixture('export-sample.json');
const now = '2026-11-03T21:00:00Z';
const diaryValues = (disk) => [...disk].filter(([key]) => !key.endsWith('/access'));

async function openSettings(options = {}) {
  const app = await renderApp({ now, ...options });
  await openTab('Settings');
  return app;
}

test('Settings says where the diary is, exports it, and remembers when', async () => {
  const { files } = await openSettings({ prepare: logMeal });
  expect(screen.getByText(/on this device only/)).toBeOnTheScreen();
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  await press('Export data');
  const [{ text }] = files.shared;
  expect(JSON.parse(text)).toMatchObject({
    user: { email: CREDENTIALS.email, trialStartedAt: '2026-11-03T21:00:00.000Z' },
    meals: [{ hungerBefore: 7 }],
  });
  expect(text).not.toMatch(/token/);
  expect(screen.getByText('Last exported: Today, 21:00')).toBeOnTheScreen();
});

test('an export that fails, or lacks something, says so', async () => {
  const { files, disk, workspace } = await openSettings();
  jest.spyOn(files, 'share').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export data');
  expect(screen.getByText(/The export could not be made/)).toBeOnTheScreen();
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  disk.set(`user/${workspace().diary.userId}/meals/2026-01`, '{"vers');
  await press('Export data');
  expect(screen.getByText(/Part of your diary could not be read/)).toBeOnTheScreen();
});

test('each bad file gets its own message and changes nothing', async () => {
  const { files, disk } = await openSettings({ prepare: logMeal });
  const before = diaryValues(disk);
  for (const [text, message] of [
    ['', /is empty/],
    ['{}', /not an export/],
    [SAMPLE.slice(0, 1500), /cut off/],
    [SAMPLE.replace('"version": 1', '"version": 2'), /newer version/],
  ]) {
    files.next = text;
    await press('Import data');
    expect(screen.getByText(/Nothing was changed\.$/)).toHaveTextContent(message);
  }
  expect(diaryValues(disk)).toEqual(before);
});

test('an import asks first, says when the store is full, and can be run again', async () => {
  const { files, disk, device } = await openSettings();
  const before = diaryValues(disk);
  files.next = SAMPLE.replace('"fastingEnabled": false', '"fastingEnabled": true');
  await press('Import data');
  expect(screen.getByLabelText('Meals: 2')).toBeOnTheScreen();
  expect(diaryValues(disk)).toEqual(before);

  await press('Use its water and fasting settings', 'checkbox');
  device.keyValue.capacity = device.keyValue.used() + 600;
  await press('Import');
  expect(screen.getByText(/no storage space left.*run it again/)).toBeOnTheScreen();
  device.keyValue.capacity = Infinity;
  await press('Import');
  expect(screen.getByText('Imported 2 meals, 1 note and 2 drinks.')).toBeOnTheScreen();
  await press('Done');
  await openTab('Today');
  expect(screen.getByLabelText('0 mindful, 2 automatic')).toBeOnTheScreen();
  expect(screen.getByText('Fasting is off')).toBeOnTheScreen();
});

test('signing in on a new phone offers the import, and then the permission for its reminders', async () => {
  const { files, scheduler } = await renderApp({ now, signedIn: false });
  await typeInto('E-mail', CREDENTIALS.email);
  await typeInto('Password', CREDENTIALS.password);
  await press('Sign in');
  await settle();
  files.next = SAMPLE;
  await press('Import data');
  await press('Import');
  await press('Allow notifications');
  expect(scheduler.scheduled.size).toBe(7);
  await press('Done');
  expect(screen.getByLabelText('Water: 500 of 2,000 ml')).toBeOnTheScreen();
  expect(screen.queryByText(/has no diary yet/)).toBeNull();
});
