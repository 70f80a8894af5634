const PRELOAD_DELAY_MS = 600;

/** Evaluates the libraries that every form needs after start-up, so that the first form opens sooner. */
export function startModulePreload() {
  const timeoutId = setTimeout(() => {
    require('react-hook-form');
    require('../utils/fieldSchemas');
  }, PRELOAD_DELAY_MS);
  return () => clearTimeout(timeoutId);
}
