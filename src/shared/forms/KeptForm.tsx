import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction } from '@/shared/ui/useAction';
import type { Editable, FormKind, FormSession } from './drafts';
import { SaveButton } from './SaveButton';
import { useKeptForm } from './useKeptForm';

interface Props<E extends Editable, V extends FieldValues, Valid> {
  noun: string;
  kind: FormKind<E, V>;
  session: FormSession<E, V>;
  form: UseFormReturn<V, unknown, Valid>;
  /** Resolves to true once the entry is written, which closes the form. */
  onSave(valid: Valid): Promise<boolean>;
  /** Closes the form without a question, once its entry is deleted. */
  done?: boolean;
}

/** The foot of an entry's form: Save, the draft, and the question before closing. */
export function KeptForm<E extends Editable, V extends FieldValues, Valid>({
  noun,
  kind,
  session,
  form,
  onSave,
  done = false,
}: Props<E, V, Valid>): ReactElement {
  const guard = useKeptForm(kind, session, form, noun);
  const leave = useEffectEvent(guard.leave);
  useEffect(() => (done ? leave() : undefined), [done]);

  // The form stays on screen while it slides away, and can be tapped again.
  const saved = useRef(false);
  const saving = useAction(() =>
    form.handleSubmit(async (valid) => {
      if (saved.current) return;
      saved.current = await onSave(valid);
      if (saved.current) guard.leave();
    })(),
  );
  return (
    <>
      <SaveButton saving={saving} />
      {guard.question}
    </>
  );
}
