import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { SwipeRow } from '../../../components/SwipeRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { PriceNote } from '../../quotes/components/PriceNote';
import { useCachedPrice } from '../../quotes/hooks/useCachedPrice';
import { getChangeTone } from '../../quotes/prices';
import { hasManualPrice } from '../../quotes/symbols';
import { formatPosition } from '../holdingFormat';
import { calculateHoldingValuation } from '../valuation';

const LINE_CLASSES = 'flex-row flex-wrap items-baseline justify-between gap-x-2';

function HoldingFigures({ holding, isAsOfHidden }) {
  const formatter = useFormatter();
  const { formatAmount, formatPercent } = formatter;
  const { cachedPrice, isStale, failure } = useCachedPrice(holding.symbol);
  const { price, value, gain, gainPct } = calculateHoldingValuation(holding, cachedPrice);
  const { currency } = holding;
  const isManual = hasManualPrice(holding);
  const lineClasses = useTheme().isLargeText ? 'items-start' : LINE_CLASSES;

  return (
    <View className="flex-1">
      <View className={lineClasses}>
        <Text weight="semibold" className="max-w-full">
          {holding.symbol}{' '}
          <Text variant="caption" tone="secondary">
            {formatAmount(price, { currency, style: 'price', isPublic: !isManual })}
          </Text>
        </Text>
        <Amount value={value} format={{ currency }} className="max-w-full" />
      </View>
      <View className={lineClasses}>
        <Text variant="caption" tone="secondary" className="max-w-full">
          {formatPosition(holding, formatter)}
        </Text>
        {gain && (
          <Text variant="caption" tone={getChangeTone(gain)} className="max-w-full">
            {`${formatAmount(gain, { currency, hasPlusSign: true })} · ${formatPercent(gainPct, { decimalCount: 2 })}`}
          </Text>
        )}
      </View>
      {isManual ? (
        <Text variant="caption" tone="secondary">
          {t('quotes.manualPrice')}
        </Text>
      ) : (
        <PriceNote cachedPrice={cachedPrice} isStale={isStale && !isAsOfHidden} failure={failure} />
      )}
    </View>
  );
}

/**
 * Pass it the functions of `useHoldingCommands`; the parent clips it. `isAsOfHidden` omits the time
 * of a stale price, where the screen shows one time for every row.
 */
export const HoldingRow = memo(function HoldingRow({ holding, onPress, onDelete, isAsOfHidden }) {
  const { isLargeText, isNarrowScreen } = useTheme();
  return (
    <SwipeRow recordId={holding.id} onDelete={() => onDelete(holding)}>
      {(pressableProps) => (
        <Pressable
          role="button"
          testID={`holding-${holding.id}`}
          className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-fill"
          onPress={() => onPress(holding)}
          {...pressableProps}
        >
          {!isLargeText && !isNarrowScreen && <SymbolTile symbol={holding.symbol} />}
          <HoldingFigures holding={holding} isAsOfHidden={isAsOfHidden} />
        </Pressable>
      )}
    </SwipeRow>
  );
});
