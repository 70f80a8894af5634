import { sortBy } from '../../utils/collections';

export function findWatchItem(watchItems, symbol) {
  return watchItems.find((watchItem) => watchItem.symbol === symbol);
}

export function sortWatchItems(watchItems) {
  return sortBy(watchItems, ({ symbol }) => symbol);
}
