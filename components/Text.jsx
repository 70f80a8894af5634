import { Text as NativeText } from 'react-native';

import { TEXT_VARIANTS } from '../constants/theme';

// Tailwind generates only the class names that appear whole in the source.
const VARIANT_CLASSES = {
  figure: 'text-figure tracking-[-0.8px]',
  title: 'text-title tracking-[-0.5px]',
  subtitle: 'text-subtitle tracking-[-0.3px]',
  heading: 'text-heading',
  prose: 'text-prose',
  body: 'text-body',
  caption: 'text-caption',
  cell: 'text-cell',
  axis: 'text-axis',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  text: 'text-text',
  secondary: 'text-secondary',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  positive: 'text-positive',
  negative: 'text-negative',
  warning: 'text-warning',
  violet: 'text-violet',
  blue: 'text-blue',
  teal: 'text-teal',
  amber: 'text-amber',
  rose: 'text-rose',
  slate: 'text-slate',
  white: 'text-white',
  toastAction: 'text-toastAction',
  heroSecondary: 'text-heroSecondary',
  heroAction: 'text-heroAction',
};

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** A nested Text does not inherit: give it the same `variant` as its parent. */
export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  tone = 'text',
  isTabular = false,
  className = '',
  style,
  ...props
}) {
  return (
    <NativeText
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? { ...TABULAR_STYLE, ...style } : style}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...props}
    />
  );
}
