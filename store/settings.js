export const APPEARANCES = ['system', 'light', 'dark'];
export const INCOME_FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'yearly'];

export const DEFAULT_SETTINGS = {
  baseCurrency: 'USD',
  exchangeRates: {},
  monthlyIncome: 0,
  // The income as entered. `incomeAmount` is null when it was entered per month.
  incomeAmount: null,
  incomeFrequency: 'monthly',
  appearance: 'system',
  hapticsOn: true,
  areAmountsHidden: false,
  onboardingDone: false,
  isPortfolioIncluded: false,
  projectionYears: 10,
  projectionGrowthPct: 4,
  // Null follows the left over.
  projectionMonthlySaving: null,
  stepGoal: 70_000,
  weightUnit: 'kg',
  readArticleIds: [],
  hiddenDashboardCards: [],
};

export function updateSettings({ settings }, changes) {
  return { settings: { ...settings, ...changes } };
}

/** A null `rate` removes the currency's rate. */
export function setExchangeRate(records, currency, rate) {
  const exchangeRates = { ...records.settings.exchangeRates, [currency]: rate };
  if (rate === null) delete exchangeRates[currency];
  return updateSettings(records, { exchangeRates });
}
