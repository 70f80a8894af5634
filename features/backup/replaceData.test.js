import { deleteAllData } from './deleteAllData';
import { parseImport } from './import/parseImport';
import { openRecords } from './openRecords';
import { replaceData } from './replaceData';
import { listRestorePoints, saveDailyRestorePoint } from './restorePoints';
import { createFakeFiles } from '../../dev/fakes/files';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import { createAppStore } from '../../store/createAppStore';
import { createInitialRecords } from '../../store/initialRecords';
import { createPersistence } from '../../store/persistence';
import { buildBill } from '../../test/builders/bills';
import { createFaultyStorage } from '../../test/faultyStorage';
import { buildRecords } from '../../test/records';
import { createRange } from '../../utils/collections';

const OLD_RECORDS = buildRecords({ settings: { monthlyIncome: 1 }, bills: [buildBill()] });
const NEW_RECORDS = buildRecords({
  settings: { monthlyIncome: 2 },
  billSections: [{ id: 'car', name: 'Car', order: 0 }],
  bills: [buildBill({ id: 'fuel', sectionId: 'car' })],
});

async function launchStore(storage, files = createFakeFiles()) {
  let milliseconds = 0;
  const services = {
    storage,
    files,
    secureStorage: createFakeSecureStorage(),
    region: { getCurrency: () => 'USD' },
    clock: { getNow: () => new Date((milliseconds += 1)) },
  };
  const store = createAppStore({ storage, initialRecords: createInitialRecords('USD') });
  await openRecords({ services, store });
  return { services, store };
}

async function launchWithOldRecords(faults) {
  const disk = new Map();
  await createPersistence(createMemoryStorage(disk)).saveCollections(OLD_RECORDS);
  return { disk, ...(await launchStore(createFaultyStorage(disk, faults))) };
}

const listKinds = async (files) => (await listRestorePoints(files)).map(({ kind }) => kind);

describe.each([
  ['an import', (appContext) => replaceData(appContext, NEW_RECORDS), NEW_RECORDS],
  ['delete-all', deleteAllData, createInitialRecords('USD')],
])('%s', (_description, runReplacement, newRecords) => {
  test.each(['crash', 'reject', 'rejectAfterWrite'])(
    'leaves the old or the new records, whole, after a %s at any storage step',
    async (fault) => {
      const faultlessApp = await launchWithOldRecords();
      await runReplacement(faultlessApp);

      for (const step of createRange(faultlessApp.services.storage.getStepCount())) {
        const app = await launchWithOldRecords({ [step]: fault });
        await runReplacement(app).catch(() => {});
        await app.store.waitUntilIdle();

        const { store } = await launchStore(createMemoryStorage(app.disk), app.services.files);
        const records = { ...store.records.getState(), exportStatus: {} };
        expect(store.status.getState().phase).toBe('ready');
        expect([OLD_RECORDS, newRecords]).toContainEqual(records);
      }
    },
  );
});

test('saves the replaced records as a restore point', async () => {
  const app = await launchWithOldRecords();

  await replaceData(app, NEW_RECORDS);

  const [text] = app.services.files.cachedFiles.values();
  expect(OLD_RECORDS).toMatchObject((await parseImport(text)).collections);
});

test('keeps three restore points of replaced records, apart from the daily ones', async () => {
  const app = await launchWithOldRecords();
  await saveDailyRestorePoint(app.services.files, OLD_RECORDS, new Date(0));

  for (let count = 0; count < 4; count += 1) await replaceData(app, NEW_RECORDS);

  expect(await listKinds(app.services.files)).toEqual([
    'replaced',
    'replaced',
    'replaced',
    'daily',
  ]);
});

test('keeps the oldest restore point when the commit fails', async () => {
  const app = await launchWithOldRecords();
  for (let count = 0; count < 3; count += 1) await replaceData(app, NEW_RECORDS);
  const oldestPoint = (await listRestorePoints(app.services.files)).at(-1);
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk is full'));

  await expect(replaceData(app, OLD_RECORDS)).rejects.toMatchObject({ reason: 'saveFailed' });

  expect(await listRestorePoints(app.services.files)).toContainEqual(oldestPoint);
});

test('changes nothing when the restore point cannot be written', async () => {
  const app = await launchWithOldRecords();
  const expectedDisk = new Map(app.disk);
  jest.spyOn(app.services.files, 'writeCachedFile').mockRejectedValue(new Error('Disk is full'));

  const replacement = replaceData(app, NEW_RECORDS);

  await expect(replacement).rejects.toMatchObject({ reason: 'restorePointFailed' });
  expect(app.disk).toEqual(expectedDisk);
});

test.each([
  ['an import', false],
  ['a restore', true],
])('after %s, hasUnexportedChanges is %s', async (_description, isRestore) => {
  const app = await launchWithOldRecords();

  await replaceData(app, NEW_RECORDS, { isRestore });

  expect(app.store.records.getState().exportStatus.hasUnexportedChanges).toBe(isRestore);
});
