import { memo } from 'react';

import { Amount } from '../../../components/Amount';
import { Checkbox } from '../../../components/Checkbox';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { projectNetWorth, roundEstimate } from '../projection';

/** `bill` is an item of `listCancellableBills`. */
export const CancellableBillRow = memo(function CancellableBillRow({
  bill,
  yearCount,
  growthPct,
  isCancelled,
  onToggle,
}) {
  const { formatAmount } = useFormatter();
  const gain = projectNetWorth({ monthlySaving: bill.monthlyAmount, growthPct, yearCount }).at(-1);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isCancelled}
      leading={<Checkbox isChecked={isCancelled} />}
      title={bill.name}
      subtitle={t('projection.whatIf.gain', {
        amount: formatAmount(roundEstimate(gain), { style: 'whole' }),
        count: yearCount,
      })}
      trailing={<Amount value={bill.monthlyAmount} isTabular />}
      onPress={() => onToggle(bill.id)}
    />
  );
});
