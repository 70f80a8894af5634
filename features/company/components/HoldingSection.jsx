import ChartLine from 'lucide-react-native/icons/chart-line';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { HoldingRow } from '../../portfolio/components/HoldingRow';
import { useHoldingCommands } from '../../portfolio/hooks/useHoldingCommands';

export function HoldingSection({ symbol, holding }) {
  const openScreen = useOpenScreen();
  const { openHoldingMenu, removeHolding } = useHoldingCommands();
  return (
    <>
      <SectionHeader title={t('company.holding.title')} />
      <Card hasPadding={false}>
        {holding ? (
          <HoldingRow holding={holding} onPress={openHoldingMenu} onDelete={removeHolding} />
        ) : (
          <SettingRow
            icon={ChartLine}
            tone="teal"
            title={t('company.holding.add')}
            subtitle={t('company.holding.addMessage')}
            onPress={() => openScreen('HoldingForm', { symbol })}
          />
        )}
      </Card>
    </>
  );
}
