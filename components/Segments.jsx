import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Chips } from './Chips';
import { Text } from './Text';
import { RADII, SHADOWS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useHaptics } from '../hooks/useHaptics';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

function SelectionIndicator({ index, count }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={{
        position: 'absolute',
        top: 3,
        bottom: 3,
        left: 0,
        transform: [{ translateX: `${index * 100}%` }],
        width: `${100 / count}%`,
        borderRadius: RADII.tile,
        backgroundColor: colors.raised,
        boxShadow: SHADOWS.raised,
        ...useTransitionStyle('transform'),
      }}
    />
  );
}

/** Chooses one of a few short `options`, `[{ value, label }]`. They wrap at large font scales. */
export function Segments({ label, options, value, onChange, role = 'tab' }) {
  const { isLargeText } = useTheme();
  const playHaptic = useHaptics();
  if (isLargeText) return <Chips {...{ label, options, value, onChange, role }} />;

  function selectOption(option) {
    playHaptic('selection');
    onChange(option.value);
  }

  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View className="rounded-input bg-fill px-[3px]">
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        className="flex-row"
      >
        {selectedIndex >= 0 && <SelectionIndicator index={selectedIndex} count={options.length} />}
        {options.map((option, index) => (
          <Pressable
            key={option.value}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: index === selectedIndex }}
            className="min-h-11 flex-1 items-center justify-center px-0.5 py-1 active:opacity-60"
            onPress={() => selectOption(option)}
          >
            <Text
              variant="caption"
              weight={index === selectedIndex ? 'semibold' : 'medium'}
              tone={index === selectedIndex ? 'text' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
