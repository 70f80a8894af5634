import Big from 'big.js';

import { PRECISE_DECIMALS } from '../../constants/limits';
import { t } from '../../i18n';

const AVERAGE_COST_DECIMALS = 4;

/** Returns "22 at $331.40". `formatter` is the result of `useFormatter`. */
export function formatPosition({ shares, avgCost, currency }, formatter) {
  // A weighted average is stored with 8 decimals, which only a cost below one unit needs to show.
  const decimalCount = avgCost < 1 ? PRECISE_DECIMALS : AVERAGE_COST_DECIMALS;
  const shownCost = Big(avgCost).round(decimalCount, Big.roundHalfUp);
  return t('portfolio.position', {
    shares: formatter.formatNumber(shares, { isPrivate: true }),
    cost: formatter.formatAmount(shownCost, { currency, style: 'price' }),
  });
}
