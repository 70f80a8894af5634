import { View } from 'react-native';

import { FinancialsChart } from './FinancialsChart';
import { ProseCard } from './ProseCard';
import { Card } from '../../../components/Card';
import { DataTable } from '../../../components/DataTable';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { calculateNetMarginPct, calculateRevenueGrowthPct } from '../financials';

const MILLIONS_PER_BILLION = 1000;
const VALUE_FIELDS = ['revenue', 'netIncome', 'fcf'];

function FinancialsTable({ financials }) {
  const { formatNumber } = useFormatter();
  const formatBillions = (millions) =>
    formatNumber(millions / MILLIONS_PER_BILLION, { minDecimals: 1, maxDecimals: 1 });
  return (
    <DataTable
      headings={['year', ...VALUE_FIELDS].map((field) => t(`coverage.financials.${field}`))}
      rows={[...financials].reverse().map((figures) => ({
        label: String(figures.year),
        values: VALUE_FIELDS.map((field) => formatBillions(figures[field])),
      }))}
    />
  );
}

function RatioCard({ label, value }) {
  return (
    <Card className="max-w-full grow">
      <Stat label={label}>
        <Text variant="heading">{value}</Text>
      </Stat>
    </Card>
  );
}

export function FinancialsSection({ entry }) {
  const { formatPercent } = useFormatter();
  const { financials, financialsNotes, financialsCommentary, fiscalYearEnd } = entry;
  const latest = financials.at(-1);
  const basisNote = t('coverage.financials.basis', {
    year: latest.year,
    day: formatDay(fiscalYearEnd, 'long'),
  });
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="heading">
            {t('coverage.financials.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('coverage.financials.unit')}
          </Text>
        </View>
        <FinancialsChart financials={financials} />
        <FinancialsTable financials={financials} />
        {[...financialsNotes, basisNote].map((note) => (
          <Text key={note} variant="caption" tone="secondary">
            {note}
          </Text>
        ))}
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <RatioCard
          label={t('coverage.financials.revenueGrowth')}
          value={t('coverage.financials.perYear', {
            percent: formatPercent(calculateRevenueGrowthPct(financials)),
          })}
        />
        <RatioCard
          label={t('coverage.financials.netMargin', { year: latest.year })}
          value={formatPercent(calculateNetMarginPct(latest))}
        />
      </View>
      <ProseCard title={t('coverage.headings.financials')} text={financialsCommentary} />
    </>
  );
}
