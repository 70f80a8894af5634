import { calculateNetWorth, selectNetWorthInputs } from './netWorth';
import { removeById, upsertById } from '../../utils/collections';
import { upsertSnapshot } from '../../utils/history';
import { roundForStorage } from '../../utils/money';

/** Creates or replaces the asset with `asset.id`. It also undoes deleteAsset. */
export function saveAsset({ assets }, asset) {
  return { assets: upsertById(assets, asset) };
}

export function deleteAsset({ assets }, assetId) {
  return { assets: removeById(assets, assetId) };
}

export function deleteNetWorthSnapshot({ netWorthSnapshots }, date) {
  return { netWorthSnapshots: netWorthSnapshots.filter((snapshot) => snapshot.date !== date) };
}

/** Stores `snapshot`. `previousDate` identifies the snapshot that it corrects, if any. */
export function saveNetWorthSnapshot(records, snapshot, previousDate) {
  const { netWorthSnapshots } = deleteNetWorthSnapshot(records, previousDate);
  return { netWorthSnapshots: upsertSnapshot(netWorthSnapshots, snapshot) };
}

/** Creates or updates the snapshot of `today`, unless the total is partial. */
export function recordNetWorth(records, today) {
  const { total, isPartial } = calculateNetWorth(selectNetWorthInputs(records));
  const value = roundForStorage(total);
  const storedSnapshot = records.netWorthSnapshots.findLast(({ date }) => date === today);
  if (isPartial || storedSnapshot?.value === value) return {};
  return { netWorthSnapshots: upsertSnapshot(records.netWorthSnapshots, { date: today, value }) };
}
