import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSignedIn } from '@/features/account/application/hooks';
import { useSubscription } from '@/features/subscription/application/hooks';
import { useDiary, useFormats, useToday, useZone } from '@/shared/diary/hooks';
import { useCell } from '@/shared/storage/hooks';
import { toIso } from '@/shared/time/units';
import { wallClockIn } from '@/shared/time/zone';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { useAction } from '@/shared/ui/useAction';
import { exportDiary, lastExportCell } from '../application/exportDiary';
import { useFiles } from '../application/files';

const FAILED = 'The export could not be made. Check that the device has free space, and try again.';
const INCOMPLETE =
  'Part of your diary could not be read. The file holds everything else, and lists that part under “unreadable”.';

export function ExportRow(): ReactElement {
  const diary = useDiary();
  const session = useSignedIn();
  const subscription = useSubscription();
  const files = useFiles();
  const formats = useFormats();
  const today = useToday();
  const zone = useZone();
  const lastExport = lastExportCell(diary);
  const exportedAt = useCell(lastExport).value;
  const [incomplete, setIncomplete] = useState(false);

  const exporting = useAction(
    async () => {
      const trialStartedAt = subscription.ledger().trial?.startedAt ?? session.trialStartedAt;
      const file = await exportDiary(diary, { ...session, trialStartedAt });
      setIncomplete(file.unreadable > 0);
      await files.share(file.name, file.text);
      // A full store is when an export matters most, and this date least.
      await lastExport.update(() => toIso(diary.clock.now())).catch(() => undefined);
    },
    () => FAILED,
  );

  const last = exportedAt ? wallClockIn(zone, Date.parse(exportedAt)) : null;
  const problem = exporting.failure ?? (incomplete ? INCOMPLETE : null);
  return (
    <>
      <Row
        icon="share-outline"
        title="Export data"
        caption={
          last
            ? `Last exported: ${formats.relativeDay(last.day, today)}, ${formats.time(last.time)}`
            : 'Not exported yet'
        }
        busy={exporting.busy}
        onPress={exporting.run}
      />
      {problem !== null && (
        <View className="px-4 py-1">
          <Notice kind="problem" message={problem} />
        </View>
      )}
    </>
  );
}
