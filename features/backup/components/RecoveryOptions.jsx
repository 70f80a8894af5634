import Download from 'lucide-react-native/icons/download';
import FileCode from 'lucide-react-native/icons/file-code';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash-2';

import { RowCard } from '../../../components/RowCard';
import { SettingRow } from '../../../components/SettingRow';
import { useServices } from '../../../context/AppContext';
import { t } from '../../../i18n';
import { readRawValues } from '../../../store/readStorage';
import { createRawExportFileName, serializeRawExport } from '../exportFormat';
import { useShareFile } from '../hooks/useShareFile';

/** `onOpenPanel` receives `restore`, `import` or `deleteAll`. */
export function RecoveryOptions({ hasRawData, onOpenPanel }) {
  const { storage, clock } = useServices();
  const shareFile = useShareFile();

  function shareRawData() {
    const now = clock.getNow();
    shareFile(createRawExportFileName(now), async () =>
      serializeRawExport(await readRawValues(storage), now),
    );
  }

  return (
    <RowCard>
      <SettingRow
        icon={History}
        tone="teal"
        title={t('backup.restore.title')}
        subtitle={t('recovery.restoreHint')}
        onPress={() => onOpenPanel('restore')}
      />
      <SettingRow
        icon={Download}
        tone="teal"
        title={t('backup.import.title')}
        subtitle={t('recovery.importHint')}
        onPress={() => onOpenPanel('import')}
      />
      {hasRawData && (
        <SettingRow
          icon={FileCode}
          tone="slate"
          title={t('recovery.exportRaw')}
          subtitle={t('recovery.exportRawHint')}
          onPress={shareRawData}
        />
      )}
      <SettingRow
        icon={Trash}
        tone="negative"
        title={t('backup.deleteAll.title')}
        titleTone="negative"
        onPress={() => onOpenPanel('deleteAll')}
      />
    </RowCard>
  );
}
