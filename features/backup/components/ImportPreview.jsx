import FileCheck from 'lucide-react-native/icons/file-check';
import { View } from 'react-native';

import { CountTable } from './CountTable';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useRecords, useStoreStatus } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { convertDateToDay } from '../../../utils/days';

/** Compares the current records with a parsed import. `sourceKind` selects the wording. */
export function ImportPreview({ sourceKind, sourceName, parsedImport, onConfirm }) {
  const { collections, exportedAt } = parsedImport;
  const currentRecords = useRecords((records) => records);
  const isReadable = useStoreStatus(({ phase }) => phase === 'ready');
  const currentColumn = { label: t('backup.counts.onPhone'), records: currentRecords };
  const newColumn = { label: t(`backup.preview.${sourceKind}.column`), records: collections };
  const exportedDay = exportedAt && formatDay(convertDateToDay(exportedAt), 'long');
  return (
    <View className="gap-4 pt-1">
      <ListRow
        className="rounded-input bg-fill"
        leading={<IconTile icon={FileCheck} tone="teal" />}
        title={sourceName}
        subtitle={exportedDay && t(`backup.preview.${sourceKind}.date`, { day: exportedDay })}
      />
      <CountTable columns={isReadable ? [currentColumn, newColumn] : [newColumn]} />
      <Text variant="caption" tone="secondary">
        {t(isReadable ? 'backup.preview.note' : 'backup.preview.recoveryNote')}
      </Text>
      <Button
        testID="import-confirm-button"
        label={t(`backup.preview.${sourceKind}.confirm`)}
        onPress={onConfirm}
      />
    </View>
  );
}
