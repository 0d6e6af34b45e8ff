import { mealStore } from '@/features/meals/application/meals';
import type { Diary } from '@/shared/diary/diary';
import {
  defineDrafts,
  nextUpdatedAt,
  type FormKind,
  type FormSession,
} from '@/shared/forms/drafts';
import { refOf } from '@/shared/entries/ref';
import { monthOf } from '@/shared/time/day';
import { toIso } from '@/shared/time/units';
import { placeInZone } from '@/shared/time/zone';
import { linkedMealRef, noteValuesSchema, type Note, type NoteValues } from '../domain/note';
import { recordLinks } from './mealLinks';
import { noteStore } from './noteStore';

export const noteForm: FormKind<Note, NoteValues> = {
  drafts: defineDrafts('note', noteValuesSchema),
  entries: noteStore,
  blank: () => ({ body: '', emotions: [], circumstances: '', meal: null }),
  valuesOf: (note) => ({
    body: note.body,
    emotions: note.emotions,
    circumstances: note.circumstances ?? '',
    meal: linkedMealRef(note),
  }),
  instantOf: (_values, openedAt) => openedAt,
};

export type NoteSession = FormSession<Note, NoteValues>;

/** A note is dated when it was begun. */
export async function saveNote(
  diary: Diary,
  { entryId, openedAt, original }: Pick<NoteSession, 'entryId' | 'openedAt' | 'original'>,
  values: NoteValues,
): Promise<Note> {
  const { day, utcOffsetMin } = original ?? placeInZone(diary.clock.freshZone(), openedAt);
  const note: Note = {
    id: entryId,
    userId: diary.userId,
    day,
    utcOffsetMin,
    body: values.body,
    emotions: values.emotions,
    circumstances: values.circumstances.trim() || null,
    mealId: values.meal?.id ?? null,
    mealMonth: values.meal?.month ?? null,
    createdAt: original?.createdAt ?? toIso(openedAt),
    updatedAt: nextUpdatedAt(original, diary.clock.now()),
  };
  if (values.meal && values.meal.id !== original?.mealId) {
    const meal = await mealStore(diary).find(values.meal);
    if (meal) await recordLinks(diary, [{ meal, noteMonth: monthOf(day) }]);
  }
  await noteStore(diary).put(note, original ? refOf(original) : undefined);
  return note;
}
