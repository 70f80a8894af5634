import { View } from 'react-native';

import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { InvestorTile } from '../../markets/components/InvestorTile';
import { SourceLine } from '../../markets/components/SourceNotes';
import { WeightRow } from '../../markets/components/WeightRow';

/** `investors` come from listInvestorsHolding. Shows nothing when there are none. */
export function InvestorsSection({ investors }) {
  const { formatPercent } = useFormatter();
  if (investors.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('company.investors.title')} detail={t('company.investors.detail')} />
      <RowCard>
        {investors.map(({ name, firm, weightPct }) => (
          <WeightRow
            key={name}
            leading={<InvestorTile name={name} />}
            title={name}
            subtitle={firm}
            valueText={formatPercent(weightPct)}
            fraction={weightPct / 100}
            tone="teal"
          />
        ))}
      </RowCard>
      <View className="pt-3">
        <SourceLine tableName="superinvestors" />
      </View>
    </>
  );
}
