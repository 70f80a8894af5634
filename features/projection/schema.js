import { settingsSchema } from '../../store/settingsSchema';

export const projectionSettingsSchema = settingsSchema.pick([
  'projectionYears',
  'projectionGrowthPct',
  'projectionMonthlySaving',
]);
