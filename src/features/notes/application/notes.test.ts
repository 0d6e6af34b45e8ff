import { allEntries, logMeal, writeNote } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { mealStore } from '@/features/meals/application/meals';
import { refOf } from '@/shared/entries/ref';
import { beginForm } from '@/shared/forms/drafts';
import { linkedMealRef, noteFormSchema } from '../domain/note';
import { pointersFor, repairLinks } from './mealLinks';
import { noteForm, saveNote } from './notes';
import { noteStore } from './noteStore';

const storedNotes = (diary) => allEntries(noteStore(diary));

test('a note begun at 23:59 and saved at 00:01 is whole, on the day it was begun', async () => {
  const diary = createMemoryDiary({ now: '2026-03-31T23:59Z' });
  const session = beginForm(diary, noteForm);
  diary.setTime('2026-04-01T00:01Z');
  const values = { body: 'Still up.\n\n  Why?', emotions: ['anxiety'], circumstances: 'In bed' };
  await saveNote(diary, session, { ...values, meal: null });
  expect(await storedNotes(diary)).toMatchObject([{ ...values, day: '2026-03-31' }]);
});

test('an edit, weeks later and in another zone, keeps a note’s place', async () => {
  const diary = createMemoryDiary();
  const note = await writeNote(diary);
  diary.setTime('2026-04-20T12:00Z');
  diary.setZone('Pacific/Auckland');
  const session = beginForm(diary, noteForm, note);
  await saveNote(diary, session, { ...session.values, body: 'On second thoughts' });
  expect(await storedNotes(diary)).toEqual([
    { ...note, body: 'On second thoughts', updatedAt: '2026-04-20T12:00:00.000Z' },
  ]);
});

test.each([
  ['no words', { body: ' \n' }, 'Write a few words first.'],
  ['5,000 emoji', { body: '👍🏽'.repeat(5000) }, undefined],
  ['5,001 letters', { body: 'a'.repeat(5001) }, 'A note holds up to 5,000 characters.'],
  ['500 letters of circumstances', { circumstances: 'a'.repeat(500) }, undefined],
  ['501 of them', { circumstances: 'a'.repeat(501) }, 'Circumstances hold up to 500 characters.'],
])('the form judges %s', (_what, values, message) => {
  const { error } = noteFormSchema.safeParse({ ...noteForm.blank(0), body: 'a', ...values });
  expect(error?.issues[0].message).toBe(message);
});

describe('a meal with notes in two months', () => {
  async function linked() {
    const diary = createMemoryDiary({ now: '2026-03-01T12:00Z' });
    const meal = await logMeal(diary);
    await writeNote(diary, { meal });
    await writeNote(diary, { meal });
    await writeNote(diary, { at: '2026-04-02T12:00Z' });
    const note = await writeNote(diary, { meal, at: '2026-05-02T12:00Z' });
    return { diary, meal, note };
  }
  const noteMonthsOf = async (diary, meal) =>
    (await pointersFor(diary, meal).load()).map(({ noteMonth }) => noteMonth);

  test('and its notes find each other after it has moved to a third', async () => {
    const { diary, meal, note } = await linked();
    const moved = await logMeal(diary, { at: '2026-02-28T12:00Z' }, meal);
    expect(await mealStore(diary).find(linkedMealRef(note))).toEqual(moved);
    expect(await noteMonthsOf(diary, moved)).toEqual(['2026-03', '2026-05']);
  });

  test('leaves them behind, with no link, when it is deleted', async () => {
    const { diary, meal, note } = await linked();
    await mealStore(diary).remove(refOf(meal));
    expect(await storedNotes(diary)).toHaveLength(4);
    expect(await mealStore(diary).find(linkedMealRef(note))).toBeNull();
  });

  test('has damaged links rebuilt from the notes', async () => {
    const { diary: before, meal } = await linked();
    const { disk } = before.keyValue;
    disk.set('user/diarist/note-links/2026-03', '{"vers');
    const diary = createMemoryDiary({ disk });
    expect(await noteMonthsOf(diary, meal)).toEqual([]);
    await repairLinks(diary, meal);
    expect(await noteMonthsOf(diary, meal)).toEqual(['2026-03', '2026-05']);
    expect(diary.store.open.getState()['note-links/2026-03'].problem).toBeNull();
  });
});
