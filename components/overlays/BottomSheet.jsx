import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { SheetHeader } from './SheetHeader';

const MAX_HEIGHT = '88%';
const SCRIM_ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const SHEET_ENTERING = SlideInDown.duration(ANIMATION_DURATION_MS);

function SheetOption({ option, onClose }) {
  const { label, description, icon, tone, isDestructive, isSelected, onSelect } = option;
  return (
    <ListRow
      className="mx-1 rounded-input"
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      leading={icon && <IconTile icon={icon} tone={isDestructive ? 'negative' : tone} />}
      title={label}
      titleTone={isDestructive ? 'negative' : 'text'}
      subtitle={description}
      accessory={isSelected && <Icon icon={Check} tone="primary" strokeWidth={2.4} />}
      onPress={() => {
        onClose();
        onSelect?.();
      }}
    />
  );
}

function SheetBody({ sheet: { title, message, options = [], renderContent, isTall }, onClose }) {
  const header = <SheetHeader title={title} onClose={onClose} />;
  if (isTall) {
    return (
      <>
        {header}
        {renderContent(onClose)}
      </>
    );
  }
  // The header scrolls too, because a title can be a record's name of any length.
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      {Boolean(message) && (
        <Text tone="secondary" className="px-5 pb-3">
          {message}
        </Text>
      )}
      {renderContent && <View className="px-5">{renderContent(onClose)}</View>}
      {options.map((option, index) => (
        <SheetOption key={index} option={option} onClose={onClose} />
      ))}
    </ScrollView>
  );
}

export function BottomSheet({ sheet, onClose }) {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;

  useHardwareBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View className="absolute inset-0 justify-end overflow-hidden">
      <Animated.View entering={SCRIM_ENTERING} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={onClose} />
      </Animated.View>
      <Animated.View
        entering={SHEET_ENTERING}
        style={sheet.isTall ? { height: MAX_HEIGHT } : { maxHeight: MAX_HEIGHT }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={sheet.title}
          onAccessibilityEscape={onClose}
          className="shrink grow rounded-t-hero bg-surface"
          style={{ paddingBottom }}
        >
          <SheetBody sheet={sheet} onClose={onClose} />
        </View>
      </Animated.View>
    </View>
  );
}
