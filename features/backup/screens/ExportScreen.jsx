import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { CountTable } from '../components/CountTable';
import { useExportCommands } from '../hooks/useExportCommands';
import { useLastExportText } from '../hooks/useLastExportText';

export function ExportScreen() {
  const records = useRecords((allRecords) => allRecords);
  const lastExportText = useLastExportText();
  const { canCopy, shareExport, copyExport } = useExportCommands();
  return (
    <DetailScreen title={t('backup.export.title')}>
      <ScrollContent className="gap-3 pt-1">
        <Card hasPadding={false} className="py-1.5">
          <ListRow
            leading={<IconTile icon={Smartphone} tone="teal" />}
            title={lastExportText}
            subtitle={t('backup.export.message')}
          />
        </Card>
        <Card className="pb-2">
          <CountTable columns={[{ label: t('backup.counts.included'), records }]} />
        </Card>
        <Text variant="caption" tone="secondary" className="px-1">
          {t('backup.export.note')}
        </Text>
        <View className="grow justify-end gap-3">
          <Button icon={Share} label={t('backup.export.share.action')} onPress={shareExport} />
          {canCopy ? (
            <Button
              variant="tinted"
              icon={Copy}
              label={t('backup.export.copy.action')}
              onPress={copyExport}
            />
          ) : (
            <Text variant="caption" tone="secondary" className="text-center">
              {t('backup.export.tooLargeToCopy')}
            </Text>
          )}
        </View>
      </ScrollContent>
    </DetailScreen>
  );
}
