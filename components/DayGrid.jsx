import { View } from 'react-native';

import { Text } from './Text';
import { createRange } from '../utils/collections';
import { formatWeekday } from '../utils/dayFormat';
import { addDays, countDaysBetween, getWeekdayIndex } from '../utils/days';

const COLUMN_STYLE = { width: '14.28%' };

/** Lays the days from `startDay` to `endDay` inclusive out in weeks that start on Monday. */
export function DayGrid({ startDay, endDay, renderDay }) {
  const dayCount = countDaysBetween(startDay, endDay) + 1;
  return (
    <View className="flex-row flex-wrap">
      {createRange(7).map((weekdayIndex) => (
        <View key={`weekday-${weekdayIndex}`} aria-hidden className="pb-1.5" style={COLUMN_STYLE}>
          <Text variant="axis" tone="secondary" className="text-center">
            {formatWeekday(weekdayIndex, 'weekdayInitial')}
          </Text>
        </View>
      ))}
      {createRange(getWeekdayIndex(startDay)).map((index) => (
        <View key={`gap-${index}`} style={COLUMN_STYLE} />
      ))}
      {createRange(dayCount).map((index) => (
        <View key={index} className="p-0.5" style={COLUMN_STYLE}>
          {renderDay(addDays(startDay, index))}
        </View>
      ))}
    </View>
  );
}
