import Big from 'big.js';

import { roundForStorage } from '../../utils/money';

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };
const CONVERTED_WEIGHT_DECIMALS = 1;

/**
 * Returns the exercise's weight in `planUnit` (`settings.weightUnit`), or null when it has none.
 * The stored weight keeps the unit it was entered in, so switching units accumulates no rounding.
 */
export function convertWeightToPlanUnit({ weight, weightUnit }, planUnit) {
  if (weight === null || weightUnit === null || weightUnit === planUnit) return weight;
  const kilograms = Big(weight).times(KILOGRAMS_PER_UNIT[weightUnit]);
  return roundForStorage(kilograms.div(KILOGRAMS_PER_UNIT[planUnit]), CONVERTED_WEIGHT_DECIMALS);
}
