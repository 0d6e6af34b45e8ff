import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiary } from '@/shared/diary/hooks';
import { refOf } from '@/shared/entries/ref';
import { placeInZone } from '@/shared/time/zone';
import { useLeaveGuard, type LeaveGuard } from '@/shared/ui/useLeaveGuard';
import {
  discardDraft,
  keepDraft,
  type Draft,
  type Editable,
  type FormKind,
  type FormSession,
} from './drafts';

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** Keeps every change as a draft, and asks before a changed form is closed. */
export function useKeptForm<E extends Editable, V extends FieldValues, Answers>(
  kind: FormKind<E, V>,
  session: FormSession<E, V>,
  form: UseFormReturn<V, unknown, Answers>,
  noun: string,
): LeaveGuard {
  const diary = useDiary();
  const drafts = kind.drafts(diary);
  const finished = useRef(false);
  const [changed, setChanged] = useState(() => differs(session.values, session.pristine));

  useEffect(() => {
    const { draftId, entryId, openedAt, original, pristine } = session;
    let waiting = false;
    // Built when its turn comes, so that a burst of typing is one write.
    const latest = (): Draft<V> => {
      waiting = false;
      const values = form.getValues();
      const { day } = original ?? placeInZone(diary.clock.zone(), kind.instantOf(values, openedAt));
      const basedOn = original?.updatedAt ?? null;
      return { id: draftId, openedAt, entry: refOf({ id: entryId, day }), basedOn, values };
    };
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const isChanged = differs(values, pristine);
        setChanged(isChanged);
        if (finished.current || (isChanged && waiting)) return;
        waiting = isChanged;
        // The form still holds the answers, and Save reports a failing store.
        (isChanged ? keepDraft(drafts, latest) : discardDraft(drafts, draftId)).catch(() => {
          waiting = false;
        });
      },
    });
  }, [diary, drafts, form, kind, session]);

  // A draft that stays behind is recognised as spent, or can be discarded again.
  const dropDraft = (): Promise<unknown> => {
    finished.current = true;
    return discardDraft(drafts, session.draftId).catch(() => undefined);
  };
  const guard = useLeaveGuard(
    changed,
    session.original ? 'these changes' : `this ${noun}`,
    dropDraft,
  );

  return {
    question: guard.question,
    leave: (onClosing) =>
      guard.leave(() => {
        void dropDraft();
        onClosing?.();
      }),
  };
}
