import { memo } from 'react';

import { useTheme } from '../context/ThemeContext';

/** `icon` is a Lucide component and `tone` a palette key. Icons are decorative: label the control. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'text',
  size = 20,
  strokeWidth = 1.9,
}) {
  const { colors } = useTheme();
  return <Glyph color={colors[tone]} size={size} strokeWidth={strokeWidth} />;
});
