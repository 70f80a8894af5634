import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { MissingRateNotice } from '../../../components/MissingRateNotice';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { PriceStatusBanner } from '../../quotes/components/PriceStatusBanner';
import { usePriceRefresh } from '../../quotes/hooks/usePriceRefresh';
import { usePriceStatus } from '../../quotes/hooks/usePriceStatus';
import { hasManualPrice } from '../../quotes/symbols';
import { listAllocations, sortHoldingsByWeight } from '../allocation';
import { useHoldingCommands } from '../hooks/useHoldingCommands';
import { calculatePortfolio } from '../valuation';
import { AllocationRow } from './AllocationRow';
import { HoldingRow } from './HoldingRow';
import { HoldingsHeader } from './HoldingsHeader';
import { PortfolioFooter } from './PortfolioFooter';
import { SummaryCard } from './SummaryCard';

const getItemKey = ({ holding }) => holding.id;

function createSections(holdings, portfolio) {
  const allocations = listAllocations(portfolio);
  const items = sortHoldingsByWeight(holdings, allocations).map((holding) => ({ holding }));
  const sections = [{ key: 'holdings', items }];
  return allocations.length > 1
    ? [...sections, { key: 'allocation', items: allocations }]
    : sections;
}

function renderSectionHeader({ key }) {
  if (key === 'holdings') return <HoldingsHeader />;
  return (
    <SectionHeader
      title={t('portfolio.allocation.title')}
      detail={t('portfolio.allocation.detail')}
    />
  );
}

export function HoldingList() {
  const holdings = useRecords((records) => records.holdings);
  const priceCache = useRecords((records) => records.priceCache);
  const settings = useCurrencySettings();
  const { openHoldingMenu, removeHolding } = useHoldingCommands();

  const symbols = useMemo(() => holdings.map(({ symbol }) => symbol), [holdings]);
  usePriceRefresh(symbols);
  const { isInstantShared } = usePriceStatus(symbols);

  const portfolio = useMemo(
    () => calculatePortfolio({ holdings, priceCache, settings }),
    [holdings, priceCache, settings],
  );
  const sections = useMemo(() => createSections(holdings, portfolio), [holdings, portfolio]);

  const renderItem = useCallback(
    ({ holding, weightPct }, section) =>
      section.key === 'holdings' ? (
        <HoldingRow
          holding={holding}
          isAsOfHidden={isInstantShared}
          onPress={openHoldingMenu}
          onDelete={removeHolding}
        />
      ) : (
        <AllocationRow symbol={holding.symbol} weightPct={weightPct} />
      ),
    [isInstantShared, openHoldingMenu, removeHolding],
  );

  return (
    <SectionedList
      sections={sections}
      getItemKey={getItemKey}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      header={
        <View className="gap-3">
          <PriceStatusBanner symbols={symbols} />
          <MissingRateNotice currencies={portfolio.currenciesWithoutRate} />
          <SummaryCard portfolio={portfolio} symbols={symbols} />
        </View>
      }
      footer={<PortfolioFooter hasLivePrices={!holdings.every(hasManualPrice)} />}
    />
  );
}
