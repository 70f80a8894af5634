import { View } from 'react-native';

import { SymbolTile } from '../../../components/SymbolTile';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useRecords } from '../../../hooks/useRecords';
import { PriceWithChange } from '../../quotes/components/PriceWithChange';
import { findCompany } from '../../research/companies';
import { formatIndustry, OTHER_INDUSTRY, suggestIndustry } from '../../research/industries';

export function CompanyHeading({ symbol }) {
  const { isLargeText, isNarrowScreen } = useTheme();
  const industry = useRecords((records) => suggestIndustry(records, symbol));
  const name = findCompany(symbol)?.name;
  const isStacked = isLargeText || isNarrowScreen;
  const details = [name && symbol, industry !== OTHER_INDUSTRY && formatIndustry(industry)];
  const caption = details.filter(Boolean).join(' · ');
  return (
    <View className="flex-row items-center gap-3 py-1">
      {!isLargeText && <SymbolTile symbol={symbol} isLarge />}
      <View className="flex-1">
        <Text role="heading" variant="subtitle">
          {name ?? symbol}
        </Text>
        {caption !== '' && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
        {isStacked && (
          <View className="flex-row flex-wrap items-baseline gap-x-2 pt-1">
            <PriceWithChange symbol={symbol} />
          </View>
        )}
      </View>
      {!isStacked && (
        <View className="max-w-[36%] items-end">
          <PriceWithChange symbol={symbol} />
        </View>
      )}
    </View>
  );
}
