import { ACCENT_TONES } from '../constants/theme';

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** Returns an accent palette key that is always the same for `text`. */
export function getAccentTone(text) {
  const codeSum = [...text].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return ACCENT_TONES[codeSum % ACCENT_TONES.length];
}
