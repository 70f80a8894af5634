import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAppStore } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { dismissExportPrompt, isExportPromptDue } from '../exportStatus';

export function ExportPromptCard() {
  const today = useToday();
  const openScreen = useOpenScreen();
  const { dispatchAutomatic } = useAppStore();
  const isDue = useRecords(({ exportStatus }) => isExportPromptDue(exportStatus, today));
  if (!isDue) return null;

  return (
    <Card hasPadding={false} className="mt-3 pb-3 pt-1.5">
      <ListRow
        leading={<IconTile icon={Share} tone="teal" />}
        title={t('backup.prompt.title')}
        subtitle={t('backup.prompt.message')}
      />
      <View className="flex-row flex-wrap justify-end gap-2 px-4">
        <Button
          variant="plain"
          isCompact
          label={t('backup.prompt.dismiss')}
          onPress={() => dispatchAutomatic(dismissExportPrompt, today)}
        />
        <Button
          variant="tinted"
          isCompact
          label={t('backup.prompt.action')}
          onPress={() => openScreen('Export')}
        />
      </View>
    </Card>
  );
}
