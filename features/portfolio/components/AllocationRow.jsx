import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { WeightBar } from '../../../components/WeightBar';
import { useFormatter } from '../../../context/FormatterContext';
import { getAccentTone } from '../../../utils/colors';

export const AllocationRow = memo(function AllocationRow({ symbol, weightPct }) {
  const { formatPercent } = useFormatter();
  return (
    <View accessible className="gap-1.5 px-4 pb-3.5 pt-2.5">
      <View className="flex-row justify-between gap-3">
        <Text weight="medium" className="flex-1">
          {symbol}
        </Text>
        <Text weight="semibold" isTabular>
          {formatPercent(weightPct)}
        </Text>
      </View>
      <WeightBar fraction={weightPct / 100} tone={getAccentTone(symbol)} />
    </View>
  );
});
