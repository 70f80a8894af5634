import { sortBy } from './collections';
import { addMonths } from './days';

// A history is an array of `{ date, ... }` snapshots, one a day. An imported one can be in any order.

const MONTH_COUNTS_BY_RANGE = { '1M': 1, '6M': 6, '1Y': 12, All: null };

export const HISTORY_RANGES = Object.keys(MONTH_COUNTS_BY_RANGE);

const getDate = ({ date }) => date;

const isInDateOrder = (snapshots) =>
  snapshots.every(({ date }, index) => index === 0 || snapshots[index - 1].date < date);

/** Adds `snapshot`, or replaces the one of the same day. */
export function upsertSnapshot(snapshots, snapshot) {
  const otherSnapshots = snapshots.filter(({ date }) => date !== snapshot.date);
  return sortBy([...otherSnapshots, snapshot], getDate);
}

/**
 * Returns the snapshots from `startDay` to `today` in date order. A value holds until the next
 * snapshot, so the last one before `startDay` is repeated on that day, and the latest on `today`.
 */
export function selectHistorySince(snapshots, startDay, today) {
  const orderedSnapshots = isInDateOrder(snapshots) ? snapshots : sortBy(snapshots, getDate);
  const selected = orderedSnapshots.filter(({ date }) => date > startDay && date <= today);
  const openingSnapshot = orderedSnapshots.findLast(({ date }) => date <= startDay);
  if (openingSnapshot) selected.unshift({ ...openingSnapshot, date: startDay });
  const latestSnapshot = selected.at(-1);
  if (latestSnapshot?.date < today) selected.push({ ...latestSnapshot, date: today });
  return selected;
}

/** `range` is one of HISTORY_RANGES. */
export function selectHistoryRange(snapshots, range, today) {
  const monthCount = MONTH_COUNTS_BY_RANGE[range];
  return selectHistorySince(snapshots, monthCount ? addMonths(today, -monthCount) : '', today);
}
