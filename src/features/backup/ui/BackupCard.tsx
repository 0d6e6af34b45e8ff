import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Text } from '@/shared/ui/Text';
import { ExportRow } from './ExportRow';
import { usePickExport } from './usePickExport';

export function BackupCard(): ReactElement {
  const picking = usePickExport();
  return (
    <Card flush title="Your data">
      <Text variant="caption" tone="muted" className="px-4 pb-1">
        Your diary is on this device only. Export it to keep a copy, or to move to a new phone.
      </Text>
      <ExportRow />
      <Row
        icon="download-outline"
        title="Import data"
        caption="Add the entries of an export"
        busy={picking.busy}
        onPress={picking.run}
      />
      {!!picking.failure && (
        <View className="px-4 pb-2.5 pt-1">
          <Notice kind="problem" message={picking.failure} />
        </View>
      )}
    </Card>
  );
}
