import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';

import { SettingRow } from '../../../components/SettingRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { useLastExportText } from '../hooks/useLastExportText';

function DataRow({ routeName, ...rowProps }) {
  const openScreen = useOpenScreen();
  return <SettingRow tone="teal" onPress={() => openScreen(routeName)} {...rowProps} />;
}

export function ExportRow() {
  const subtitle = useLastExportText();
  return (
    <DataRow routeName="Export" icon={Share} title={t('backup.export.title')} subtitle={subtitle} />
  );
}

export function ImportRow() {
  return <DataRow routeName="Import" icon={Download} title={t('backup.import.title')} />;
}

export function RestorePointsRow() {
  return <DataRow routeName="RestorePoints" icon={History} title={t('backup.restore.title')} />;
}

export function DeleteAllRow() {
  return (
    <DataRow
      routeName="DeleteAll"
      icon={Trash}
      tone="negative"
      title={t('backup.deleteAll.title')}
      titleTone="negative"
    />
  );
}
