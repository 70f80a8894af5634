import {
  findSp500Company,
  hasTicker,
  listInvestorsHolding,
  listTopAssets,
} from '../../content/markets';
import { roundForStorage } from '../../utils/money';

// Every figure here is invented.
const FIXED_QUOTES = {
  AAPL: { price: 189.5, change: 1.2, changePct: 0.64 },
  ADBE: { price: 402.15, change: -3.41, changePct: -0.84 },
  KO: { price: 62.32, change: -0.18, changePct: -0.29 },
  MSFT: { price: 421.1, change: 2.4, changePct: 0.57 },
  NVDA: { price: 181.2, change: 3.85, changePct: 2.17 },
  V: { price: 300.02, change: 1, changePct: 0.33 },
};

function hashSymbol(symbol) {
  return [...symbol].reduce((hash, letter) => (hash * 7919 + letter.charCodeAt(0)) % 1_000_003, 7);
}

export function isBundledSymbol(symbol) {
  return (
    Boolean(findSp500Company(symbol)) ||
    listTopAssets().some((asset) => asset.symbol === symbol && hasTicker(asset)) ||
    listInvestorsHolding(symbol).length > 0
  );
}

/** Returns a quote that is always the same for `symbol`. */
export function createFakeQuote(symbol) {
  if (FIXED_QUOTES[symbol]) return { symbol, ...FIXED_QUOTES[symbol] };
  const hash = hashSymbol(symbol);
  const price = (2000 + (hash % 48_000)) / 100;
  const changePct = ((hash % 501) - 230) / 100;
  const change = roundForStorage((price * changePct) / (100 + changePct));
  return { symbol, price, change, changePct };
}
