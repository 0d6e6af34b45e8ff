import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportDiary } from '@/features/backup/application/exportDiary';
import { mealStore } from '@/features/meals/application/meals';
import { pointersFor } from '@/features/notes/application/mealLinks';
import { noteStore } from '@/features/notes/application/noteStore';
import { linkedMealRef } from '@/features/notes/domain/note';
import { allEntries } from './entries';

export const fixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

const OWNER = {
  email: 'diarist@example.com',
  createdAt: '2026-03-01T00:00:00.000Z',
  trialStartedAt: '2026-03-01T00:05:00.000Z',
};

export const exportOf = (diary) => exportDiary(diary, OWNER);

export const byId = (entries) => [...entries].sort((a, b) => (a.id < b.id ? -1 : 1));

/** What a parsed export says about the diary, whoever owns it and in whatever order. */
export function diaryIn({ user, meals, notes, waterLogs, waterGoals, reminders, unreadable }) {
  const { waterGoalMl, units, fastingEnabled, fastHours, windowStart } = user;
  const plain = (entries) => byId(entries).map((entry) => ({ ...entry, userId: undefined }));
  return {
    settings: { waterGoalMl, units, fastingEnabled, fastHours, windowStart },
    meals: plain(meals),
    notes: plain(notes),
    waterLogs: plain(waterLogs),
    waterGoals,
    reminders,
    unreadable,
  };
}

export const contentOf = async (diary) => diaryIn(JSON.parse((await exportOf(diary)).text));

/** Each note that finds its meal, and whether that meal finds the note too, as the screens look. */
export async function linksOf(diary) {
  const links = [];
  for (const note of byId(await allEntries(noteStore(diary)))) {
    const ref = linkedMealRef(note);
    const meal = ref && (await mealStore(diary).find(ref));
    if (!meal) continue;
    const mutual = (await pointersFor(diary, meal).load()).some(
      ({ mealId, noteMonth }) => mealId === meal.id && note.day.startsWith(noteMonth),
    );
    links.push({ note: note.id, meal: meal.id, mutual });
  }
  return links;
}
