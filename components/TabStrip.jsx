import { useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

/** Underlined tabs, `[{ value, label }]`, that scroll when they do not fit. */
export function TabStrip({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealSelectedTab({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x + layout.width / 2 - windowWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View>
      <View className="absolute bottom-0 left-4 right-4 h-[1px] bg-divider" />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="tablist" className="grow flex-row justify-between px-3.5">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                className="min-h-11 min-w-11 items-center justify-center px-1.5 active:opacity-60"
                onLayout={isSelected ? revealSelectedTab : undefined}
                onPress={() => onChange(option.value)}
              >
                <Text
                  weight={isSelected ? 'semibold' : 'medium'}
                  tone={isSelected ? 'text' : 'secondary'}
                  className="tracking-[-0.3px]"
                >
                  {option.label}
                </Text>
                {isSelected && (
                  <View className="absolute bottom-0 left-1.5 right-1.5 h-0.5 rounded-full bg-primary" />
                )}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
