import * as z from 'zod/mini';
import type { Diary } from '@/shared/diary/diary';
import { defineCell, type Cell } from '@/shared/storage/cell';
import { idSchema } from '@/shared/entries/fields';
import type { Dated, EntryRef } from '@/shared/entries/ref';
import type { MonthStore } from '@/shared/storage/monthStore';
import { monthSchema } from '@/shared/time/day';
import { toIso } from '@/shared/time/units';

export type Editable = Dated & { updatedAt: string };

export interface Draft<V> {
  id: string;
  openedAt: number;
  /** The entry that it edits, or will become. */
  entry: EntryRef;
  /** That entry's `updatedAt` when the form opened; null for a new one. */
  basedOn: string | null;
  values: V;
}

/** One opening of a form, which a draft can carry across launches. */
export interface FormSession<E, V> {
  draftId: string;
  entryId: string;
  openedAt: number;
  /** The entry under edit. */
  original: E | null;
  /** What the form holds before any change. */
  pristine: V;
  /** What it opens with. */
  values: V;
}

export interface FormKind<E extends Editable, V> {
  drafts(diary: Diary): Cell<Draft<V>[]>;
  entries(diary: Diary): MonthStore<E>;
  blank(openedAt: number): V;
  valuesOf(entry: E): V;
  /** The instant that a new entry with these values is filed under. */
  instantOf(values: V, openedAt: number): number;
}

export function defineDrafts<V>(
  noun: string,
  valuesSchema: z.ZodMiniType<V>,
): (diary: Diary) => Cell<Draft<V>[]> {
  const draftSchema = z.object({
    id: idSchema,
    openedAt: z.number(),
    entry: z.object({ id: idSchema, month: monthSchema }),
    basedOn: z.nullable(z.string()),
    values: valuesSchema,
  });
  return defineCell({
    name: `drafts/${noun}`,
    holds: `unfinished ${noun}`,
    schema: z.array(draftSchema) as z.ZodMiniType<Draft<V>[]>,
    initial: [],
  });
}

/** A draft is spent once its entry was saved, changed elsewhere or deleted. */
export const isSpent = (draft: Draft<unknown>, entry: Editable | null): boolean =>
  (entry?.updatedAt ?? null) !== draft.basedOn;

export const discardDraft = <V>(drafts: Cell<Draft<V>[]>, id: string): Promise<unknown> =>
  drafts.update((all) =>
    all.some((draft) => draft.id === id) ? all.filter((draft) => draft.id !== id) : all,
  );

export const keepDraft = <V>(drafts: Cell<Draft<V>[]>, latest: () => Draft<V>): Promise<unknown> =>
  drafts.update((all) => {
    const draft = latest();
    return [...all.filter(({ id }) => id !== draft.id), draft];
  });

export function beginForm<E extends Editable, V>(
  diary: Diary,
  kind: FormKind<E, V>,
  original: E | null = null,
): FormSession<E, V> {
  const openedAt = diary.clock.now();
  const pristine = original ? kind.valuesOf(original) : kind.blank(openedAt);
  const draftId = diary.newId();
  return {
    draftId,
    entryId: original?.id ?? draftId,
    openedAt,
    original,
    pristine,
    values: pristine,
  };
}

/** Opens on a draft or a stored entry. Null if that is gone. */
export async function resumeForm<E extends Editable, V>(
  diary: Diary,
  kind: FormKind<E, V>,
  from: { draftId: string } | EntryRef,
): Promise<FormSession<E, V> | null> {
  if (!('draftId' in from)) {
    const original = await kind.entries(diary).find(from);
    if (!original) return null;
    // Saving the stored version anew would make an unfinished edit of it look spent.
    const drafts = await kind
      .drafts(diary)
      .load()
      .catch(() => []);
    const unfinished = drafts.findLast(
      (draft) => draft.entry.id === original.id && !isSpent(draft, original),
    );
    return unfinished
      ? resumeForm(diary, kind, { draftId: unfinished.id })
      : beginForm(diary, kind, original);
  }
  const draft = (await kind.drafts(diary).load()).find(({ id }) => id === from.draftId);
  if (!draft) return null;
  const found = kind.entries(diary).find(draft.entry);
  // Only an edit needs what is stored, so a damaged month does not hold up a new entry.
  const original = await (draft.basedOn ? found : found.catch(() => null));
  if (isSpent(draft, original)) return null;
  return {
    draftId: draft.id,
    entryId: draft.entry.id,
    openedAt: draft.openedAt,
    original,
    pristine: original ? kind.valuesOf(original) : kind.blank(draft.openedAt),
    values: draft.values,
  };
}

/** Later than the version it replaces even on a clock set back, since an import keeps the later. */
export const nextUpdatedAt = (original: Editable | null, now: number): string =>
  toIso(Math.max(now, original ? Date.parse(original.updatedAt) + 1 : now));
