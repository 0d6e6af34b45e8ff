import { contentOf, diaryIn, fixture, linksOf } from '@testing/backups';
import { importInto } from '@testing/busyDiary';
import { createMemoryAdapters } from '@testing/memoryAdapters';
import { createMemoryDiary } from '@testing/memoryDevice';
import { createLaunch } from '@/app/launch';
import { checkInForm } from '@/features/meals/application/meals';
import { noteForm } from '@/features/notes/application/notes';
import { lastExportCell } from './exportDiary';

// Phones and backups hold these two formats, so a failure here is never fixed in the fixtures.
const STORED = JSON.parse(fixture('stored-v1.json'));
const EXPORTED = JSON.parse(fixture('export-v1.json'));
const WORLD = { now: EXPORTED.exportedAt, zone: EXPORTED.user.timezone };
const LINKS = [{ mutual: true }, { mutual: true }];

beforeEach(() => jest.useFakeTimers());

test('the stored values of version 1 open whole', async () => {
  const adapters = createMemoryAdapters({ ...WORLD, disk: new Map(Object.entries(STORED)) });
  const { keyValue } = adapters.device;
  const reads = jest.spyOn(keyValue, 'onRead');
  const launch = createLaunch(adapters);
  await launch.start();
  const { session, workspace } = launch.phase.getState();
  const { diary, subscription } = workspace;

  expect(session).toMatchObject({ email: 'diarist@example.com', greeting: 'done' });
  expect(subscription.ledger()).toMatchObject({
    trial: { startedAt: EXPORTED.user.trialStartedAt },
    cache: { active: true, productId: 'diary.yearly' },
  });
  expect(await adapters.billingFor(diary).getEntitlement()).toMatchObject({ active: true });
  expect(await launch.account.reportTrial(diary.userId, WORLD.now)).toMatchObject({
    trialStartedAt: EXPORTED.user.trialStartedAt,
  });
  expect(await contentOf(diary)).toEqual(diaryIn(EXPORTED));
  expect(await linksOf(diary)).toMatchObject(LINKS);
  expect(await checkInForm.drafts(diary).load()).toMatchObject([{ values: { hungerBefore: 5 } }]);
  expect(await noteForm.drafts(diary).load()).toMatchObject([{ values: { body: 'Half a thou' } }]);
  expect(await lastExportCell(diary).load()).toBe(EXPORTED.exportedAt);

  const read = reads.mock.calls.map(([key]) => key);
  expect(Object.keys(STORED).filter((key) => !read.includes(key))).toEqual([]);
  const quarantined = (keys) => keys.filter((key) => key.includes('quarantine/'));
  expect(quarantined(await keyValue.keys())).toEqual(quarantined(Object.keys(STORED)));
});

test('an export of version 1 imports whole', async () => {
  const diary = createMemoryDiary(WORLD);
  expect(await importInto(diary, fixture('export-v1.json'))).toEqual({
    meals: 3,
    notes: 3,
    drinks: 2,
    reminders: 2,
    remindersLeftOut: 0,
  });
  expect(await contentOf(diary)).toEqual({ ...diaryIn(EXPORTED), unreadable: undefined });
  expect(await linksOf(diary)).toMatchObject(LINKS);
});
