import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getMarketAttribution, getMarketSource } from '../../../content/markets';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

/** The date and source of the table `top30`, `sp500` or `superinvestors`. */
export function SourceLine({ tableName }) {
  const { asOf, name } = getMarketSource(tableName);
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon icon={Clock} tone="secondary" size={15} />
      <Text variant="caption" tone="secondary" className="flex-1">
        {t('markets.source', { day: formatDay(asOf, 'long'), name })}
      </Text>
    </View>
  );
}

/** Ends a table with its `caveat`, if it has one, and the data's attribution. */
export function SourceFooter({ caveat }) {
  const paragraphs = [caveat, t('markets.notAdvice'), getMarketAttribution()].filter(Boolean);
  return (
    <View className="gap-2 px-1 pt-4">
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" tone="secondary">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
