import { createStore } from 'zustand/vanilla';

import { deleteHolding, saveHolding } from './actions';
import { portfolioSubscriptions } from './subscriptions';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createAppStore } from '../../store/createAppStore';
import { setExchangeRate } from '../../store/settings';
import { buildHolding } from '../../test/builders/portfolio';
import { buildPriceCache } from '../../test/builders/quotes';
import { buildRecords } from '../../test/records';
import { savePrices } from '../quotes/actions';

const EARLIER_SNAPSHOT = { date: '2027-01-08', value: 1260, cost: 1200 };

async function startStore(overrides) {
  const initialRecords = buildRecords({
    holdings: [buildHolding({ shares: 3, avgCost: 400 })],
    priceCache: buildPriceCache({ AAPL: 110 }),
    ...overrides,
  });
  const store = createAppStore({ storage: createMemoryStorage(), initialRecords });
  await store.loadRecords();
  const timeStore = createStore(() => ({ today: '2027-01-11' }));
  portfolioSubscriptions.forEach((start) => start({ store, timeStore }));
  return { ...store, getSnapshots: () => store.records.getState().portfolioSnapshots };
}

test('a launch writes no snapshot', async () => {
  const store = await startStore();

  expect(store.getSnapshots()).toEqual([]);
});

test('refreshes on one day leave one snapshot, of the latest', async () => {
  const store = await startStore();

  store.dispatchAutomatic(savePrices, buildPriceCache({ AAPL: 410 }));
  store.dispatchAutomatic(savePrices, buildPriceCache({ AAPL: 420 }));

  expect(store.getSnapshots()).toEqual([{ date: '2027-01-11', value: 1260, cost: 1200 }]);
});

test('a refresh of a symbol that is not held writes no snapshot', async () => {
  const store = await startStore();

  store.dispatchAutomatic(savePrices, buildPriceCache({ KO: 62 }));

  expect(store.getSnapshots()).toEqual([]);
});

test('editing a holding after a split leaves earlier snapshots', async () => {
  const store = await startStore({ portfolioSnapshots: [EARLIER_SNAPSHOT] });

  store.dispatch(saveHolding, buildHolding({ shares: 12, avgCost: 100 }));

  expect(store.getSnapshots()).toEqual([
    { date: '2027-01-08', value: 1260, cost: 1200 },
    { date: '2027-01-11', value: 1320, cost: 1200 },
  ]);
});

test.each([
  ['a price', { symbol: 'BBB' }],
  ['a rate', { symbol: 'BBB', manualPrice: 5, currency: 'EUR' }],
])('no snapshot is written while a holding lacks %s', async (_name, fields) => {
  const store = await startStore();

  store.dispatch(saveHolding, buildHolding(fields));

  expect(store.getSnapshots()).toEqual([]);
});

test('entering the missing rate writes the snapshot', async () => {
  const store = await startStore({ holdings: [buildHolding({ avgCost: 100, currency: 'EUR' })] });

  store.dispatch(setExchangeRate, 'EUR', 1.5);

  expect(store.getSnapshots()).toEqual([{ date: '2027-01-11', value: 1650, cost: 1500 }]);
});

test('deleting the last holding brings the history to zero', async () => {
  const store = await startStore();

  store.dispatch(deleteHolding, 'aapl');

  expect(store.getSnapshots()).toEqual([{ date: '2027-01-11', value: 0, cost: 0 }]);
});

test.each([
  ['an import', { holdings: [buildHolding({ manualPrice: 5 })] }],
  ['delete-all', {}],
])('%s writes no snapshot', async (_name, overrides) => {
  const store = await startStore();

  await store.replaceRecords(buildRecords(overrides));

  expect(store.getSnapshots()).toEqual([]);
});
