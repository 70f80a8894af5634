import { formatIndustry, suggestIndustry } from './industries';
import { buildWatchItem } from '../../test/builders/research';
import { buildRecords } from '../../test/records';

test.each([
  ['Information Technology', 'Technology'],
  ['health care ', 'Health care'],
  ['', 'Other'],
  ['Chips: fabs & tools', 'Chips: fabs & tools'],
  ['constructor', 'constructor'],
])('formatIndustry shows "%s" as "%s"', (industry, expected) => {
  expect(formatIndustry(industry)).toBe(expected);
});

test.each([
  ['the S&P sector', 'KO', 'Consumer Staples'],
  ["the user's earlier choice", 'AAPL', 'Energy'],
  ['Other for an unknown symbol', 'NESN.SW', 'Other'],
])('suggestIndustry gives %s', (_, symbol, expected) => {
  const records = buildRecords({ watchItems: [buildWatchItem({ industry: 'Energy' })] });

  expect(suggestIndustry(records, symbol)).toBe(expected);
});
