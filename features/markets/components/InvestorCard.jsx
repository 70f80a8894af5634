import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, memo } from 'react';
import { Pressable, View } from 'react-native';

import { InvestorTile } from './InvestorTile';
import { StatusTag } from './StatusTag';
import { WeightRow } from './WeightRow';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { SymbolTile } from '../../../components/SymbolTile';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { groupBy } from '../../../utils/collections';
import { getAccentTone } from '../../../utils/colors';

const PREVIEW_SYMBOL_COUNT = 3;

function describeTopSymbols({ holdings, positionCount }) {
  const symbols = holdings.slice(0, PREVIEW_SYMBOL_COUNT).map(({ symbol }) => symbol);
  return t('markets.superinvestors.topSymbols', {
    symbols: symbols.join(', '),
    count: positionCount - symbols.length,
  });
}

function describeConcentration({ holdings, positionCount }, formatPercent) {
  if (holdings.length === positionCount) {
    return t('markets.superinvestors.allPositions', { count: positionCount });
  }
  const totalWeightPct = holdings.reduce((sum, { weightPct }) => sum + weightPct, 0);
  return t('markets.superinvestors.concentration', {
    count: holdings.length,
    percent: formatPercent(totalWeightPct, { decimalCount: 0 }),
  });
}

function StatusCounts({ holdings, statuses }) {
  const holdingsByStatus = groupBy(holdings, ({ symbol }) => statuses.get(symbol));
  const presentStatuses = ['owned', 'watched'].filter((status) => holdingsByStatus.has(status));
  if (presentStatuses.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {presentStatuses.map((status) => (
        <StatusTag key={status} status={status} count={holdingsByStatus.get(status).length} />
      ))}
    </View>
  );
}

function HoldingRows({ holdings, statuses }) {
  const { formatPercent } = useFormatter();
  const openScreen = useOpenScreen();
  return holdings.map(({ symbol, company, weightPct }) => (
    <Fragment key={symbol}>
      <Divider />
      <WeightRow
        leading={<SymbolTile symbol={symbol} />}
        title={symbol}
        subtitle={company}
        tag={statuses.has(symbol) && <StatusTag status={statuses.get(symbol)} />}
        valueText={formatPercent(weightPct)}
        fraction={weightPct / holdings[0].weightPct}
        tone={getAccentTone(symbol)}
        onPress={() => openScreen('Company', { symbol })}
      />
    </Fragment>
  ));
}

/** `statuses` is the Map of useSymbolStatuses. */
export const InvestorCard = memo(function InvestorCard({
  investor,
  statuses,
  isExpanded,
  onToggle,
}) {
  const { formatPercent } = useFormatter();
  const { isLargeText, isNarrowScreen } = useTheme();
  const { name, firm, holdings } = investor;
  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="flex-row items-center gap-3 px-4 py-3.5 active:bg-fill"
        onPress={() => onToggle(name)}
      >
        {!isLargeText && !isNarrowScreen && <InvestorTile name={name} />}
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" weight="medium" tone="secondary">
            {firm}
          </Text>
          <Text variant="caption" tone="secondary">
            {isExpanded
              ? describeConcentration(investor, formatPercent)
              : describeTopSymbols(investor)}
          </Text>
          <StatusCounts holdings={holdings} statuses={statuses} />
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" size={18} />
      </Pressable>
      {isExpanded && <HoldingRows holdings={holdings} statuses={statuses} />}
    </Card>
  );
});
