import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { HOUR_HEIGHT } from '../gridMetrics';
import { convertMinutesToTime, HOURS_PER_DAY, MINUTES_PER_HOUR } from '../times';

/**
 * The 24 slots of one day, as one pressable: 168 would slow the first paint and bury the blocks for
 * a screen reader, which uses the Add button and the Day view's free periods instead.
 */
export function SlotColumn({ weekdayIndex, onSelect }) {
  const hourRef = useRef(0);
  const [pressedHour, setPressedHour] = useState(null);

  function handlePressIn({ nativeEvent }) {
    hourRef.current = Math.min(Math.floor(nativeEvent.locationY / HOUR_HEIGHT), HOURS_PER_DAY - 1);
    setPressedHour(hourRef.current);
  }

  return (
    <Pressable
      testID={`slots-${weekdayIndex}`}
      accessible={false}
      tabIndex={-1}
      className={`flex-1 ${weekdayIndex > 0 ? 'border-l border-divider' : ''}`}
      onPressIn={handlePressIn}
      onPressOut={() => setPressedHour(null)}
      onPress={() =>
        onSelect({
          day: weekdayIndex,
          start: convertMinutesToTime(hourRef.current * MINUTES_PER_HOUR),
        })
      }
    >
      {pressedHour !== null && (
        <View
          className="pointer-events-none rounded-[8px] bg-fill"
          style={{ top: pressedHour * HOUR_HEIGHT, height: HOUR_HEIGHT }}
        />
      )}
    </Pressable>
  );
}
