import { TextInput } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** A bare TextInput in the app's type and colours. Its container draws the box and the focus. */
export function Input({ isLarge = false, className = '', ...props }) {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      // A size without a line height: iOS misplaces single-line text that has one.
      className={`min-h-12 min-w-0 flex-1 py-3 text-text outline-none ${isLarge ? 'font-bold text-[26px]' : 'font-regular text-[1rem]'} ${className}`}
      maxFontSizeMultiplier={isLarge ? 1.2 : undefined}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.primary}
      keyboardAppearance={colorScheme}
      {...props}
    />
  );
}
