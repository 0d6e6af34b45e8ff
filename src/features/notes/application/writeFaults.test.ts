import { allEntries, logMeal, MINDFUL, writeNote } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { checkInForm, mealStore, saveMeal } from '@/features/meals/application/meals';
import { refOf } from '@/shared/entries/ref';
import { beginForm } from '@/shared/forms/drafts';
import { linkedMealRef } from '../domain/note';
import { pointersFor } from './mealLinks';
import { noteForm, saveNote } from './notes';
import { noteStore } from './noteStore';

const NOW = '2026-03-02T12:00Z';
const IN_FEBRUARY = Date.parse('2026-02-28T20:00Z');

function submit(diary, kind, save, original, changes) {
  const session = { ...beginForm(diary, kind, original), entryId: original?.id ?? 'new' };
  return save(diary, session, { ...session.values, ...changes });
}

/** Each can be run again, as Retry does. The number is how many writes it makes. */
const CHANGES = [
  ['a new meal', 1, (diary) => submit(diary, checkInForm, saveMeal, null, MINDFUL)],
  [
    'an edit',
    1,
    (diary, { meal }) => submit(diary, checkInForm, saveMeal, meal, { trigger: 'habit' }),
  ],
  [
    'an edit into another month',
    4,
    (diary, { meal }) => submit(diary, checkInForm, saveMeal, meal, { eatenAt: IN_FEBRUARY }),
  ],
  ['deleting a meal', 1, (diary, { meal }) => mealStore(diary).remove(refOf(meal))],
  [
    'a new note on a meal',
    2,
    (diary, { other }) =>
      submit(diary, noteForm, saveNote, null, { body: 'Tired', meal: refOf(other) }),
  ],
  [
    'linking a note to another meal',
    2,
    (diary, { note, other }) => submit(diary, noteForm, saveNote, note, { meal: refOf(other) }),
  ],
  ['deleting a note', 1, (diary, { note }) => noteStore(diary).remove(refOf(note))],
];

const refuse = () => {
  throw new Error('I/O error');
};

/** Each spoils write number `at`, counted from 1. */
const FAULTS = {
  fails: (at) => (count) => count === at && refuse(),
  'is cut off before it lands': (at) => (count) => count >= at && refuse(),
  'is cut off after it lands': (at) => (count, land) => {
    if (count === at) land();
    if (count >= at) refuse();
  },
  'fails but reads back, as on iOS': (at) => (count, _land, readBack) => {
    if (count === at) refuse(readBack());
  },
};

function launch(disk, fault = () => {}) {
  const diary = createMemoryDiary({ now: NOW, disk });
  const inMemoryOnly = new Map();
  let writes = 0;
  diary.keyValue.onRead = (key, text) => (inMemoryOnly.has(key) ? inMemoryOnly.get(key) : text);
  diary.keyValue.onWrite = (key, text) => {
    writes += 1;
    fault(
      writes,
      () => (text === null ? disk.delete(key) : disk.set(key, text)),
      () => inMemoryOnly.set(key, text),
    );
    inMemoryOnly.delete(key);
  };
  return { diary, writes: () => writes };
}

/** What the next launch shows: every entry, and each link as seen from both of its ends. */
async function afterRelaunch(disk) {
  const { diary } = launch(new Map(disk));
  await mealStore(diary).settle();
  const byId = (a, b) => a.id.localeCompare(b.id);
  const meals = (await allEntries(mealStore(diary))).sort(byId);
  const notes = (await allEntries(noteStore(diary))).sort(byId);
  const links = [];
  for (const note of notes) {
    const meal = await mealStore(diary).find(linkedMealRef(note));
    const pointers = meal ? await pointersFor(diary, meal).load() : [];
    links.push({ to: meal?.id, back: pointers.some(({ mealId }) => mealId === meal.id) });
  }
  return { meals, notes, links };
}

let filled;
let entries;
beforeAll(async () => {
  const diary = createMemoryDiary({ now: NOW });
  const other = await logMeal(diary, { at: '2026-02-27T12:00Z' });
  await logMeal(diary);
  const meal = await logMeal(diary);
  entries = { meal, other, note: await writeNote(diary, { meal }) };
  filled = diary.keyValue.disk;
});

describe.each(CHANGES)('%s', (_name, writeCount, change) => {
  let before;
  let after;
  beforeAll(async () => {
    const disk = new Map(filled);
    await change(launch(disk).diary, entries);
    [before, after] = [await afterRelaunch(filled), await afterRelaunch(disk)];
  });

  test(`changes the diary in ${writeCount} writes`, async () => {
    const { diary, writes } = launch(new Map(filled));
    await change(diary, entries);
    expect(writes()).toBe(writeCount);
    expect(after).not.toEqual(before);
  });

  const everyFault = Object.keys(FAULTS).flatMap((how) =>
    Array.from({ length: writeCount }, (_, index) => [index + 1, how]),
  );

  test.each(everyFault)('is whole or absent when write %i %s', async (at, how) => {
    async function spoiled() {
      const disk = new Map(filled);
      const { diary } = launch(disk, FAULTS[how](at));
      await expect(change(diary, entries)).rejects.toMatchObject({ kind: 'unwritable' });
      // Unless the app was killed, it goes on running.
      return { disk, next: how.includes('cut off') ? launch(disk).diary : diary };
    }

    const abandoned = await spoiled();
    expect([before, after]).toContainEqual(await afterRelaunch(abandoned.disk));
    // Any later write to meals first finishes a move that it finds on record.
    await mealStore(abandoned.next).settle();
    expect([before, after]).toContainEqual(await afterRelaunch(abandoned.disk));

    const retried = await spoiled();
    await change(retried.next, entries);
    expect(await afterRelaunch(retried.disk)).toEqual(after);
  });
});

test('a launch that is itself cut off while finishing a move loses and doubles nothing', async () => {
  const [, , move] = CHANGES[2];
  const cutOffAt = FAULTS['is cut off before it lands'];
  for (const at of [1, 2]) {
    const disk = new Map(filled);
    await expect(move(launch(disk, cutOffAt(3)).diary, entries)).rejects.toThrow();
    await expect(mealStore(launch(disk, cutOffAt(at)).diary).settle()).rejects.toThrow();
    const { meals } = await afterRelaunch(disk);
    expect(meals.map(({ day }) => day)).toEqual(['2026-02-27', '2026-03-02', '2026-02-28']);
  }
});
