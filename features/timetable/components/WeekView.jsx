import { memo, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { GridBlock } from './GridBlock';
import { SlotColumn } from './SlotColumn';
import { WeekdayHeader } from './WeekdayHeader';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useCurrentTime } from '../../../hooks/useToday';
import { createRange } from '../../../utils/collections';
import { listBlocksOnWeekday } from '../blocks';
import {
  convertMinutesToPoints,
  HOUR_HEIGHT,
  HOUR_LABEL_WIDTH,
  MIN_DRAWN_DURATION,
} from '../gridMetrics';
import { useScrollToNow } from '../hooks/useScrollToNow';
import { layOutBlocks } from '../layout';
import { convertTimeToMinutes, HOURS_PER_DAY, MINUTES_PER_HOUR } from '../times';

const CARD_BORDER_WIDTH = 1;
const END_PADDING = 6;
const COLUMNS_STYLE = { marginLeft: HOUR_LABEL_WIDTH, marginRight: END_PADDING };

/** Starts at the hour before the current one. */
function getScrollOffset(time) {
  const hour = Math.floor(convertTimeToMinutes(time) / MINUTES_PER_HOUR);
  return (hour - 1) * HOUR_HEIGHT;
}

const HourLines = memo(function HourLines() {
  return (
    <View aria-hidden className="absolute inset-0">
      {createRange(HOURS_PER_DAY).map((hour) => (
        <View key={hour} className="border-t border-divider" style={{ height: HOUR_HEIGHT }}>
          <Text
            variant="axis"
            tone="secondary"
            isTabular
            className="absolute -top-2 text-center"
            style={{ left: -HOUR_LABEL_WIDTH, width: HOUR_LABEL_WIDTH }}
          >
            {String(hour).padStart(2, '0')}
          </Text>
        </View>
      ))}
    </View>
  );
});

function NowLine({ left, width }) {
  const top = convertMinutesToPoints(convertTimeToMinutes(useCurrentTime()));
  return (
    <View
      testID="timetable-now"
      className="pointer-events-none absolute h-0.5 rounded-full bg-negative"
      style={{ top, left, width }}
    >
      <View className="-left-1 -top-[3px] h-2 w-2 rounded-full bg-negative" />
    </View>
  );
}

export function WeekView({ blocks, todayIndex, onAdd, onEdit, onOpenDay }) {
  const marginBottom = useBottomClearance();
  const scrollProps = useScrollToNow(getScrollOffset);
  const cardWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_BORDER_WIDTH);
  const dayWidth = (cardWidth - HOUR_LABEL_WIDTH - END_PADDING) / 7;
  const placements = useMemo(
    () =>
      createRange(7).flatMap((weekdayIndex) =>
        layOutBlocks(listBlocksOnWeekday(blocks, weekdayIndex), MIN_DRAWN_DURATION),
      ),
    [blocks],
  );

  return (
    <View className="flex-1 px-4" style={{ marginBottom }}>
      <Card hasPadding={false} className="flex-1">
        <View style={COLUMNS_STYLE}>
          <WeekdayHeader todayIndex={todayIndex} onSelect={onOpenDay} />
        </View>
        <ScrollView showsVerticalScrollIndicator={false} {...scrollProps}>
          <View className="pb-6 pt-2.5" style={COLUMNS_STYLE}>
            <View className="flex-row" style={{ height: HOURS_PER_DAY * HOUR_HEIGHT }}>
              <HourLines />
              {createRange(7).map((weekdayIndex) => (
                <SlotColumn key={weekdayIndex} weekdayIndex={weekdayIndex} onSelect={onAdd} />
              ))}
              {placements.map((placement) => (
                <GridBlock
                  key={placement.block.id}
                  placement={placement}
                  dayWidth={dayWidth}
                  onPress={onEdit}
                />
              ))}
              <NowLine left={todayIndex * dayWidth} width={dayWidth} />
            </View>
          </View>
        </ScrollView>
      </Card>
    </View>
  );
}
