import { suggestCompanies } from './suggestions';
import { isMarketLabel, normalizeSymbol } from './symbols';
import { hasTicker, listTopAssets } from '../../content/markets';

test.each([
  [' aapl ', 'AAPL'],
  ['brk-b', 'BRK.B'],
  ['vod.l', 'VOD.L'],
  ['BTC-USD', 'BTC-USD'],
])('"%s" is stored as %s', (text, expected) => {
  expect(normalizeSymbol(text)).toBe(expected);
});

test('every bundled asset without a ticker is a market label', () => {
  const assetsWithoutTicker = listTopAssets().filter((asset) => !hasTicker(asset));

  expect(assetsWithoutTicker.filter(({ symbol }) => !isMarketLabel(symbol))).toEqual([]);
});

test.each([
  ['aap', 'AAPL'],
  ['apple', 'AAPL'],
  ['hathaway', 'BRK.B'],
  ['v', 'V'],
])('the first suggestion for "%s" is %s', (text, expectedSymbol) => {
  expect(suggestCompanies(text)[0].symbol).toBe(expectedSymbol);
});

test.each(['', ' ', 'ZZZZ9'])('"%s" has no suggestion', (text) => {
  expect(suggestCompanies(text)).toEqual([]);
});
