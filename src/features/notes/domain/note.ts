import * as z from 'zod/mini';
import { entryFields, idSchema, instantSchema, orNull, textUpTo } from '@/shared/entries/fields';
import type { EntryRef } from '@/shared/entries/ref';
import { monthSchema } from '@/shared/time/day';

export const BODY_MAX = 5000;
export const CIRCUMSTANCES_MAX = 500;

export const EMOTIONS = [
  'anxiety',
  'exhaustion',
  'loneliness',
  'boredom',
  'sadness',
  'joy',
  'other',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const emotionName = (emotion: Emotion): string =>
  emotion.charAt(0).toUpperCase() + emotion.slice(1);

const body = textUpTo(BODY_MAX, 'A note holds up to 5,000 characters.').check(
  z.regex(/\S/, 'Write a few words first.'),
);
const circumstances = textUpTo(CIRCUMSTANCES_MAX, 'Circumstances hold up to 500 characters.');
const emotions = z.array(z.enum(EMOTIONS));

export const noteSchema = z.object({
  ...entryFields,
  body,
  emotions,
  circumstances: orNull(circumstances),
  mealId: orNull(idSchema),
  /** Where the linked meal was when the link was made. It is stored, and not exported. */
  mealMonth: orNull(monthSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Note = z.infer<typeof noteSchema>;

export const linkedMealRef = ({ mealId, mealMonth }: Note): EntryRef | null =>
  mealId && mealMonth ? { id: mealId, month: mealMonth } : null;

/** By when they were written, so that editing does not reorder them. */
export const newestNoteFirst = (a: Note, b: Note): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** The form at any moment, valid or not. */
export const noteValuesSchema = z.object({
  body: z.string(),
  emotions,
  circumstances: z.string(),
  meal: z.nullable(z.object({ id: idSchema, month: monthSchema })),
});

export const noteFormSchema = z.extend(noteValuesSchema, { body, circumstances });

export type NoteValues = z.infer<typeof noteValuesSchema>;

export function countEmotions(notes: readonly Note[]): Record<Emotion, number> {
  const counts = EMOTIONS.map((emotion) => [
    emotion,
    notes.filter((note) => note.emotions.includes(emotion)).length,
  ]);
  return Object.fromEntries(counts);
}
