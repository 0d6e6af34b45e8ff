import { allEntries } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import fc from 'fast-check';
import * as z from 'zod/mini';
import { eraseDiary, openDiary } from '@/shared/diary/diary';
import { refOf } from '@/shared/entries/ref';
import { defineMonthStore } from './monthStore';
import { quarantinedTexts } from './quarantine';

const jotStore = defineMonthStore(
  'jots',
  z.object({ id: z.string(), day: z.iso.date(), text: z.string() }),
);
const MARCH = 'user/diarist/jots/2026-03';
const jot = (id, day = '2026-03-09', text = '') => ({ id, day, text });
const idsIn = async (diary) => (await allEntries(jotStore(diary))).map(({ id }) => id).sort();
const relaunch = (diary, options = {}) =>
  createMemoryDiary({ disk: diary.keyValue.disk, ...options });
const problemOf = (diary) => diary.store.open.getState()['jots/2026-03'].problem;

async function diaryWith(...ids) {
  const diary = createMemoryDiary();
  for (const id of ids) await jotStore(diary).put(jot(id));
  return relaunch(diary);
}

/** Spoils the next reads of one key, and leaves the stored text as it is. */
function spoilReads(diary, key, spoil, times = 1) {
  let left = times;
  diary.keyValue.onRead = (read, text) => (read === key && left-- > 0 ? spoil(text) : text);
}

const fail = () => {
  throw new Error('I/O error');
};
const SPOILERS = [
  ['throws', fail, 'unreadable'],
  ['finds an empty string', () => '', 'damaged'],
  ['finds cut-off JSON', (text) => text.slice(0, -20), 'damaged'],
];

test('any run of saves, moves, deletions and relaunches leaves what a plain map would', async () => {
  const steps = fc.record({
    action: fc.constantFrom('put', 'put', 'put', 'remove', 'relaunch'),
    id: fc.constantFrom('a', 'b', 'c', 'constructor'),
    day: fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-31', '2026-02-01'),
    text: fc.string({ unit: 'binary', maxLength: 8 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 30, size: 'max' }), async (run) => {
      let diary = createMemoryDiary();
      const model = new Map();
      // A link keeps the month that its entry had at first.
      const links = new Map();
      for (const { action, ...entry } of run) {
        const { id } = entry;
        if (action === 'relaunch') diary = relaunch(diary);
        if (action === 'put') {
          await jotStore(diary).put(entry, model.has(id) ? links.get(id) : undefined);
          if (!model.has(id)) links.set(id, refOf(entry));
          model.set(id, entry);
        }
        if (action === 'remove' && model.delete(id)) await jotStore(diary).remove(links.get(id));

        expect(await idsIn(diary)).toEqual([...model.keys()].sort());
        for (const link of links.values()) {
          expect(await jotStore(diary).find(link)).toEqual(model.get(link.id) ?? null);
        }
      }
    }),
    { seed: 20260309, numRuns: 150 },
  );
});

test('saves made at once, from two tabs, are all kept', async () => {
  const first = createMemoryDiary();
  const second = openDiary(first, 'diarist');
  const ids = [...'abcdefgh'];
  await jotStore(second).month('2026-03').load();
  await Promise.all(ids.map((id, index) => jotStore(index % 2 ? first : second).put(jot(id))));
  expect(await idsIn(first)).toEqual(ids);
});

test('each user has a diary of their own, and a closed one takes no more writes', async () => {
  const mine = await diaryWith('a');
  const theirs = openDiary(mine, 'diarist-2');
  await jotStore(theirs).put(jot('b'));
  expect(await idsIn(mine)).toEqual(['a']);
  mine.store.close();
  await eraseDiary(mine, 'diarist');
  await expect(jotStore(mine).put(jot('c'))).rejects.toMatchObject({ kind: 'unwritable' });
  expect([await idsIn(mine), await idsIn(theirs)]).toEqual([[], ['b']]);
});

describe.each(SPOILERS)('with three entries stored, a read that %s', (_how, spoil, problem) => {
  test('is reported, changes nothing, and is put right by reading again', async () => {
    const diary = await diaryWith('a', 'b', 'c');
    const stored = diary.keyValue.disk.get(MARCH);
    spoilReads(diary, MARCH, spoil);
    await expect(jotStore(diary).find(refOf(jot('a')))).rejects.toMatchObject({
      kind: 'unreadable',
    });
    expect(problemOf(diary)).toBe(problem);
    expect(diary.keyValue.disk.get(MARCH)).toBe(stored);

    await diary.store.open.getState()['jots/2026-03'].reload();
    expect(problemOf(diary)).toBeNull();
    expect(jotStore(diary).month('2026-03').peek().entries).toHaveLength(3);
  });

  test('costs a save none of them', async () => {
    const diary = await diaryWith('a', 'b', 'c');
    spoilReads(diary, MARCH, spoil);
    const save = () => jotStore(diary).put(jot('d'));
    await save().catch(save);
    expect(await idsIn(diary)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('does not double the one that moves to another month', async () => {
    const diary = await diaryWith('a', 'b', 'c');
    spoilReads(diary, MARCH, spoil);
    const move = () => jotStore(diary).put(jot('a', '2026-02-28'), refOf(jot('a')));
    await move().catch(move);
    expect(await idsIn(diary)).toEqual(['a', 'b', 'c']);
  });
});

describe('a month that stays damaged', () => {
  test.each(['', '{"version":1,"data":{"entries":[{"id":"a"', 'null', '[]'])(
    'has its text %j copied once, and then takes new entries',
    async (text) => {
      const diary = createMemoryDiary({ disk: new Map([[MARCH, text]]) });
      await jotStore(diary).month('2026-03').load();
      await jotStore(diary).put(jot('d'));
      expect(problemOf(diary)).toBe('damaged');
      expect(await quarantinedTexts(diary.store)).toEqual([{ key: 'jots/2026-03', text }]);
      expect(await idsIn(relaunch(diary))).toEqual(['d']);
    },
  );

  test('keeps the entries that are whole', async () => {
    const diary = await diaryWith('a', 'b', 'c');
    const { disk } = diary.keyValue;
    disk.set(MARCH, disk.get(MARCH).replace('"id":"b"', '"id":2'));
    await jotStore(diary).put(jot('d'));
    expect(await idsIn(diary)).toEqual(['a', 'c', 'd']);
  });

  test('shows every save, also when no screen had it open', async () => {
    const diary = createMemoryDiary({ disk: new Map([[MARCH, '{']]) });
    await jotStore(diary).put(jot('a'));
    await jotStore(diary).put(jot('b'));
    expect((await jotStore(diary).month('2026-03').load()).entries).toHaveLength(2);
  });

  test('is not written over while there is no room for the copy', async () => {
    const text = '{'.repeat(500);
    const diary = createMemoryDiary({ disk: new Map([[MARCH, text]]), capacity: 600 });
    await expect(jotStore(diary).put(jot('a'))).rejects.toMatchObject({ kind: 'unreadable' });
    expect([...diary.keyValue.disk]).toEqual([[MARCH, text]]);
  });
});

describe('a write is refused, and nothing changes,', () => {
  async function expectRefusal(diary, entry, kind) {
    const before = new Map(diary.keyValue.disk);
    await expect(jotStore(diary).put(entry)).rejects.toMatchObject({ kind });
    expect(diary.keyValue.disk).toEqual(before);
  }

  test('to a month that cannot be read, while other months go on', async () => {
    const diary = await diaryWith('a');
    spoilReads(diary, MARCH, fail, Infinity);
    await expectRefusal(diary, jot('b'), 'unreadable');
    await jotStore(diary).put(jot('c', '2026-04-01'));
    expect(await idsIn(relaunch(diary))).toEqual(['a', 'c']);
  });

  test('to a month from a later version', async () => {
    const diary = createMemoryDiary({ disk: new Map([[MARCH, '{"version":2,"data":[]}']]) });
    await expectRefusal(diary, jot('a'), 'unreadable');
  });

  test('past 1.5 MB, counted in bytes', async () => {
    const diary = createMemoryDiary();
    await jotStore(diary).put(jot('a', undefined, '食'.repeat(499_900)));
    await expectRefusal(diary, jot('b', undefined, '食'.repeat(100)), 'tooLarge');
  });

  test('in a full store, where deleting still makes room', async () => {
    const diary = await diaryWith('a', 'b');
    diary.keyValue.capacity = diary.keyValue.used();
    await expectRefusal(diary, jot('c'), 'full');
    await jotStore(diary).remove(refOf(jot('a')));
    await jotStore(diary).put(jot('c'));
    expect(await idsIn(diary)).toEqual(['b', 'c']);
  });
});
