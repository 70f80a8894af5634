import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useTint } from '../../../hooks/useTint';
import { t } from '../../../i18n';
import { formatTimeRange, getBlockTone } from '../blocks';
import { isTimeWithin } from '../times';

// A longer title takes a row of its own instead of half of one.
const MAX_PAIRED_TITLE_LENGTH = 80;

function DayBlock({ block, currentTime, onPress }) {
  const { colors, isLargeText } = useTheme();
  const tone = getBlockTone(block);
  const isFullWidth = isLargeText || block.title.length > MAX_PAIRED_TITLE_LENGTH;
  const isNow = currentTime !== null && isTimeWithin(currentTime, block);
  return (
    <Pressable
      testID={`block-${block.id}`}
      role="button"
      className={`grow flex-row gap-2.5 rounded-input p-3 active:opacity-60 ${isFullWidth ? 'w-full' : 'w-[45%]'}`}
      style={useTint(tone)}
      onPress={() => onPress(block)}
    >
      <View className="w-1 rounded-full" style={{ backgroundColor: colors[tone] }} />
      <View className="flex-1">
        <Text weight="semibold">{block.title}</Text>
        <Text variant="caption" tone="secondary" isTabular>
          {formatTimeRange(block)}
        </Text>
        {isNow && (
          <Text variant="caption" weight="semibold">
            {t('timetable.day.onNow')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

function FreePeriod({ period, onPress }) {
  const label = t('timetable.day.free', { range: formatTimeRange(period) });
  return (
    <Pressable
      role="button"
      aria-label={`${label}. ${t('timetable.add')}`}
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-input px-3 py-2 active:bg-fill"
      onPress={onPress}
    >
      <Text variant="caption" tone="secondary" isTabular className="flex-1">
        {label}
      </Text>
      <Icon icon={Plus} tone="primary" size={18} />
    </Pressable>
  );
}

/** `period` is an item of `listPeriods`. `currentTime` is null unless the period holds the present. */
export function DayPeriod({ period, currentTime, onAdd, onEdit, onLayout }) {
  const isNow = currentTime !== null;
  return (
    <View className="flex-row" onLayout={onLayout}>
      <Text
        variant="axis"
        weight={isNow ? 'bold' : 'medium'}
        tone={isNow ? 'negative' : 'secondary'}
        isTabular
        className="w-11 pt-4"
      >
        {isNow ? t('timetable.day.now') : period.start}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        {period.blocks.length === 0 && <FreePeriod period={period} onPress={onAdd} />}
        {period.blocks.map((block) => (
          <DayBlock key={block.id} block={block} currentTime={currentTime} onPress={onEdit} />
        ))}
      </View>
    </View>
  );
}
