import { removeById, upsertById } from '../../utils/collections';

/** Creates or updates each of `blocks`. It also undoes deleteTimetableBlock. */
export function saveTimetableBlocks({ timetableBlocks }, blocks) {
  return { timetableBlocks: blocks.reduce(upsertById, timetableBlocks) };
}

export function deleteTimetableBlock({ timetableBlocks }, blockId) {
  return { timetableBlocks: removeById(timetableBlocks, blockId) };
}
