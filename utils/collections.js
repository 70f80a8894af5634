export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

export function updateById(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

/** Replaces the record with the same ID in position, or appends it. */
export function upsertById(records, record) {
  if (!findById(records, record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

/** Returns a sorted copy, ascending by a number or by a string's code units (dates, times). */
export function sortBy(items, getSortKey) {
  return [...items].sort((left, right) => {
    const leftKey = getSortKey(left);
    const rightKey = getSortKey(right);
    if (leftKey === rightKey) return 0;
    return leftKey < rightKey ? -1 : 1;
  });
}

/** Returns a Map from key to items, in order of first appearance. Hermes has no native equivalent. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function getNextOrder(records) {
  return records.reduce((nextOrder, record) => Math.max(nextOrder, record.order + 1), 0);
}

/** Returns [0, 1, …, length - 1]. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}
