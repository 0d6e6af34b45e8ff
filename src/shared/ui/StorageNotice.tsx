import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import type { OpenCell, Problem } from '@/shared/storage/namespace';
import { listed } from '@/shared/text/words';
import { Button } from './Button';
import { Notice } from './Notice';

const WORDING: Record<Problem, (what: string) => string> = {
  unreadable: (what) => `Could not read your ${what}. Nothing has been changed or removed.`,
  damaged: (what) =>
    `Could not read all of your ${what}. A copy of the stored text is kept and goes into your export. You can go on logging.`,
};

/** Names whatever part of the diary could not be read. Shows nothing while all is well. */
export function StorageNotice(): ReactElement | null {
  const formats = useFormats();
  const troubled = useStore(
    useDiary().store.open,
    useShallow((open) => Object.values(open).filter(({ problem }) => problem)),
  );
  if (troubled.length === 0) return null;

  const nameOf = ({ holds, month }: OpenCell): string =>
    month ? `${holds} for ${formats.month(month)}` : holds;
  const message = Object.entries(WORDING)
    .flatMap(([kind, word]) => {
      const names = troubled.filter(({ problem }) => problem === kind).map(nameOf);
      return names.length > 0 ? word(listed(names)) : [];
    })
    .join(' ');
  return (
    <Notice kind="problem" message={message}>
      <Button
        compact
        label="Retry"
        variant="secondary"
        onPress={() => troubled.forEach((cell) => void cell.reload())}
      />
    </Notice>
  );
}
