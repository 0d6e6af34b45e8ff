import { useEffect, useRef, useState, type ReactElement } from 'react';
import { DeliveryNotices } from '@/features/reminders/ui/DeliveryNotices';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';
import { explainFailure } from '@/shared/storage/storageError';
import { counted, listed } from '@/shared/text/words';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { MultiChoices } from '@/shared/ui/Choices';
import { Count, Counts } from '@/shared/ui/Figure';
import { Meter } from '@/shared/ui/Meter';
import { EmptyState, Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';
import { importDiary, type ImportResult } from '../application/importDiary';
import type { ExportedDiary } from '../domain/exportFormat';
import { usePickedExport } from './usePickExport';

const REDRAW_MS = 100;
const PREFERENCES = [{ value: true, label: 'Use its water and fasting settings' }];

const explain = (error: unknown): string =>
  `The import stopped before the end. ${explainFailure(error)} Nothing that was here is lost, and you can run it again.`;

function summaryOf({ meals, notes, drinks, reminders, remindersLeftOut }: ImportResult): string {
  const added = Object.entries({ meal: meals, note: notes, drink: drinks, reminder: reminders })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun));
  const leftOut =
    remindersLeftOut > 0
      ? ` Left out, over the limits: ${counted(remindersLeftOut, 'reminder')}.`
      : '';
  return `${added.length > 0 ? `Imported ${listed(added)}.` : 'Every entry in this file was already here.'}${leftOut}`;
}

function Contents({ file }: { file: ExportedDiary }): ReactElement {
  const formats = useFormats();
  const [days] = useState(() =>
    [...new Set([file.meals, file.notes, file.waterLogs].flat().map(({ day }) => day))].sort(),
  );
  const [first, last] = [days[0], days.at(-1)];
  return (
    <Card title="In this file">
      <Counts>
        <Count label="Meals" value={file.meals.length} />
        <Count label="Notes" value={file.notes.length} />
        <Count label="Drinks" value={file.waterLogs.length} />
      </Counts>
      <Text variant="small" tone="muted">
        {first && last
          ? `From ${formats.date(first, 'withYear')} to ${formats.date(last, 'withYear')}, with `
          : 'It has '}
        {counted(file.reminders?.length ?? 0, 'reminder')}. Nothing on this device is removed. Where
        an entry is in both, the later version stays.
      </Text>
      {!!file.unreadable?.length && (
        <Notice message="Part of the diary could not be read when this file was made. That part is not imported, so keep the file." />
      )}
    </Card>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const diary = useDiary();
  const [file] = useState(usePickedExport.getState().file);
  const [takePreferences, setTakePreferences] = useState(true);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<ImportResult | null>(null);
  const drawnAt = useRef(0);

  useEffect(() => usePickedExport.setState({ file: null }), []);

  // In a browser the store never yields by itself, and the bar would not move.
  async function onProgress(fraction: number): Promise<void> {
    if (performance.now() - drawnAt.current < REDRAW_MS) return;
    setProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    drawnAt.current = performance.now();
  }

  const importing = useAction(async () => {
    if (file) setResult(await importDiary(diary, file, { takePreferences, onProgress }));
  }, explain);

  const footer =
    result || !file ? (
      <Button label="Done" onPress={navigation.goBack} />
    ) : (
      <Button label="Import" busy={importing.busy} onPress={importing.run} />
    );
  return (
    <Screen back title="Import a diary" footer={footer}>
      {result && (
        <Notice kind="result" icon="checkmark-circle-outline" message={summaryOf(result)} />
      )}
      {/* A new phone has never been asked for the permission. */}
      {result && file?.reminders?.some(({ enabled }) => enabled) && <DeliveryNotices anyEnabled />}
      {!!importing.failure && <Notice kind="problem" message={importing.failure} />}
      {importing.busy && <Meter label="Importing" fraction={progress} />}
      {file ? (
        <Contents file={file} />
      ) : (
        <EmptyState icon="document-outline" message="Choose a file with Import data in Settings." />
      )}
      {file && !result && (
        <MultiChoices
          label="Preferences"
          options={PREFERENCES}
          values={takePreferences ? [true] : []}
          onChange={(values) => setTakePreferences(values.length > 0)}
        />
      )}
    </Screen>
  );
}
