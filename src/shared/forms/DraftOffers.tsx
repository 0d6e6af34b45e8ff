import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useDiary, useFormats, useToday, useZone } from '@/shared/diary/hooks';
import { useCell, useEntry } from '@/shared/storage/hooks';
import { wallClockIn } from '@/shared/time/zone';
import { Button } from '@/shared/ui/Button';
import { Confirm } from '@/shared/ui/Dialog';
import { Notice } from '@/shared/ui/Notice';
import { discardDraft, isSpent, type Draft, type Editable, type FormKind } from './drafts';

interface Props<E extends Editable, V> {
  kind: FormKind<E, V>;
  noun: string;
  onFinish(draftId: string): void;
}

function DraftOffer<E extends Editable, V>({
  kind,
  noun,
  onFinish,
  draft,
}: Props<E, V> & { draft: Draft<V> }): ReactElement | null {
  const diary = useDiary();
  const formats = useFormats();
  const today = useToday();
  const zone = useZone();
  const [asking, setAsking] = useState(false);
  const { entry, readiness } = useEntry(kind.entries(diary), draft.entry);
  const spent = readiness === 'ready' && isSpent(draft, entry);
  const drafts = kind.drafts(diary);

  useEffect(() => {
    if (spent) discardDraft(drafts, draft.id).catch(() => undefined);
  }, [spent, drafts, draft.id]);

  if (spent || readiness === 'loading') return null;
  const { day, time } = wallClockIn(zone, kind.instantOf(draft.values, draft.openedAt));
  const what = draft.basedOn ? `Unfinished edit of a ${noun}` : `Unfinished ${noun}`;
  return (
    <Notice
      icon="create-outline"
      message={`${what}: ${formats.relativeDay(day, today)}, ${formats.time(time)}`}
    >
      <Button variant="quiet" label="Discard" onPress={() => setAsking(true)} />
      <Button compact label="Finish" onPress={() => onFinish(draft.id)} />
      {asking && (
        <Confirm
          title={`Discard the unfinished ${noun}?`}
          confirm="Discard"
          onConfirm={() => discardDraft(drafts, draft.id)}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

/** Offers each form that was left unfinished, to finish or discard. */
export function DraftOffers<E extends Editable, V>(props: Props<E, V>): ReactElement {
  const { value } = useCell(props.kind.drafts(useDiary()));
  const [offered, setOffered] = useState<typeof value>();
  // The offers stand still while a form is open over this screen, since it has a draft too.
  if (useIsFocused() && offered !== value) setOffered(value);
  return (
    <>
      {offered?.map((draft) => (
        <DraftOffer key={draft.id} draft={draft} {...props} />
      ))}
    </>
  );
}
