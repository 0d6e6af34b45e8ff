import * as z from 'zod/mini';
import { mealSchema } from '@/features/meals/domain/meal';
import { noteSchema } from '@/features/notes/domain/note';
import { fastingSchema, waterGoalSchema } from '@/features/preferences/domain/preferences';
import { reminderSchema } from '@/features/reminders/domain/reminder';
import { drinkSchema } from '@/features/water/domain/water';
import { instantSchema } from '@/shared/entries/fields';
import { toIso } from '@/shared/time/units';

export const EXPORT_FORMAT = 'food-hunger-diary';
export const EXPORT_VERSION = 1;

/** Any ISO instant with a zone, rewritten the way the store keeps it. */
const instant = z.pipe(
  z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((text) => toIso(Date.parse(text))),
  ),
  instantSchema,
);

/** Blank reads as null, as it does in the forms. */
const unlessBlank = (text: z.ZodMiniType<string | null>): z.ZodMiniType<string | null> =>
  z.pipe(
    text,
    z.transform((value) => (value?.trim() ? value : null)),
  );

const times = { createdAt: instant, updatedAt: instant };

/** What an import takes from an export. The account, and labels that it recomputes, are left out. */
export const exportSchema = z.object({
  version: z.literal(EXPORT_VERSION),
  user: z.extend(fastingSchema, {
    waterGoalMl: waterGoalSchema.shape.goalMl,
    units: waterGoalSchema.shape.units,
  }),
  meals: z.array(
    z.extend(
      z.omit(mealSchema, { userId: true, isMindful: true, isOvereating: true, isNoHunger: true }),
      {
        eatenAt: instant,
        whatText: unlessBlank(mealSchema.shape.whatText),
        ...times,
      },
    ),
  ),
  notes: z.array(
    z.extend(z.omit(noteSchema, { userId: true, mealMonth: true }), {
      circumstances: unlessBlank(noteSchema.shape.circumstances),
      ...times,
    }),
  ),
  waterLogs: z.array(z.extend(z.omit(drinkSchema, { userId: true }), { loggedAt: instant })),
  waterGoals: z.nullish(z.array(waterGoalSchema)),
  reminders: z.nullish(z.array(z.omit(reminderSchema, { osNotificationIds: true }))),
  unreadable: z.nullish(z.array(z.unknown())),
});

export type ExportedDiary = z.infer<typeof exportSchema>;
