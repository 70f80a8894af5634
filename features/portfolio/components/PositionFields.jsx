import { View } from 'react-native';

import { SharesField } from './SharesField';
import { AmountField } from '../../../components/forms/AmountField';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';

/** The holding form's share count and average cost, side by side where they fit. */
export function PositionFields({ currency, shouldFocus }) {
  const { isLargeText } = useTheme();
  const columnClasses = isLargeText ? '' : 'flex-1';
  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
      <View className={columnClasses}>
        <SharesField label={t('portfolio.form.shares')} autoFocus={shouldFocus} />
      </View>
      <View className={columnClasses}>
        <AmountField
          name="avgCost"
          label={t('portfolio.form.avgCost')}
          currency={currency}
          isLarge={false}
          errorMessages={{ required: t('portfolio.form.avgCostRequired') }}
        />
      </View>
    </View>
  );
}
