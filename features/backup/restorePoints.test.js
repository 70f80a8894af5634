import { listRestorePoints, removeAllRestorePoints, saveDailyRestorePoint } from './restorePoints';
import { createFakeFiles } from '../../dev/fakes/files';
import { buildRecords } from '../../test/records';

async function saveDailyPoints(localTimes) {
  const files = createFakeFiles();
  for (const time of localTimes) await saveDailyRestorePoint(files, buildRecords(), new Date(time));
  return files;
}

const createJanuaryTimes = (days) => days.map((day) => `2027-01-${day}T09:00`);

const listDaysOfMonth = async (files) =>
  (await listRestorePoints(files)).map(({ savedAt }) => savedAt.getDate());

test('keeps the seven newest daily points', async () => {
  const files = await saveDailyPoints(createJanuaryTimes([10, 11, 12, 13, 14, 15, 16, 17]));

  expect(await listDaysOfMonth(files)).toEqual([17, 16, 15, 14, 13, 12, 11]);
});

test('a later point replaces the earlier one of the same local day', async () => {
  setTimeZone('America/Los_Angeles');

  const files = await saveDailyPoints(['2027-01-10T09:00', '2027-01-10T23:00']);

  expect((await listRestorePoints(files)).map(({ savedAt }) => savedAt.getHours())).toEqual([23]);
});

test('keeps the new point after the clock has moved back', async () => {
  const files = await saveDailyPoints(createJanuaryTimes([21, 22, 23, 24, 25, 26, 27, 10]));

  expect(await listDaysOfMonth(files)).toEqual([27, 26, 25, 24, 23, 22, 10]);
});

test('keeps the earlier point when the new one cannot be written', async () => {
  const files = await saveDailyPoints(['2027-01-10T09:00']);
  jest.spyOn(files, 'writeCachedFile').mockRejectedValue(new Error('Disk is full'));

  const saving = saveDailyRestorePoint(files, buildRecords(), new Date('2027-01-10T10:00'));

  await expect(saving).rejects.toThrow('Disk is full');
  expect(await listDaysOfMonth(files)).toEqual([10]);
});

describe('a partially written file', () => {
  let files;
  beforeEach(() => {
    files = createFakeFiles();
    files.cachedFiles.set('write.partial', '{"app"');
  });

  test('is not listed', async () => {
    expect(await listRestorePoints(files)).toEqual([]);
  });

  test('is removed with the restore points', async () => {
    await removeAllRestorePoints(files);

    expect(files.cachedFiles.size).toBe(0);
  });
});
