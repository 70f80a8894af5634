import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

// The tick is two borders of a rotated view: seven SVG icons in each row slow the list's first paint.
const TICK_STYLE = { transform: [{ translateY: -2 }, { rotate: '-45deg' }] };

export const WeekDayCell = memo(function WeekDayCell({
  habitName,
  tone,
  day,
  isToday,
  isDone,
  onChange,
}) {
  const { colors } = useTheme();
  const undoneColor = isToday ? 'transparent' : colors.fill;
  const dayLabel = isToday ? t('common.days.today') : formatDay(day, 'longWithWeekday');
  return (
    <Pressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`${habitName}, ${dayLabel}`}
      className="flex-1 gap-1 active:opacity-60"
      onPress={() => onChange(day, !isDone)}
    >
      <Text
        variant="axis"
        weight={isToday ? 'bold' : 'medium'}
        tone={isToday ? 'text' : 'secondary'}
        className="-mx-1 text-center"
      >
        {isToday ? t('habits.row.today') : formatDay(day, 'weekdayShort')}
      </Text>
      <View
        className={`h-9 w-[84%] items-center justify-center self-center rounded-tile ${isToday ? 'border-2' : ''}`}
        style={{ backgroundColor: isDone ? colors[tone] : undoneColor, borderColor: colors[tone] }}
      >
        {isDone && (
          <View className="h-[7px] w-3 border-b-2 border-l-2 border-onPrimary" style={TICK_STYLE} />
        )}
      </View>
    </Pressable>
  );
});
