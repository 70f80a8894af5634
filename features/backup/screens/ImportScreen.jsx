import { DetailScreen } from '../../../components/screen/DetailScreen';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { ImportPanel } from '../components/ImportPanel';

export function ImportScreen() {
  const openScreen = useOpenScreen();
  return (
    <DetailScreen title={t('backup.import.title')}>
      <ImportPanel onFinish={() => openScreen('Dashboard')} />
    </DetailScreen>
  );
}
