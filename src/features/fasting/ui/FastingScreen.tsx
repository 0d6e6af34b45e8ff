import type { ReactElement } from 'react';
import { setFasting, usePreferences } from '@/features/preferences/application/preferences';
import { useDiary } from '@/shared/diary/hooks';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { saveOrOfferRetry } from '@/shared/ui/toast';
import { FastingFields } from './FastingFields';

export function FastingScreen(): ReactElement {
  const diary = useDiary();
  return (
    <Screen back title="Fasting" subtitle="A change leaves past meals as they are">
      <StorageNotice />
      <Card>
        <FastingFields
          value={usePreferences()}
          onChange={(change) => void saveOrOfferRetry(() => setFasting(diary, change))}
        />
      </Card>
    </Screen>
  );
}
