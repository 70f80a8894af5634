/** `pricesBySymbol` holds cached prices; see prices.js. */
export function savePrices({ priceCache }, pricesBySymbol) {
  return { priceCache: { ...priceCache, ...pricesBySymbol } };
}
