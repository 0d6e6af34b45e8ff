import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Confirm } from './Dialog';
import { showToast } from './toast';

interface Props {
  noun: string;
  /** What else the user should know before confirming. */
  consequence?: string;
  remove(): Promise<unknown>;
  onDeleted(): void;
}

export function DeleteButton({ noun, consequence, remove, onDeleted }: Props): ReactElement {
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    await remove();
    setAsking(false);
    onDeleted();
    showToast({ message: `The ${noun} is deleted` });
  }

  return (
    <>
      <Button
        compact
        variant="danger"
        icon="trash-outline"
        label="Delete"
        className="grow"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`Delete this ${noun}?`}
          message={consequence}
          confirm={`Delete ${noun}`}
          onConfirm={confirm}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
