import { deleteAsset, deleteNetWorthSnapshot, saveAsset } from './actions';
import { assetSubscriptions } from './subscriptions';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createAppStore } from '../../store/createAppStore';
import { createInitialRecords } from '../../store/initialRecords';
import { updateSettings } from '../../store/settings';
import { buildAsset, buildLiability } from '../../test/builders/assets';
import { buildHolding } from '../../test/builders/portfolio';
import { buildPriceCache } from '../../test/builders/quotes';
import { buildRecords } from '../../test/records';

const TODAY = '2027-01-11';
const EARLIER_SNAPSHOT = { date: '2027-01-08', value: 10_000 };
const SAVED_RECORDS = { assets: [buildAsset()], netWorthSnapshots: [EARLIER_SNAPSHOT] };
const PORTFOLIO_RECORDS = {
  holdings: [buildHolding({ shares: 10 })],
  priceCache: buildPriceCache({ AAPL: 100 }),
};
const INCLUDED_PORTFOLIO_RECORDS = {
  ...PORTFOLIO_RECORDS,
  settings: { isPortfolioIncluded: true },
};

const setPrices = (_records, prices) => ({ priceCache: buildPriceCache(prices) });

async function startStore(records) {
  const initialRecords = buildRecords(records);
  const store = createAppStore({ storage: createMemoryStorage(), initialRecords });
  await store.loadRecords();
  const timeStore = { getState: () => ({ today: TODAY }) };
  assetSubscriptions.forEach((start) => start({ store, timeStore }));
  return store;
}

async function readSnapshots(store) {
  await store.waitUntilIdle();
  return store.records.getState().netWorthSnapshots;
}

describe('records a snapshot', () => {
  test('on the first change of a day', async () => {
    const store = await startStore(SAVED_RECORDS);

    store.dispatch(saveAsset, buildLiability());

    expect(await readSnapshots(store)).toEqual([EARLIER_SNAPSHOT, { date: TODAY, value: 8000 }]);
  });

  test('when the last asset is deleted', async () => {
    const store = await startStore(SAVED_RECORDS);

    store.dispatch(deleteAsset, 'savings');

    expect(await readSnapshots(store)).toEqual([EARLIER_SNAPSHOT, { date: TODAY, value: 0 }]);
  });

  test('when the portfolio is included', async () => {
    const store = await startStore(PORTFOLIO_RECORDS);

    store.dispatch(updateSettings, { isPortfolioIncluded: true });

    expect(await readSnapshots(store)).toEqual([{ date: TODAY, value: 1000 }]);
  });

  test('when the price of an included holding changes', async () => {
    const store = await startStore(INCLUDED_PORTFOLIO_RECORDS);

    store.dispatchAutomatic(setPrices, { AAPL: 101 });

    expect(await readSnapshots(store)).toEqual([{ date: TODAY, value: 1010 }]);
  });

  test('for an edit that follows an import', async () => {
    const store = await startStore();
    await store.replaceRecords(buildRecords({ assets: [buildAsset()] }));

    store.dispatch(saveAsset, buildLiability());

    expect(await readSnapshots(store)).toEqual([{ date: TODAY, value: 8000 }]);
  });
});

describe('records no snapshot', () => {
  test('on launch', async () => {
    const store = await startStore(SAVED_RECORDS);

    expect(await readSnapshots(store)).toEqual([EARLIER_SNAPSHOT]);
  });

  test('on import', async () => {
    const store = await startStore();

    await store.replaceRecords(buildRecords(SAVED_RECORDS));

    expect(await readSnapshots(store)).toEqual([EARLIER_SNAPSHOT]);
  });

  test('on delete-all', async () => {
    const store = await startStore(SAVED_RECORDS);

    await store.replaceRecords(createInitialRecords('USD'));

    expect(await readSnapshots(store)).toEqual([]);
  });

  test('when the history is edited', async () => {
    const store = await startStore(SAVED_RECORDS);

    store.dispatch(deleteNetWorthSnapshot, EARLIER_SNAPSHOT.date);

    expect(await readSnapshots(store)).toEqual([]);
  });

  test('when an action maps over an empty asset list', async () => {
    const store = await startStore();

    store.dispatch(({ assets }) => ({ assets: [...assets] }));

    expect(await readSnapshots(store)).toEqual([]);
  });

  test('for a price change while the portfolio is not included', async () => {
    const store = await startStore({ ...SAVED_RECORDS, ...PORTFOLIO_RECORDS });

    store.dispatchAutomatic(setPrices, { AAPL: 101 });

    expect(await readSnapshots(store)).toEqual([EARLIER_SNAPSHOT]);
  });

  test('while net worth is partial', async () => {
    const store = await startStore({ ...INCLUDED_PORTFOLIO_RECORDS, priceCache: {} });

    store.dispatch(saveAsset, buildAsset());

    expect(await readSnapshots(store)).toEqual([]);
  });
});
