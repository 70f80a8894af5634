import { recordPortfolioSnapshot } from './actions';
import { getExchangeRate } from '../../utils/money';
import { hasManualPrice } from '../quotes/symbols';

function hasValuationInputChanged(current, previous) {
  if (current.holdings !== previous.holdings) return true;
  return current.holdings.some((holding) => {
    const { symbol, currency } = holding;
    return (
      (!hasManualPrice(holding) && current.priceCache[symbol] !== previous.priceCache[symbol]) ||
      getExchangeRate(currency, current.settings) !== getExchangeRate(currency, previous.settings)
    );
  });
}

/** Writes today's snapshot after a holding, its price or its exchange rate changes. */
function startPortfolioSnapshots({ store, timeStore }) {
  return store.records.subscribe((current, previous) => {
    // Import, delete-all and a currency conversion bring their own snapshots.
    if (current.portfolioSnapshots !== previous.portfolioSnapshots) return;
    if (hasValuationInputChanged(current, previous)) {
      store.dispatchAutomatic(recordPortfolioSnapshot, timeStore.getState().today);
    }
  });
}

export const portfolioSubscriptions = [startPortfolioSnapshots];
