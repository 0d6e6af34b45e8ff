import type { ReactElement } from 'react';
import { Button } from '@/shared/ui/Button';
import { FooterProblem } from '@/shared/ui/Notice';
import type { Action } from '@/shared/ui/useAction';

/** A form's Save, with the reason and Retry when the write has failed. */
export function SaveButton({ saving }: { saving: Action<[]> }): ReactElement {
  return (
    <>
      {!!saving.failure && (
        <FooterProblem message={`Not saved. ${saving.failure} Your answers are still here.`} />
      )}
      <Button label={saving.failure ? 'Retry' : 'Save'} busy={saving.busy} onPress={saving.run} />
    </>
  );
}
