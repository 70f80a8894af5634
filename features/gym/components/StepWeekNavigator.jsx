import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { formatDay, formatShortDay } from '../../../utils/dayFormat';
import { getMonth, splitDay } from '../../../utils/days';

function formatWeekRange(startDay, endDay, today) {
  const isWithinMonth = getMonth(startDay) === getMonth(endDay);
  return t('gym.steps.range', {
    start: isWithinMonth ? splitDay(startDay).dayOfMonth : formatDay(startDay, 'short'),
    end: formatShortDay(endDay, today),
  });
}

/** `weekOffset` is 0 for the current week and negative for an earlier one. */
export function StepWeekNavigator({ startDay, endDay, today, weekOffset, onChange }) {
  const { isLargeText } = useTheme();
  const isCurrentWeek = weekOffset === 0;
  return (
    <View className={isLargeText ? '' : '-mt-2.5 flex-row items-center gap-2'}>
      <Text variant="caption" tone="secondary" className={isLargeText ? '' : 'flex-1'}>
        {formatWeekRange(startDay, endDay, today)}
      </Text>
      <View className="-mr-2.5 flex-row items-center justify-end">
        {weekOffset < -1 && (
          <TextLink label={t('gym.steps.currentWeek')} onPress={() => onChange(0)} />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          tone="text"
          label={t('gym.steps.previousWeek')}
          onPress={() => onChange(weekOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          tone={isCurrentWeek ? 'outline' : 'text'}
          label={t('gym.steps.nextWeek')}
          disabled={isCurrentWeek}
          onPress={() => onChange(weekOffset + 1)}
        />
      </View>
    </View>
  );
}
