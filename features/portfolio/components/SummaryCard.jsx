import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { HistoryChart } from '../../../components/charts/HistoryChart';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { selectHistoryRange } from '../../../utils/history';
import { PriceStatusTag } from '../../quotes/components/PriceStatusTag';
import { getChangeTone } from '../../quotes/prices';

const MAX_NAMED_SYMBOL_COUNT = 3;

const PortfolioChart = memo(function PortfolioChart({ tone }) {
  const allSnapshots = useRecords((records) => records.portfolioSnapshots);
  const today = useToday();
  const [range, setRange] = useState('6M');
  const snapshots = useMemo(
    () => selectHistoryRange(allSnapshots, range, today),
    [allSnapshots, range, today],
  );
  return (
    <HistoryChart
      snapshots={snapshots}
      range={range}
      onRangeChange={setRange}
      name={t('portfolio.summary.chartName')}
      costLabel={t('portfolio.summary.costLine')}
      tone={tone}
    />
  );
});

function TotalGain({ totalGain, totalGainPct }) {
  const { formatAmount, formatPercent } = useFormatter();
  return (
    <Text variant="caption" tone="secondary">
      <Text variant="caption" weight="semibold" tone={getChangeTone(totalGain)}>
        {t('portfolio.summary.gain', {
          amount: formatAmount(totalGain, { hasPlusSign: true }),
          percent: formatPercent(totalGainPct, { decimalCount: 2 }),
        })}
      </Text>{' '}
      {t('portfolio.summary.gainSuffix')}
    </Text>
  );
}

function MissingPriceNote({ symbols }) {
  const key = symbols.length > MAX_NAMED_SYMBOL_COUNT ? 'leftOutMany' : 'leftOut';
  return (
    <Text variant="caption" tone="warning" className="pt-1">
      {t(`portfolio.summary.${key}`, { count: symbols.length, symbols: symbols.join(', ') })}
    </Text>
  );
}

/** `portfolio` is the result of `calculatePortfolio`, and `symbols` are those of its holdings. */
export function SummaryCard({ portfolio, symbols }) {
  const { countedPositions, totalValue, totalGain, totalGainPct } = portfolio;
  const { isPartial, symbolsWithoutPrice } = portfolio;
  const hasTotal = countedPositions.length > 0;
  return (
    <Card className="gap-3">
      <View>
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" tone="secondary">
            {t(`portfolio.summary.${isPartial && hasTotal ? 'partialTotal' : 'total'}`)}
          </Text>
          <PriceStatusTag symbols={symbols} />
        </View>
        <Amount variant="figure" value={hasTotal ? totalValue : null} testID="portfolio-total" />
        {hasTotal && <TotalGain totalGain={totalGain} totalGainPct={totalGainPct} />}
        {symbolsWithoutPrice.length > 0 && <MissingPriceNote symbols={symbolsWithoutPrice} />}
      </View>
      <PortfolioChart tone={totalGain.lt(0) ? 'negative' : 'positive'} />
    </Card>
  );
}
