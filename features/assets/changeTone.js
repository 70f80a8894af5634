/** Returns the palette key for a Big change in net worth. */
export function getChangeTone(change) {
  if (change.eq(0)) return 'slate';
  return change.gt(0) ? 'positive' : 'negative';
}
