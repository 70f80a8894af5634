import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MissingRateNotice } from '../../../components/MissingRateNotice';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { findById } from '../../../utils/collections';
import { formatDay } from '../../../utils/dayFormat';
import { useBillCommands } from '../hooks/useBillCommands';
import { useBudget } from '../hooks/useBudget';
import { getSectionTone, useSections } from '../hooks/useSections';
import { getBillIcon } from '../icons';

const getPaymentKey = ({ bill, day }) => `${bill.id}:${day}`;

const PaymentRow = memo(function PaymentRow({ bill, day, tone, onPress }) {
  return (
    <ListRow
      leading={<IconTile icon={getBillIcon(bill)} tone={tone} />}
      title={bill.name}
      subtitle={`${formatDay(day, 'short')} · ${t(`bills.frequencies.${bill.frequency}`)}`}
      trailing={<Amount value={bill.amount} format={{ currency: bill.currency }} isTabular />}
      onPress={() => onPress(bill)}
    />
  );
});

/** The forecast or calendar in `children`, above the payments of its selected month or day. */
export function PaymentList({ payments, title, detail, emptyMessage, children }) {
  const sections = useSections();
  const { currenciesWithoutRate } = useBudget();
  const { openBillMenu } = useBillCommands();
  const groups = useMemo(() => [{ key: 'payments', items: payments }], [payments]);

  const renderPayment = useCallback(
    ({ bill, day }) => {
      const tone = getSectionTone(findById(sections, bill.sectionId));
      return <PaymentRow bill={bill} day={day} tone={tone} onPress={openBillMenu} />;
    },
    [sections, openBillMenu],
  );

  return (
    <SectionedList
      sections={groups}
      getItemKey={getPaymentKey}
      renderItem={renderPayment}
      renderSectionHeader={() => <SectionHeader title={title} detail={detail} />}
      header={
        <View className="gap-3">
          {children}
          <MissingRateNotice currencies={currenciesWithoutRate} />
        </View>
      }
      footer={
        payments.length > 0 ? null : (
          <Card>
            <Text tone="secondary">{emptyMessage}</Text>
          </Card>
        )
      }
    />
  );
}
