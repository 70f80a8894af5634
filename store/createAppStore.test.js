import { createAppStore } from './createAppStore';
import { createInitialRecords } from './initialRecords';
import { createPersistence } from './persistence';
import { updateSettings } from './settings';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { buildRecords } from '../test/records';

async function loadStore(storage = createMemoryStorage()) {
  const store = createAppStore({ storage, initialRecords: createInitialRecords('USD') });
  await store.loadRecords();
  return { store, storage };
}

const readStoredIncome = async (storage) =>
  (await createPersistence(storage).loadCollections()).settings.monthlyIncome;

test('writes nothing while loading', async () => {
  const { storage } = await loadStore();

  expect(storage.values.size).toBe(0);
});

test('enters recovery when a collection has the wrong type', async () => {
  const storage = createMemoryStorage();
  await createPersistence(storage).saveCollections({ bills: {} });

  const { store } = await loadStore(storage);

  expect(store.status.getState()).toMatchObject({ phase: 'recovery', recoveryReason: 'damaged' });
});

test('merges the edits made during a save into one further save', async () => {
  const { store, storage } = await loadStore();
  const multiSet = jest.spyOn(storage, 'multiSet');
  store.dispatch(updateSettings, { monthlyIncome: 1 });
  await Promise.resolve();

  store.dispatch(updateSettings, { monthlyIncome: 2 });
  store.dispatch(updateSettings, { monthlyIncome: 3 });
  await store.waitUntilIdle();

  expect(multiSet).toHaveBeenCalledTimes(2);
  expect(await readStoredIncome(storage)).toBe(3);
});

test.each([
  ['an income', { monthlyIncome: 3000 }, true],
  ['an appearance', { appearance: 'dark' }, false],
])('after saving %s, onboardingDone is as expected', async (_description, changes, expected) => {
  const { store } = await loadStore();

  store.dispatch(updateSettings, changes);

  expect(store.records.getState().settings.onboardingDone).toBe(expected);
});

test.each([
  ['dispatch', updateSettings, 1],
  ['dispatch', () => ({}), 0],
  ['dispatchAutomatic', updateSettings, 0],
])(
  'userChangeCount counts only a dispatch that changes records, case %#',
  async (method, action, expected) => {
    const { store } = await loadStore();

    store[method](action, { appearance: 'dark' });

    expect(store.status.getState().userChangeCount).toBe(expected);
  },
);

test('a first launch on a full disk becomes ready', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  const store = createAppStore({ storage, initialRecords: createInitialRecords('USD') });

  await store.loadRecords({ onEmptyStorage: () => {} });

  expect(store.status.getState().phase).toBe('ready');
});

describe('replaceRecords', () => {
  const newRecords = buildRecords({ settings: { monthlyIncome: 9 } });

  test('discards an edit made while it is in flight', async () => {
    const { store, storage } = await loadStore();

    store.replaceRecords(newRecords);
    store.dispatch(updateSettings, { monthlyIncome: 1 });
    await store.waitUntilIdle();

    expect(await readStoredIncome(storage)).toBe(9);
  });

  test('keeps the previous records when a commit rejects after reaching the disk', async () => {
    const { store, storage } = await loadStore();
    store.dispatch(updateSettings, { monthlyIncome: 1 });
    await store.waitUntilIdle();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      storage.values.set(key, value);
      throw new Error('Disk is full');
    });

    await expect(store.replaceRecords(newRecords)).rejects.toThrow('Disk is full');
    await store.waitUntilIdle();

    expect(store.records.getState().settings.monthlyIncome).toBe(1);
    expect(await readStoredIncome(storage)).toBe(1);
  });
});
