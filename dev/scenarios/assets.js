import { LONG_TEXT } from './longText';
import { ASSET_CATEGORIES } from '../../features/assets/constants';
import { calculateNetWorth } from '../../features/assets/netWorth';
import { createRange } from '../../utils/collections';
import { addDays, convertDayToDate } from '../../utils/days';
import { roundForStorage } from '../../utils/money';

const SAMPLE_ASSETS = [
  // name, category, value, days since the update, isLiability
  ['Savings account', 'cash', 12_400, 3],
  ['Current account', 'cash', 3220, 0],
  ['Hatchback', 'vehicle', 12_000, 45],
  ['Brokerage account', 'investment', 24_830, 6],
  ['Workplace pension', 'pension', 41_200, 11],
  ['Car loan', 'vehicle', 6400, 11, true],
  ['Credit card', 'other', 800, 1, true],
];

const LONG_TEXT_ASSETS = [
  [LONG_TEXT, 'cash', 1000, 0],
  ['Flat', 'property', 1_000_000, 400],
  ['Mortgage', 'property', 2_235_567.89, 2, true],
];

function createAssets(rows, today) {
  return rows.map(([name, category, value, dayCount, isLiability = false], index) => ({
    id: `a${index}`,
    name,
    category,
    value,
    isLiability,
    updatedAt: convertDayToDate(addDays(today, -dayCount), '00:00').toISOString(),
  }));
}

/** Walks back from today's net worth. `stepPct` is the range of the rise between two snapshots. */
function createHistory(assets, { today, random }, { count, intervalDays, stepPct }) {
  const snapshots = [];
  let value = calculateNetWorth({ assets }).total.toNumber();
  for (let index = 0; index < count; index += 1) {
    snapshots.push({ date: addDays(today, -index * intervalDays), value: roundForStorage(value) });
    const risePct = stepPct.min + random.getFraction() * (stepPct.max - stepPct.min);
    value = Math.round(value - (Math.abs(value) * risePct) / 100);
  }
  return snapshots.reverse();
}

function createCollections(rows, context, historyOptions) {
  const assets = createAssets(rows, context.today);
  return { assets, netWorthSnapshots: createHistory(assets, context, historyOptions) };
}

export const assetScenarios = {
  sample: (context) =>
    createCollections(SAMPLE_ASSETS, context, {
      count: 54,
      intervalDays: 7,
      stepPct: { min: -0.7, max: 1.5 },
    }),

  large(context) {
    const { random, scale } = context;
    const rows = createRange(200 * scale).map((index) => [
      `Account ${index + 1}`,
      random.pickItem(ASSET_CATEGORIES),
      random.getAmount(100, 20_000),
      random.getInteger(0, 400),
      index % 8 === 7,
    ]);
    const stepPct = { min: -0.6, max: 0.7 };
    return createCollections(rows, context, { count: 1826, intervalDays: 1, stepPct });
  },

  'long-text': (context) =>
    createCollections(LONG_TEXT_ASSETS, context, {
      count: 8,
      intervalDays: 30,
      stepPct: { min: -3, max: 2 },
    }),
};
