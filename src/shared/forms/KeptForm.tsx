import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';
import { useAction } from '@/shared/ui/useAction';
import type { Editable, FormKind, FormSession } from './drafts';
import { SaveButton } from './SaveButton';
import { useKeptForm } from './useKeptForm';

interface Props<E extends Editable, V extends FieldValues, Valid> {
  noun: string;
  kind: FormKind<E, V>;
  session: FormSession<E, V>;
  form: UseFormReturn<V, unknown, Valid>;
  /** The one that the form's resolver checks. */
  schema: z.ZodMiniType<Valid, V>;
  /** Resolves to the entry once it is written, which closes the form, or to null if it is refused. */
  onSave(valid: Valid): Promise<E | null>;
  /** Called as the form closes, to say so on the screen beneath. */
  onSaved(entry: E): void;
  /** Closes the form without a question, once its entry is deleted. */
  done?: boolean;
}

/** The foot of an entry's form: Save, the draft, and the question before closing. */
export function KeptForm<E extends Editable, V extends FieldValues, Valid>({
  noun,
  kind,
  session,
  form,
  schema,
  onSave,
  onSaved,
  done = false,
}: Props<E, V, Valid>): ReactElement {
  const guard = useKeptForm(kind, session, form, noun);
  const leave = useEffectEvent(guard.leave);
  useEffect(() => (done ? leave() : undefined), [done]);

  // The form stays on screen while it slides away, and can be tapped again.
  const saved = useRef(false);
  const saving = useAction(async () => {
    if (saved.current) return;
    const checked = schema.safeParse(form.getValues());
    // Submitting redraws every field, which only a refusal needs, to show and focus its errors.
    if (!checked.success) return form.handleSubmit(() => undefined)();
    const entry = await onSave(checked.data);
    if (!entry) return;
    saved.current = true;
    guard.leave(() => onSaved(entry));
  });
  return (
    <>
      <SaveButton saving={saving} />
      {guard.question}
    </>
  );
}
