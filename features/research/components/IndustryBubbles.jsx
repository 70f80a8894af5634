import { useId, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { ScrollingChips } from './ScrollingChips';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { HERO_GRADIENT } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useCardContentWidth } from '../../../hooks/useCardContentWidth';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice';
import { t } from '../../../i18n';
import { getIndustryIcon } from '../icons';
import { formatIndustry, getIndustryTone } from '../industries';
import { formatGroupCounts, layOutBubbles } from '../industryMap';

const MAX_MAP_HEIGHT = 300;
const BUBBLE_OPACITY = { light: 0.12, dark: 0.18 };
const MIN_LARGE_BUBBLE_RADIUS = 48;
// An upper estimate for the `axis` text variant, in points.
const CHARACTER_WIDTH = 6.6;
const MAX_LABEL_WORD_COUNT = 2;

function hasRoomForLabel({ group, radius }) {
  const words = formatIndustry(group.industry).split(' ');
  const labelWidth = Math.max(...words.map((word) => word.length)) * CHARACTER_WIDTH;
  // Each further line lies where the circle is narrower.
  const availableWidth = radius * (words.length > 1 ? 1.6 : 1.8);
  return words.length <= MAX_LABEL_WORD_COUNT && labelWidth <= availableWidth;
}

function BubbleButton({ bubble, isSelected, onSelect }) {
  const { group, x, y, radius } = bubble;
  const label = formatIndustry(group.industry);
  const tone = isSelected ? 'white' : getIndustryTone(group.industry);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${formatGroupCounts(group)}`}
      className="absolute items-center justify-center rounded-full px-1 active:opacity-60"
      style={{ left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius }}
      onPress={() => onSelect(group.industry)}
    >
      <Text
        variant={radius >= MIN_LARGE_BUBBLE_RADIUS ? 'subtitle' : 'cell'}
        weight="bold"
        tone={tone}
      >
        {group.count}
      </Text>
      {hasRoomForLabel(bubble) ? (
        <Text
          variant="axis"
          weight="semibold"
          tone={tone}
          className="text-center"
          allowFontScaling={false}
        >
          {label.replace(' ', '\n')}
        </Text>
      ) : (
        <Icon icon={getIndustryIcon(group.industry)} tone={tone} size={16} />
      )}
    </Pressable>
  );
}

/** `groups` come from groupByIndustry. Chips name the industries when the bubbles cannot. */
export function IndustryBubbles({ groups, selectedIndustry, onSelect }) {
  const [shownIndustry, selectIndustry] = useOptimisticChoice(selectedIndustry, onSelect);
  const { colors, colorScheme, isLargeText } = useTheme();
  const width = useCardContentWidth();
  const gradientId = useId();
  const { height, bubbles } = useMemo(
    () => layOutBubbles(groups, width, MAX_MAP_HEIGHT),
    [groups, width],
  );
  const areAllLabelled = bubbles.filter(hasRoomForLabel).length === groups.length;

  function getCircleFill({ industry }) {
    if (industry === shownIndustry) return { fill: `url(#${gradientId})` };
    return { fill: colors[getIndustryTone(industry)], fillOpacity: BUBBLE_OPACITY[colorScheme] };
  }

  return (
    <View className="gap-2">
      <Card>
        <View role="radiogroup" aria-label={t('research.views.map')} style={{ height }}>
          <Svg aria-hidden width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset={0} stopColor={HERO_GRADIENT[0]} />
                <Stop offset={1} stopColor={HERO_GRADIENT[1]} />
              </LinearGradient>
            </Defs>
            {bubbles.map(({ group, x, y, radius }) => (
              <Circle key={group.industry} cx={x} cy={y} r={radius} {...getCircleFill(group)} />
            ))}
          </Svg>
          {bubbles.map((bubble) => (
            <BubbleButton
              key={bubble.group.industry}
              bubble={bubble}
              isSelected={bubble.group.industry === shownIndustry}
              onSelect={selectIndustry}
            />
          ))}
        </View>
      </Card>
      {(isLargeText || !areAllLabelled) && (
        <ScrollingChips
          label={t('research.industry')}
          options={groups.map(({ industry }) => ({
            value: industry,
            label: formatIndustry(industry),
          }))}
          value={shownIndustry}
          onChange={selectIndustry}
        />
      )}
    </View>
  );
}
