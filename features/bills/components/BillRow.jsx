import { memo } from 'react';

import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useCurrencySettings } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatRelativeDay, formatShortDay } from '../../../utils/dayFormat';
import { getExchangeRate } from '../../../utils/money';
import { getBillIcon } from '../icons';
import { hasBillEnded, isBillRunning } from '../schedule';
import { calculateMonthlyTotal } from '../totals';

function describeStatus(bill, today) {
  if (hasBillEnded(bill)) return t('bills.row.ended', { day: formatShortDay(bill.endDate, today) });
  return bill.active ? formatRelativeDay(bill.nextDue, today) : t('bills.row.paused');
}

/** What the bill adds to the monthly total, where that differs from its amount. */
function MonthlyEquivalent({ bill }) {
  const { formatAmount } = useFormatter();
  const settings = useCurrencySettings();
  if (bill.frequency === 'monthly' && bill.currency === settings.baseCurrency) return null;

  const hasRate = getExchangeRate(bill.currency, settings) !== null;
  return (
    <Text variant="caption" tone={hasRate ? 'secondary' : 'warning'}>
      {hasRate
        ? t('common.perMonth', { amount: formatAmount(calculateMonthlyTotal([bill], settings)) })
        : t('bills.row.needsRate')}
    </Text>
  );
}

export const BillRow = memo(function BillRow({ bill, tone, onPress, onDelete }) {
  const today = useToday();
  return (
    <SwipeRow recordId={bill.id} onDelete={() => onDelete(bill)}>
      {(pressableProps) => (
        <ListRow
          testID={`bill-${bill.id}`}
          leading={<IconTile icon={getBillIcon(bill)} tone={tone} />}
          title={bill.name}
          subtitle={`${t(`bills.frequencies.${bill.frequency}`)} · ${describeStatus(bill, today)}`}
          trailing={
            <>
              <Amount value={bill.amount} format={{ currency: bill.currency }} isTabular />
              {isBillRunning(bill) && <MonthlyEquivalent bill={bill} />}
            </>
          }
          onPress={() => onPress(bill)}
          {...pressableProps}
        />
      )}
    </SwipeRow>
  );
});
