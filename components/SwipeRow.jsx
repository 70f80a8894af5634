import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../constants/theme';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 84;
const ACTIVATION_DISTANCE = 12;
// How far ahead, in seconds, the release velocity is projected to decide between open and closed.
const VELOCITY_PROJECTION = 0.1;
const TIMING = { duration: ANIMATION_DURATION_MS };

function SwipeControls({ onDelete, onClose }) {
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className="absolute inset-0"
        onPress={onClose}
      />
      <Pressable
        role="button"
        className="absolute bottom-0 left-full top-0 items-center justify-center gap-0.5 bg-negative active:opacity-80"
        style={{ width: ACTION_WIDTH }}
        onPress={onDelete}
      >
        <Icon icon={Trash} tone="onPrimary" />
        <Text variant="axis" weight="semibold" tone="onPrimary">
          {t('common.delete')}
        </Text>
      </Pressable>
    </>
  );
}

/**
 * Reveals Delete on a swipe to the left. The parent clips it. Delete mounts only during a swipe,
 * which keeps long lists cheap.
 *
 * `children(pressableProps)` renders the row. Spread the props on its pressable: they suspend presses
 * during a swipe and give screen readers the Delete action.
 */
export function SwipeRow({ recordId, onDelete, children }) {
  const [isSwiped, setIsSwiped] = useState(false);
  const offset = useSharedValue(0);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${recordId}`)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiped, true))
        .onChange(({ changeX }) => {
          offset.set(Math.min(0, Math.max(-ACTION_WIDTH, offset.get() + changeX)));
        })
        .onEnd(({ velocityX }) => {
          const shouldOpen = offset.get() + velocityX * VELOCITY_PROJECTION < -ACTION_WIDTH / 2;
          offset.set(
            withTiming(shouldOpen ? -ACTION_WIDTH : 0, TIMING, (isFinished) => {
              if (isFinished && !shouldOpen) scheduleOnRN(setIsSwiped, false);
            }),
          );
        }),
    [offset, recordId],
  );

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function closeRow() {
    offset.set(withTiming(0, TIMING, () => scheduleOnRN(setIsSwiped, false)));
  }

  function handleDelete() {
    offset.set(0);
    setIsSwiped(false);
    onDelete();
  }

  const pressableProps = {
    disabled: isSwiped,
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(),
  };

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        {children(pressableProps)}
        {isSwiped && <SwipeControls onDelete={handleDelete} onClose={closeRow} />}
      </Animated.View>
    </GestureDetector>
  );
}
