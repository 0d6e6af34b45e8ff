import * as z from 'zod/mini';
import { fitsLength } from '@/shared/text/characters';
import { daySchema } from '@/shared/time/day';

export const idSchema = z.string().check(z.minLength(1), z.maxLength(64));

/** As `toISOString` writes it, so that instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const intBetween = (min: number, max: number): z.ZodMiniInt =>
  z.int().check(z.gte(min), z.lte(max));

export const textUpTo = (max: number, error?: string): z.ZodMiniString<string> =>
  z.string().check(z.refine((text) => fitsLength(text, max), error));

/** Absent reads as null. */
export const orNull = <T extends z.ZodMiniType>(
  schema: T,
): z.ZodMiniDefault<z.ZodMiniNullable<T>> => z._default(z.nullable(schema), null);

const MAX_OFFSET_MIN = 18 * 60;

/** What every meal, drink and note has. */
export const entryFields = {
  id: idSchema,
  userId: z.string(),
  day: daySchema,
  utcOffsetMin: intBetween(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
};
