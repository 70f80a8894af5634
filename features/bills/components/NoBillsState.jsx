import Receipt from 'lucide-react-native/icons/receipt';

import { EmptyState } from '../../../components/EmptyState';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function NoBillsState() {
  const openScreen = useOpenScreen();
  return (
    <EmptyState
      icon={Receipt}
      title={t('bills.empty.title')}
      message={t('bills.empty.message')}
      actionLabel={t('bills.empty.action')}
      onAction={() => openScreen('BillForm')}
    />
  );
}
