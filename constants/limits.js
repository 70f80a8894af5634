export const MAX_NAME_LENGTH = 500;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_NOTE_LENGTH = 100_000;
export const MAX_AMOUNT = 999_999_999_999.99;
export const AMOUNT_DECIMALS = 2;

// Share counts, unit prices and exchange rates.
export const PRECISE_DECIMALS = 8;
export const MAX_SIGNIFICANT_DIGITS = 15;
