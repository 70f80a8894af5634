import { number, object } from 'yup';

import { DEFAULT_SETTINGS } from '../../store/settings';
import { amountSchema, createIntegerSchema, createTest } from '../../utils/fieldSchemas';

const GROWTH_PCT_RANGE = { min: -5, max: 15 };

const isGrowthInRange = (value) => value >= GROWTH_PCT_RANGE.min && value <= GROWTH_PCT_RANGE.max;

export const projectionSettingsSchema = object({
  projectionYears: createIntegerSchema(1, 40).default(DEFAULT_SETTINGS.projectionYears),
  projectionGrowthPct: number()
    .test(createTest('range', isGrowthInRange, GROWTH_PCT_RANGE))
    .default(DEFAULT_SETTINGS.projectionGrowthPct),
  projectionMonthlySaving: amountSchema
    .nullable()
    .default(DEFAULT_SETTINGS.projectionMonthlySaving),
});
