import { addDays, convertDayToDate } from '../../utils/days';
import { createFakeQuote } from '../fakes/quoteData';

/** Returns a `priceCache` that agrees with the fake quote service, fetched yesterday at 16:00. */
export function createScenarioPriceCache(symbols, today) {
  const fetchedAt = convertDayToDate(addDays(today, -1), '16:00').toISOString();
  return Object.fromEntries(
    symbols.map((symbol) => [symbol, { ...createFakeQuote(symbol), quotedAt: null, fetchedAt }]),
  );
}
