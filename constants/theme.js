// Design tokens. Tailwind classes and SVG charts both read these values.

const light = {
  background: '#F7F5FC',
  card: 'rgba(255, 255, 255, 0.72)',
  cardBorder: 'rgba(255, 255, 255, 0.95)',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  tabBar: 'rgba(255, 255, 255, 0.94)',
  fill: 'rgba(60, 40, 130, 0.07)',
  divider: 'rgba(30, 20, 70, 0.08)',
  outline: '#8A85A0',
  scrim: 'rgba(15, 7, 26, 0.5)',
  text: '#1B1630',
  secondary: '#5D5775',
  primary: '#6D35E0',
  onPrimary: '#FFFFFF',
  positive: '#047553',
  negative: '#C42B3C',
  warning: '#9A5006',
  banner: '#FFF4DE',
  violet: '#7C3AED',
  blue: '#1D58D8',
  teal: '#0F766E',
  amber: '#A64B07',
  rose: '#C81E5B',
  slate: '#5B6478',
  orchid: '#A21CAF',
  toast: '#221A3A',
  toastAction: '#C4B1FF',
  white: '#FFFFFF',
  heroSecondary: '#EDE6FF',
  heroDivider: 'rgba(255, 255, 255, 0.2)',
  heroAccent: '#6EE7B7',
  heroAction: '#5B21B6',
};

const dark = {
  ...light,
  background: '#0F071A',
  card: 'rgba(255, 255, 255, 0.06)',
  cardBorder: 'rgba(255, 255, 255, 0.09)',
  surface: '#1C1430',
  raised: 'rgba(255, 255, 255, 0.16)',
  tabBar: 'rgba(33, 24, 56, 0.96)',
  fill: 'rgba(255, 255, 255, 0.08)',
  divider: 'rgba(255, 255, 255, 0.08)',
  outline: '#857E9F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F3F0FB',
  secondary: '#ABA4C4',
  primary: '#B49BFF',
  onPrimary: '#1A0B3B',
  positive: '#4ADEA5',
  negative: '#FF8A96',
  warning: '#FBBF55',
  banner: '#33240F',
  violet: '#B49BFF',
  blue: '#7DB0FF',
  teal: '#4FD8C4',
  amber: '#FBBF55',
  rose: '#FF8FB5',
  slate: '#A9B2C6',
  orchid: '#F0ABFC',
  toast: '#3A2D5E',
};

export const PALETTES = { light, dark };

export const GLOWS = {
  light: [
    { color: '#8B5CF6', opacity: 0.24 },
    { color: '#38BDF8', opacity: 0.15 },
  ],
  dark: [
    { color: '#7C3AED', opacity: 0.34 },
    { color: '#0E74B4', opacity: 0.18 },
  ],
};

export const HERO_GRADIENT = ['#7C3AED', '#4C1FB8'];

// `boxShadow` values. Android draws `elevation` through a translucent fill.
export const SHADOWS = {
  card: '0 6px 18px rgba(60, 30, 140, 0.06)',
  raised: '0 1px 4px rgba(20, 10, 50, 0.14)',
  floating: '0 8px 24px rgba(30, 10, 80, 0.18)',
};

/** Palette keys that distinguish categories. */
export const ACCENT_TONES = ['violet', 'blue', 'amber', 'teal', 'rose', 'slate'];

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** `maxScale` caps the system font scale for text that is already large or sits in a fixed grid. */
export const TEXT_VARIANTS = {
  figure: { size: 36, lineHeight: 42, weight: 'bold', maxScale: 1 },
  title: { size: 26, lineHeight: 32, weight: 'bold', maxScale: 1.2 },
  subtitle: { size: 21, lineHeight: 26, weight: 'bold', maxScale: 1.4 },
  heading: { size: 17, lineHeight: 22, weight: 'semibold' },
  prose: { size: 16, lineHeight: 25, weight: 'regular' },
  body: { size: 15, lineHeight: 21, weight: 'regular' },
  caption: { size: 13, lineHeight: 18, weight: 'regular' },
  cell: { size: 15, lineHeight: 20, weight: 'medium', maxScale: 1.2 },
  axis: { size: 11, lineHeight: 14, weight: 'medium', maxScale: 1.15 },
};

export const RADII = { hero: 28, card: 24, button: 18, input: 16, tile: 13 };

export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 220;
