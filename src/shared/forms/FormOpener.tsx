import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useDiary } from '@/shared/diary/hooks';
import type { FormParams } from '@/shared/navigation/routes';
import { Loading, Notice } from '@/shared/ui/Notice';
import { Sheet, SheetBar } from '@/shared/ui/Sheet';
import { beginForm, resumeForm, type Editable, type FormKind, type FormSession } from './drafts';

interface Props<E extends Editable, V> {
  title: string;
  kind: FormKind<E, V>;
  params: FormParams | undefined;
  children(session: FormSession<E, V>): ReactElement;
}

/** Shows a form once it has what it opens on. Later changes to `params` leave an open form alone. */
export function FormOpener<E extends Editable, V>(props: Props<E, V>): ReactElement {
  const { title, kind, children } = props;
  const diary = useDiary();
  const navigation = useNavigation();
  const [from] = useState(() => {
    const { draftId, id, month } = props.params ?? {};
    return draftId ? { draftId } : id && month ? { id, month } : null;
  });
  const [session, setSession] = useState(() => (from ? null : beginForm(diary, kind)));
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (!from) return;
    resumeForm(diary, kind, from).then(
      (found) => (found ? setSession(found) : setProblem('This entry is no longer in the diary.')),
      () => setProblem('This entry could not be read. Close this and try again.'),
    );
  }, [diary, kind, from]);

  if (session) return children(session);
  return (
    <Sheet top={<SheetBar title={title} onClose={navigation.goBack} />}>
      {problem ? <Notice kind="problem" message={problem} /> : <Loading />}
    </Sheet>
  );
}
