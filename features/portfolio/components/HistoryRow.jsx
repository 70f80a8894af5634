import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

export const HistoryRow = memo(function HistoryRow({ snapshot, onDelete }) {
  const { formatAmount } = useFormatter();
  const { date, value, cost } = snapshot;
  return (
    <View className="flex-row items-center pr-1">
      <ListRow
        className="-mr-3 flex-1"
        title={formatDay(date, 'shortWithWeekday')}
        subtitle={cost !== null && t('portfolio.history.cost', { amount: formatAmount(cost) })}
        trailing={<Amount value={value} isTabular className="max-w-full" />}
      />
      <IconButton
        icon={Trash}
        variant="plain"
        label={t('portfolio.history.delete', { day: formatDay(date, 'long') })}
        onPress={() => onDelete(snapshot)}
      />
    </View>
  );
});
