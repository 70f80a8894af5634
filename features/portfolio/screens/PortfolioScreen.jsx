import ChartLine from 'lucide-react-native/icons/chart-line';

import { AddButton } from '../../../components/AddButton';
import { EmptyState } from '../../../components/EmptyState';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { HoldingList } from '../components/HoldingList';

export function PortfolioScreen() {
  const hasHoldings = useRecords((records) => records.holdings.length > 0);
  const openScreen = useOpenScreen();
  const addHolding = () => openScreen('HoldingForm');

  return (
    <SectionScreen actions={<AddButton label={t('portfolio.add')} onPress={addHolding} />}>
      {hasHoldings ? (
        <HoldingList />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={ChartLine}
            title={t('portfolio.empty.title')}
            message={t('portfolio.empty.message')}
            actionLabel={t('portfolio.empty.action')}
            onAction={addHolding}
          />
        </ScrollContent>
      )}
    </SectionScreen>
  );
}
