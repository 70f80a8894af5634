import { createMemoryStorage } from '../dev/fakes/memoryStorage';

/**
 * Storage over the Map `disk` in which each key's write or removal is a separate step, as on iOS.
 *
 * @param faults maps a step number to `crash` (nothing later reaches the disk), `reject` (the step
 *   is skipped and its call rejects) or `rejectAfterWrite` (the step applies and its call rejects)
 */
export function createFaultyStorage(disk, faults = {}) {
  const memoryStorage = createMemoryStorage(disk);
  let stepCount = 0;
  let hasCrashed = false;

  async function runSteps(steps) {
    let hasFailed = false;
    for (const runStep of steps) {
      const fault = faults[stepCount];
      stepCount += 1;
      hasCrashed ||= fault === 'crash';
      hasFailed ||= hasCrashed || fault !== undefined;
      if (!hasCrashed && fault !== 'reject') runStep();
    }
    if (hasFailed) throw new Error(`Injected storage fault before step ${stepCount}`);
  }

  const multiSet = (pairs) =>
    runSteps(
      pairs.map(
        ([key, value]) =>
          () =>
            disk.set(key, value),
      ),
    );

  return {
    ...memoryStorage,
    getStepCount: () => stepCount,
    getAllKeys: () => runSteps([() => {}]).then(memoryStorage.getAllKeys),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove: (keys) => runSteps(keys.map((key) => () => disk.delete(key))),
  };
}
