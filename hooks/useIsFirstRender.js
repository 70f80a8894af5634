import { useDeferredValue } from 'react';

/**
 * True in a component's first render. React follows it with a background render that does not delay
 * the first paint, so content that is not needed at once can wait for that.
 */
export function useIsFirstRender() {
  return useDeferredValue(false, true);
}

/** Returns only the first `firstCount` items in the first render, and then all of them. */
export function useProgressiveItems(items, firstCount) {
  return useIsFirstRender() ? items.slice(0, firstCount) : items;
}
