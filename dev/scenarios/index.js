import { billScenarios } from './bills';
import { createRandom } from './random';
import { createInitialRecords } from '../../store/initialRecords';

// Each maps a scenario name to `({ today, random, scale }) => collections`.
const FEATURE_SCENARIOS = [billScenarios];

/** `name` is `sample`, `large` or `long-text`. `scale` multiplies the record counts of `large`. */
export function createScenarioRecords(name, { today, seed = 1, scale = 1 }) {
  let records = createInitialRecords('USD');
  for (const scenarios of FEATURE_SCENARIOS) {
    const collections = scenarios[name]({ today, scale, random: createRandom(seed) });
    const settings = { ...records.settings, ...collections.settings, onboardingDone: true };
    records = { ...records, ...collections, settings };
  }
  return records;
}
