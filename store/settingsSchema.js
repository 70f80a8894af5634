import { array, boolean, mixed, number, object, string } from 'yup';

import { APPEARANCES, DEFAULT_SETTINGS, INCOME_FREQUENCIES } from './settings';
import {
  amountSchema,
  createIntegerSchema,
  createTest,
  currencySchema,
  exchangeRateSchema,
} from '../utils/fieldSchemas';

const GROWTH_PCT_RANGE = { min: -5, max: 15 };

const isGrowthInRange = (value) => value >= GROWTH_PCT_RANGE.min && value <= GROWTH_PCT_RANGE.max;

const isValidValue = (schema, value) => schema.isValidSync(value, { strict: true });

const isRateTable = (rates) =>
  typeof rates === 'object' &&
  !Array.isArray(rates) &&
  Object.entries(rates).every(
    ([currency, rate]) =>
      isValidValue(currencySchema, currency) && isValidValue(exchangeRateSchema, rate),
  );

const textListSchema = array().test(
  createTest('textList', (items) => items.every((item) => typeof item === 'string')),
);

const FIELD_SCHEMAS = {
  baseCurrency: currencySchema,
  exchangeRates: mixed().test(createTest('rateTable', isRateTable)),
  monthlyIncome: amountSchema,
  incomeAmount: amountSchema.nullable(),
  incomeFrequency: string().oneOf(INCOME_FREQUENCIES),
  appearance: string().oneOf(APPEARANCES),
  hapticsOn: boolean(),
  areAmountsHidden: boolean(),
  onboardingDone: boolean(),
  isPortfolioIncluded: boolean(),
  projectionYears: createIntegerSchema(1, 40),
  projectionGrowthPct: number().test(createTest('range', isGrowthInRange, GROWTH_PCT_RANGE)),
  projectionMonthlySaving: amountSchema.nullable(),
  readArticleIds: textListSchema,
  hiddenDashboardCards: textListSchema,
};

/** Every setting except those of `gymSettingsSchema`. Each is optional and has its default. */
export const settingsSchema = object(
  Object.fromEntries(
    Object.entries(FIELD_SCHEMAS).map(([name, schema]) => [
      name,
      schema.default(DEFAULT_SETTINGS[name]),
    ]),
  ),
);
