import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { groupBy } from '../../../utils/collections';
import { formatDay } from '../../../utils/dayFormat';
import { getMonth, getMonthStart, shiftMonth } from '../../../utils/days';
import { isPaymentOutstanding, listPaymentsInMonth, sumPayments } from '../forecast';
import { MonthGrid } from './MonthGrid';
import { PaymentList } from './PaymentList';

const NO_PAYMENTS = [];

export function CalendarView() {
  const bills = useRecords((records) => records.bills);
  const settings = useCurrencySettings();
  const today = useToday();
  const { formatAmount } = useFormatter();
  const [selectedDay, setSelectedDay] = useState(today);
  const month = getMonth(selectedDay);
  const isPastMonth = month < getMonth(today);

  const { paymentsByDay, monthTotal } = useMemo(() => {
    const payments = listPaymentsInMonth(bills, month);
    const countedPayments = isPastMonth ? payments : payments.filter(isPaymentOutstanding);
    return {
      paymentsByDay: groupBy(payments, (payment) => payment.day),
      monthTotal: sumPayments(countedPayments, settings),
    };
  }, [bills, month, isPastMonth, settings]);
  const dayPayments = paymentsByDay.get(selectedDay) ?? NO_PAYMENTS;

  function changeMonth(monthCount) {
    const newMonth = shiftMonth(month, monthCount);
    setSelectedDay(newMonth === getMonth(today) ? today : getMonthStart(newMonth));
  }

  return (
    <PaymentList
      payments={dayPayments}
      title={formatDay(selectedDay, 'longWithWeekday')}
      detail={dayPayments.length > 0 && formatAmount(sumPayments(dayPayments, settings))}
      emptyMessage={t('bills.calendar.nothingDue')}
    >
      <Card hasPadding={false} className="gap-2 px-2 py-3">
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('bills.calendar.previous')}
            onPress={() => changeMonth(-1)}
          />
          <View className="flex-1">
            <Text role="heading" variant="heading" className="text-center">
              {formatDay(selectedDay, 'monthAndYear')}
            </Text>
            <Text variant="caption" tone="secondary" className="text-center">
              {t(isPastMonth ? 'bills.calendar.total' : 'bills.calendar.stillToPay', {
                amount: formatAmount(monthTotal),
              })}
            </Text>
          </View>
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('bills.calendar.next')}
            onPress={() => changeMonth(1)}
          />
        </View>
        <MonthGrid
          paymentsByDay={paymentsByDay}
          selectedDay={selectedDay}
          onSelect={setSelectedDay}
        />
      </Card>
    </PaymentList>
  );
}
