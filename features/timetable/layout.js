import {
  convertMinutesToTime,
  convertTimeToMinutes,
  END_OF_DAY,
  getDefaultEnd,
  MINUTES_PER_HOUR,
  START_OF_DAY,
} from './times';

/** Groups `spans`, sorted by `start`, into `[{ start, end, spans }]`, where each group overlaps. */
function groupOverlaps(spans) {
  const groups = [];
  for (const span of spans) {
    const group = groups.at(-1);
    if (group && span.start < group.end) {
      group.spans.push(span);
      if (span.end > group.end) group.end = span.end;
    } else {
      groups.push({ start: span.start, end: span.end, spans: [span] });
    }
  }
  return groups;
}

function assignColumns({ spans }) {
  const columnEnds = [];
  const placedSpans = spans.map((span) => {
    const freeIndex = columnEnds.findIndex((end) => end <= span.start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = span.end;
    return { ...span, columnIndex };
  });
  return placedSpans.map((span) => ({ ...span, columnCount: columnEnds.length }));
}

/**
 * Places one day's blocks, sorted by start, so that none covers another. Returns `[{ block, start,
 * end, columnIndex, columnCount }]` with times in minutes, each at least `minDuration` long.
 */
export function layOutBlocks(dayBlocks, minDuration) {
  const spans = dayBlocks.map((block) => {
    const start = convertTimeToMinutes(block.start);
    return { block, start, end: Math.max(convertTimeToMinutes(block.end), start + minDuration) };
  });
  return groupOverlaps(spans).flatMap(assignColumns);
}

/**
 * Divides the whole day into `[{ start, end, blocks }]`. A period holds blocks that overlap, or
 * none when it is free. `dayBlocks` is sorted by start.
 */
export function listPeriods(dayBlocks) {
  const periods = [];
  function addFreePeriod(end) {
    const start = periods.at(-1)?.end ?? START_OF_DAY;
    if (start < end) periods.push({ start, end, blocks: [] });
  }
  for (const { start, end, spans } of groupOverlaps(dayBlocks)) {
    addFreePeriod(start);
    periods.push({ start, end, blocks: spans });
  }
  addFreePeriod(END_OF_DAY);
  return periods;
}

/** Returns `{ start, end }` for a new block in a free period: an hour at most, next to a neighbour. */
export function suggestBlockTimes({ start, end }) {
  const endMinutes = convertTimeToMinutes(end);
  const suggestedStart =
    start === START_OF_DAY
      ? convertMinutesToTime(Math.max(0, endMinutes - MINUTES_PER_HOUR))
      : start;
  const defaultEnd = getDefaultEnd(suggestedStart);
  return { start: suggestedStart, end: defaultEnd < end ? defaultEnd : end };
}
