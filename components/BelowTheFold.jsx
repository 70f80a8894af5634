import { useIsFirstRender } from '../hooks/useIsFirstRender';

/** Mounts `children` just after the screen's first paint. */
export function BelowTheFold({ children }) {
  return useIsFirstRender() ? null : children;
}
