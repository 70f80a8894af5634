import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { use, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { SheetHost } from '../components/overlays/SheetHost';
import { BackButton } from '../components/screen/BackButton';
import { Background } from '../components/screen/Background';
import { ScreenHeader } from '../components/screen/ScreenHeader';
import { StandaloneScreen } from '../components/screen/StandaloneScreen';
import { Text } from '../components/Text';
import { AppContext } from '../context/AppContext';
import { DeleteAllPanel } from '../features/backup/components/DeleteAllPanel';
import { ImportPanel } from '../features/backup/components/ImportPanel';
import { RecoveryOptions } from '../features/backup/components/RecoveryOptions';
import { RestorePanel } from '../features/backup/components/RestorePanel';
import { openRecords } from '../features/backup/openRecords';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useStoreStatus } from '../hooks/useRecords';
import { t } from '../i18n';

// A panel that succeeds makes the store ready, which replaces this screen with the navigators.
const PANELS = { restore: RestorePanel, import: ImportPanel, deleteAll: DeleteAllPanel };

function RecoveryOverview({ onOpenPanel }) {
  const appContext = use(AppContext);
  const reason = useStoreStatus((status) => status.recoveryReason);
  const [hasRetried, setHasRetried] = useState(false);

  async function handleRetry() {
    await openRecords(appContext);
    setHasRetried(true);
  }

  return (
    <StandaloneScreen>
      <EmptyState
        icon={LifeBuoy}
        title={t('recovery.title')}
        message={t(`recovery.reasons.${reason}`)}
        actionLabel={t('common.tryAgain')}
        actionIcon={RotateCw}
        onAction={handleRetry}
      >
        {hasRetried && (
          <Text role="alert" variant="caption" tone="warning" className="text-center">
            {t('recovery.retryFailed')}
          </Text>
        )}
      </EmptyState>
      <RecoveryOptions hasRawData={reason !== 'missing'} onOpenPanel={onOpenPanel} />
    </StandaloneScreen>
  );
}

function RecoveryPanel({ panelName, onClose }) {
  const Panel = PANELS[panelName];
  useHardwareBack(onClose);

  return (
    <View className="flex-1">
      <Background />
      <ScreenHeader
        leading={<BackButton onPress={onClose} />}
        title={t(`backup.${panelName}.title`)}
      />
      <Panel />
    </View>
  );
}

/** Shown instead of the navigators while the stored records cannot be read. */
export function RecoveryScreen() {
  const [panelName, setPanelName] = useState(null);
  return (
    <SheetHost key={panelName}>
      {panelName ? (
        <RecoveryPanel panelName={panelName} onClose={() => setPanelName(null)} />
      ) : (
        <RecoveryOverview onOpenPanel={setPanelName} />
      )}
    </SheetHost>
  );
}
