import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useServices } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { useTint } from '../../../hooks/useTint';
import { applyOpacity } from '../../../utils/colors';
import { formatWeekday } from '../../../utils/dayFormat';
import { formatTimeRange, getBlockTone } from '../blocks';
import { convertMinutesToPoints } from '../gridMetrics';

const BLOCK_GAP = 2;
const BORDER_OPACITY = 0.3;
const TEXT_INSET = 4;
// Of Inter Semibold at the axis size, in points.
const AVERAGE_CHARACTER_WIDTH = 6;

/** Runs the title down the block when a word is too wide for it. Only whole lines show. */
function BlockTitle({ title, tone, width, height }) {
  const { lineHeight, maxScale } = TEXT_VARIANTS.axis;
  const fontScale = Math.min(useServices().display.getFontScale(), maxScale);
  const longestWordLength = Math.max(...title.split(/\s+/).map((word) => word.length));
  const isWordTooWide =
    longestWordLength * AVERAGE_CHARACTER_WIDTH * fontScale > width - TEXT_INSET;
  const isRotated = isWordTooWide && height > width;

  const lineCount = Math.floor(
    (isRotated ? width + BLOCK_GAP : height - TEXT_INSET) / (lineHeight * fontScale),
  );
  const frameStyle = isRotated
    ? {
        position: 'absolute',
        left: (width - height) / 2,
        top: (height - width) / 2,
        width: height,
        height: width,
        justifyContent: 'center',
        paddingLeft: TEXT_INSET + BLOCK_GAP,
        transform: [{ rotate: '90deg' }],
      }
    : { paddingLeft: TEXT_INSET, paddingTop: TEXT_INSET };

  return (
    <View style={frameStyle}>
      <Text
        variant="axis"
        weight="semibold"
        tone={tone}
        className="shrink-0 overflow-hidden"
        style={{ maxHeight: lineCount * lineHeight * fontScale }}
      >
        {title}
      </Text>
    </View>
  );
}

/** `placement` is an item of `layOutBlocks`. */
export function GridBlock({ placement, dayWidth, onPress }) {
  const { block, start, end, columnIndex, columnCount } = placement;
  const tone = getBlockTone(block);
  const tintStyle = useTint(tone);
  const borderColor = applyOpacity(useTheme().colors[tone], BORDER_OPACITY);
  const columnWidth = dayWidth / columnCount;
  const width = Math.max(columnWidth - BLOCK_GAP, 1);
  const height = convertMinutesToPoints(end - start) - BLOCK_GAP;
  return (
    <Pressable
      testID={`block-${block.id}`}
      role="button"
      aria-label={`${block.title}, ${formatWeekday(block.day, 'weekday')}, ${formatTimeRange(block)}`}
      className="absolute overflow-hidden rounded-[8px] bg-surface active:opacity-60"
      style={{
        left: block.day * dayWidth + columnIndex * columnWidth + BLOCK_GAP / 2,
        top: convertMinutesToPoints(start) + BLOCK_GAP / 2,
        width,
        height,
      }}
      onPress={() => onPress(block)}
    >
      <View
        className="absolute inset-0 rounded-[8px] border"
        style={{ ...tintStyle, borderColor }}
      />
      <BlockTitle title={block.title} tone={tone} width={width} height={height} />
    </Pressable>
  );
}
