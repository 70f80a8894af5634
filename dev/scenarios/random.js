const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park-Miller generator, so that a scenario is the same on every run. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS || 1;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** `min` and `max` are inclusive. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    getAmount: (min, max) => getInteger(min * 100, max * 100) / 100,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
