import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { createRange } from '../../../utils/collections';
import { formatWeekday } from '../../../utils/dayFormat';

/** The seven weekdays. With `selectedIndex` they are tabs, and otherwise buttons that mark today. */
export function WeekdayHeader({ todayIndex, selectedIndex, onSelect }) {
  const isTabList = selectedIndex !== undefined;
  return (
    <View role={isTabList ? 'tablist' : undefined} className="flex-row">
      {createRange(7).map((index) => {
        const isFilled = index === (selectedIndex ?? todayIndex);
        const idleTone = index === todayIndex ? 'primary' : 'secondary';
        const weekday = formatWeekday(index, 'weekday');
        return (
          <Pressable
            key={index}
            role={isTabList ? 'tab' : 'button'}
            aria-selected={isTabList ? isFilled : undefined}
            aria-label={index === todayIndex ? t('timetable.today', { weekday }) : weekday}
            className="h-12 flex-1 items-center justify-center active:opacity-60"
            onPress={() => onSelect(index)}
          >
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${isFilled ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Text variant="axis" weight="semibold" tone={isFilled ? 'onPrimary' : idleTone}>
                {formatWeekday(index, 'weekdayInitial')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
