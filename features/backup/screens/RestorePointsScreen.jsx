import { DetailScreen } from '../../../components/screen/DetailScreen';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { RestorePanel } from '../components/RestorePanel';

export function RestorePointsScreen() {
  const openScreen = useOpenScreen();
  return (
    <DetailScreen title={t('backup.restore.title')}>
      <RestorePanel onFinish={() => openScreen('Dashboard')} />
    </DetailScreen>
  );
}
