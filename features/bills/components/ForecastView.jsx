import { useMemo, useState } from 'react';

import { ScrollContent } from '../../../components/ScrollContent';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { getMonthStart } from '../../../utils/days';
import { calculateForecast, listPaymentsInMonth } from '../forecast';
import { ForecastCard } from './ForecastCard';
import { NoBillsState } from './NoBillsState';
import { PaymentList } from './PaymentList';

export function ForecastView() {
  const bills = useRecords((records) => records.bills);
  const settings = useCurrencySettings();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const forecast = useMemo(
    () => calculateForecast(bills, settings, today),
    [bills, settings, today],
  );
  const { month } = forecast[selectedIndex];
  const payments = useMemo(() => listPaymentsInMonth(bills, month), [bills, month]);

  if (bills.length === 0) {
    return (
      <ScrollContent>
        <NoBillsState />
      </ScrollContent>
    );
  }
  return (
    <PaymentList
      payments={payments}
      title={t('bills.forecast.dueIn', { month: formatDay(getMonthStart(month), 'month') })}
      detail={t('bills.count', { count: payments.length })}
      emptyMessage={t('bills.forecast.nothingDue')}
    >
      <ForecastCard forecast={forecast} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </PaymentList>
  );
}
