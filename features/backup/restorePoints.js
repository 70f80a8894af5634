import { serializeExport } from './exportFormat';
import { sortBy } from '../../utils/collections';
import { convertDateToDay } from '../../utils/days';

// A restore point is a cached file named `<kind>-<epoch milliseconds>.json`. `daily` and `replaced`
// (the records before an import or restore) are exports; `raw` is a copy of unreadable storage.
const FILE_NAME_PATTERN = /^(daily|replaced|raw)-(\d+)\.json$/;
const RETAINED_COUNTS = { daily: 7, replaced: 3, raw: 3 };

function parseFileName(fileName) {
  const [, kind, milliseconds] = FILE_NAME_PATTERN.exec(fileName);
  return { fileName, kind, savedAt: new Date(Number(milliseconds)) };
}

async function removeRestorePoints(files, restorePoints) {
  for (const { fileName } of restorePoints) await files.removeCachedFile(fileName);
}

/** Returns `{ fileName, kind, savedAt }` for each restore point, newest first. */
export async function listRestorePoints(files) {
  const fileNames = (await files.listCachedFiles()).filter((name) => FILE_NAME_PATTERN.test(name));
  return sortBy(fileNames.map(parseFileName), ({ savedAt }) => -savedAt.getTime());
}

export async function writeRestorePoint(files, { kind, savedAt, text }) {
  const fileName = `${kind}-${savedAt.getTime()}.json`;
  await files.writeCachedFile(fileName, text);
  return { fileName, kind, savedAt };
}

/** Removes the surplus of `newPoint`'s kind. `newPoint` stays even if the clock has moved back. */
export async function pruneRestorePoints(files, newPoint) {
  const otherPoints = (await listRestorePoints(files)).filter(
    ({ kind, fileName }) => kind === newPoint.kind && fileName !== newPoint.fileName,
  );
  const isSuperseded = ({ kind, savedAt }) =>
    kind === 'daily' && convertDateToDay(savedAt) === convertDateToDay(newPoint.savedAt);
  const surplusPoints = otherPoints
    .filter((point) => !isSuperseded(point))
    .slice(RETAINED_COUNTS[newPoint.kind] - 1);
  await removeRestorePoints(files, [...otherPoints.filter(isSuperseded), ...surplusPoints]);
}

/** Saves the day's restore point, which replaces an earlier one of the same day. */
export async function saveDailyRestorePoint(files, records, now) {
  const text = serializeExport(records, now);
  const newPoint = await writeRestorePoint(files, { kind: 'daily', savedAt: now, text });
  await pruneRestorePoints(files, newPoint);
}

/** Also removes a file that an interrupted write left behind. */
export async function removeAllRestorePoints(files) {
  for (const fileName of await files.listCachedFiles()) await files.removeCachedFile(fileName);
}
