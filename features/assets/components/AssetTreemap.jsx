import { Fragment, useId } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { PALETTES, RADII } from '../../../constants/theme';
import { GROUP_STYLES } from '../groupStyles';
import { BLOCK_PADDING } from '../mapLayout';

// White text has enough contrast only on the light palette's tones, so both themes use them.
const BLOCK_COLORS = PALETTES.light;
const MIN_TOUCH_SIZE = 44;

function BlockShapes({ blocks, width, height }) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={BLOCK_COLORS.text} stopOpacity={0} />
            <Stop offset={1} stopColor={BLOCK_COLORS.text} stopOpacity={0.16} />
          </LinearGradient>
        </Defs>
        {blocks.map(({ group, label, ...frame }) => {
          const radius = Math.min(RADII.button, frame.width / 3, frame.height / 3);
          return (
            <Fragment key={group.key}>
              <Rect {...frame} rx={radius} fill={BLOCK_COLORS[GROUP_STYLES[group.key].tone]} />
              <Rect {...frame} rx={radius} fill={`url(#${gradientId})`} />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

function ShareText({ group, variant }) {
  if (group.share === null) return null;
  return (
    <Text variant={variant} weight="semibold" tone="white">
      {group.share}
    </Text>
  );
}

function BlockLabel({ group, label: { name, amount, hasIconRow, hasInlineShare } }) {
  return (
    // Reversed, so that a screen reader reads the name before the percentage above it.
    <View
      className={`flex-1 flex-col-reverse self-stretch ${hasIconRow ? 'justify-between' : 'justify-center'}`}
    >
      <View className="flex-row items-center justify-between">
        <View className="shrink">
          <Text variant={name.variant} tone="white">
            {name.text}
          </Text>
          <Text variant={amount.variant} weight="bold" tone="white">
            {amount.text}
          </Text>
        </View>
        {hasInlineShare && <ShareText group={group} variant={name.variant} />}
      </View>
      {hasIconRow && (
        <View className="flex-row items-center justify-between">
          <Icon icon={GROUP_STYLES[group.key].icon} tone="white" />
          <ShareText group={group} variant={name.variant} />
        </View>
      )}
    </View>
  );
}

function BlockButton({ block: { group, label, x, y, width, height }, onPress }) {
  return (
    <Pressable
      role="button"
      testID={`map-block-${group.key}`}
      aria-label={label ? undefined : [group.name, group.share].filter(Boolean).join(', ')}
      className="absolute items-center justify-center rounded-button active:bg-heroDivider"
      style={{ left: x, top: y, width, height, padding: label ? BLOCK_PADDING : 0 }}
      onPress={() => onPress(group.key)}
    >
      {label ? (
        <BlockLabel group={group} label={label} />
      ) : (
        <>
          <Icon icon={GROUP_STYLES[group.key].icon} tone="white" />
          <ShareText group={group} variant="axis" />
        </>
      )}
    </Pressable>
  );
}

/** Draws the `blocks` of `useAssetMap`. A block below the minimum touch size is only a shape. */
export function AssetTreemap({ blocks, width, height, onSelectGroup }) {
  return (
    <View>
      <BlockShapes blocks={blocks} width={width} height={height} />
      {blocks
        .filter((block) => Math.min(block.width, block.height) >= MIN_TOUCH_SIZE)
        .map((block) => (
          <BlockButton key={block.group.key} block={block} onPress={onSelectGroup} />
        ))}
    </View>
  );
}
