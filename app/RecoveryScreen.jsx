import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { EmptyState } from '../components/EmptyState';
import { StandaloneScreen } from '../components/screen/StandaloneScreen';
import { useAppStore } from '../context/AppContext';
import { useStoreStatus } from '../hooks/useRecords';
import { t } from '../i18n';

export function RecoveryScreen() {
  const { loadRecords } = useAppStore();
  const reason = useStoreStatus((status) => status.recoveryReason);
  return (
    <StandaloneScreen>
      <EmptyState
        icon={LifeBuoy}
        title={t('recovery.title')}
        message={t(`recovery.reasons.${reason}`)}
        actionLabel={t('common.tryAgain')}
        actionIcon={RotateCw}
        onAction={loadRecords}
      />
    </StandaloneScreen>
  );
}
