import { assetScenarios } from './assets';
import { billScenarios } from './bills';
import { goalScenarios } from './goals';
import { gymScenarios } from './gym';
import { habitScenarios } from './habits';
import { learnScenarios } from './learn';
import { portfolioScenarios } from './portfolio';
import { createRandom } from './random';
import { reminderScenarios } from './reminders';
import { researchScenarios } from './research';
import { taskScenarios } from './tasks';
import { timetableScenarios } from './timetable';
import { createInitialRecords } from '../../store/initialRecords';

// Each maps a scenario name to `({ today, random, scale }) => collections`.
const FEATURE_SCENARIOS = [
  billScenarios,
  portfolioScenarios,
  assetScenarios,
  goalScenarios,
  researchScenarios,
  learnScenarios,
  taskScenarios,
  habitScenarios,
  reminderScenarios,
  gymScenarios,
  timetableScenarios,
];

/** `name` is `sample`, `large` or `long-text`. `scale` multiplies the record counts of `large`. */
export function createScenarioRecords(name, { today, seed = 1, scale = 1 }) {
  let records = createInitialRecords('USD');
  for (const scenarios of FEATURE_SCENARIOS) {
    const collections = scenarios[name]({ today, scale, random: createRandom(seed) });
    const settings = { ...records.settings, ...collections.settings, onboardingDone: true };
    const priceCache = { ...records.priceCache, ...collections.priceCache };
    records = { ...records, ...collections, settings, priceCache };
  }
  return records;
}
