import { View } from 'react-native';

import { useAppStore } from '../../context/AppContext';
import { useStoreStatus } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { Banner } from '../Banner';

export function SaveFailureBanner() {
  const { requestSave } = useAppStore();
  const hasSaveFailed = useStoreStatus((status) => status.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        title={t('common.saveFailure.title')}
        message={t('common.saveFailure.message')}
        actionLabel={t('common.tryAgain')}
        onAction={requestSave}
      />
    </View>
  );
}
