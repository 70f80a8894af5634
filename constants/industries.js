/** The 11 S&P 500 sectors and Other. Notes, watch items and coverage share this list. */
export const INDUSTRIES = [
  'Communication Services',
  'Consumer Discretionary',
  'Consumer Staples',
  'Energy',
  'Financials',
  'Health Care',
  'Industrials',
  'Information Technology',
  'Materials',
  'Real Estate',
  'Utilities',
  'Other',
];
