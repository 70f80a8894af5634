import { createPersistence } from './persistence';
import { MANIFEST_KEY } from './storageFormat';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { createFaultyStorage } from '../test/faultyStorage';
import { buildRecords } from '../test/records';
import { createRange } from '../utils/collections';

const FAULTS = ['crash', 'reject', 'rejectAfterWrite'];

// `notes` spans two chunks, so a multiSet can be applied in part within one collection.
const buildVersion = (version) => ({ bills: [version], notes: [version, 'x'.repeat(300_000)] });
const loadFromDisk = (disk) => createPersistence(createMemoryStorage(disk)).loadCollections();

async function createDisk(collections) {
  const disk = new Map();
  await createPersistence(createMemoryStorage(disk)).saveCollections(collections);
  return disk;
}

/** Saves each version in turn under `faults`, then reports what the next launch finds. */
async function saveWithFaults(initialDisk, versions, faults) {
  const disk = new Map(initialDisk);
  const storage = createFaultyStorage(disk, faults);
  const persistence = createPersistence(storage);
  if (disk.size > 0) await persistence.loadCollections();
  for (const version of versions) {
    await persistence.saveCollections(buildVersion(version)).catch(() => {});
  }
  const { bills, notes } = await loadFromDisk(disk);
  return { stepCount: storage.getStepCount(), loaded: `${bills?.[0]} ${notes?.[0]}` };
}

describe('an interrupted save', () => {
  test.each(FAULTS)('leaves the old or the new data after "%s" at any step', async (fault) => {
    const disk = await createDisk(buildVersion('old'));
    const { stepCount } = await saveWithFaults(disk, ['new'], {});

    const outcomes = new Set();
    for (const step of createRange(stepCount)) {
      outcomes.add((await saveWithFaults(disk, ['new'], { [step]: fault })).loaded);
    }

    expect(outcomes).toEqual(new Set(['old old', 'new new']));
  });

  test.each(FAULTS)('leaves one whole version when the retry meets "%s"', async (retryFault) => {
    const disk = await createDisk(buildVersion('old'));
    const { stepCount } = await saveWithFaults(disk, ['new', 'retry'], {});

    const outcomes = new Set();
    for (const firstFault of ['reject', 'rejectAfterWrite']) {
      for (const firstStep of createRange(stepCount / 2)) {
        for (const distance of createRange(stepCount)) {
          const faults = { [firstStep]: firstFault, [firstStep + distance + 1]: retryFault };
          outcomes.add((await saveWithFaults(disk, ['new', 'retry'], faults)).loaded);
        }
      }
    }

    expect(outcomes).toEqual(new Set(['old old', 'new new', 'retry retry']));
  });

  test('leaves empty or whole storage after a crash at any step of the first save', async () => {
    const { stepCount } = await saveWithFaults(new Map(), ['new'], {});

    const outcomes = new Set();
    for (const step of createRange(stepCount + 1)) {
      outcomes.add((await saveWithFaults(new Map(), ['new'], { [step]: 'crash' })).loaded);
    }

    expect(outcomes).toEqual(new Set(['undefined undefined', 'new new']));
  });
});

describe('saveCollections', () => {
  test('rewrites only the changed collection and removes its previous revision', async () => {
    const storage = createMemoryStorage();
    const persistence = createPersistence(storage);
    const goals = [];
    await persistence.saveCollections({ bills: [], goals });

    await persistence.saveCollections({ bills: [1], goals });

    expect(await storage.getAllKeys()).toEqual([
      MANIFEST_KEY,
      'evenkeel:1:goals:0',
      'evenkeel:2:bills:0',
    ]);
  });

  test('never splits a surrogate pair between chunks', async () => {
    const disk = await createDisk({ notes: [`x${'😀'.repeat(200_000)}`] });

    expect([...disk.values()].map((value) => value.isWellFormed())).toEqual([true, true, true]);
  });

  test('keeps the manifest below 1,024 characters after a billion saves', async () => {
    const storage = createMemoryStorage(new Map([['evenkeel:999999999:bills:0', '[]']]));

    await createPersistence(storage).saveCollections(buildRecords());

    expect(storage.values.get(MANIFEST_KEY).length).toBeLessThan(1024);
  });
});

describe('loadCollections', () => {
  test.each([
    ['an unparsable chunk', (disk) => disk.set('evenkeel:1:bills:0', '[{'), 'damaged'],
    ['a missing chunk', (disk) => disk.delete('evenkeel:1:notes:1'), 'damaged'],
    ['chunks without a manifest', (disk) => disk.delete(MANIFEST_KEY), 'damaged'],
    ['a manifest without fields', (disk) => disk.set(MANIFEST_KEY, '{}'), 'damaged'],
    ['a newer version', (disk) => disk.set(MANIFEST_KEY, '{"schemaVersion":99}'), 'newerVersion'],
  ])('rejects %s', async (_description, damageDisk, reason) => {
    const disk = await createDisk(buildVersion('old'));
    damageDisk(disk);

    await expect(loadFromDisk(disk)).rejects.toMatchObject({ reason });
  });
});
