import { memoizeByArguments } from './memoize';

/** Constructing an Intl.NumberFormat is slow on Android, so each combination is built once. */
export const getNumberFormat = memoizeByArguments((locale, minDecimals, maxDecimals, currency) => {
  const currencyOptions = currency ? { style: 'currency', currency } : {};
  return new Intl.NumberFormat(locale, {
    ...currencyOptions,
    minimumFractionDigits: minDecimals,
    maximumFractionDigits: maxDecimals,
  });
});

// The zero of each script whose digits a phone keypad can produce: Arabic, Persian, Devanagari,
// Bengali and Myanmar.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

function convertDigitToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : character;
}

/** Maps digits, separators, spaces and minus signs to ASCII, and drops direction marks. */
export function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u1049]/g, convertDigitToAscii)
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ',')
    .replaceAll('\u2019', "'")
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads the separators from a sample, because Hermes on iOS has no `formatToParts`. */
export const getSeparators = memoizeByArguments((locale) => {
  const marks = normalizeNumberText(getNumberFormat(locale, 1, 1).format(1234567.5)).match(/\D/g);
  return { decimal: marks.at(-1), grouping: marks.length > 1 ? marks[0] : null };
});
