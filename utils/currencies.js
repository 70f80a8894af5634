import isoCurrencies from 'currency-codes/data';

// ISO 4217 also assigns codes to metals, accounting units and tests.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

// Introduced after the package's last update.
const CARIBBEAN_GUILDER = { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 };

export const CURRENCIES = [...isoCurrencies, CARIBBEAN_GUILDER]
  .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimalCount: digits }));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function findCurrency(code) {
  return CURRENCIES_BY_CODE.get(code);
}

export function getCurrencyDecimalCount(code) {
  return findCurrency(code)?.decimalCount ?? 2;
}
