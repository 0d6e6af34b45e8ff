import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccount } from '@/features/account/application/hooks';
import { mealStore } from '@/features/meals/application/meals';
import { noteStore } from '@/features/notes/application/noteStore';
import { drinkStore } from '@/features/water/application/drinks';
import { useDiary, useToday } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { saveOrOfferRetry } from '@/shared/ui/toast';
import { usePickExport } from './usePickExport';

/** Shown after signing in, for as long as this device holds no diary. */
export function ImportOffer(): ReactElement | null {
  const diary = useDiary();
  const { finishGreeting } = useAccount();
  const focused = useIsFocused();
  const picking = usePickExport();
  // The one kind of entry that is made without leaving Today.
  const drinks = useEntries(drinkStore(diary), useToday()).entries.length;
  const [empty, setEmpty] = useState(false);

  useEffect(() => {
    if (!focused) return;
    Promise.all([mealStore, noteStore, drinkStore].map((store) => store(diary).months()))
      .then((months) => (months.flat().length > 0 ? finishGreeting() : setEmpty(true)))
      // Settings offers Import all the same.
      .catch(() => undefined);
  }, [diary, finishGreeting, focused, drinks]);

  if (!empty) return null;
  return (
    <Notice
      kind={picking.failure ? 'problem' : 'calm'}
      icon="download-outline"
      message={
        picking.failure ??
        'This device has no diary yet. If you exported one on another phone, you can bring it here.'
      }
    >
      <Button
        variant="quiet"
        label="Not now"
        onPress={() => void saveOrOfferRetry(finishGreeting)}
      />
      <Button compact label="Import data" busy={picking.busy} onPress={picking.run} />
    </Notice>
  );
}
