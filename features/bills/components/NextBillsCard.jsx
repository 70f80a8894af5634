import Receipt from 'lucide-react-native/icons/receipt';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PromptCard } from '../../../components/PromptCard';
import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay, formatRelativeDay } from '../../../utils/dayFormat';
import { splitDay } from '../../../utils/days';
import { capitalizeFirstLetter } from '../../../utils/text';
import { useBillCommands } from '../hooks/useBillCommands';
import { isDueSoon, listUpcomingBills } from '../schedule';

const NEXT_BILL_COUNT = 3;

function NextBillRow({ bill, onPress }) {
  const today = useToday();
  const isSoon = isDueSoon(bill, today);
  const tone = isSoon ? 'warning' : 'primary';
  return (
    <ListRow
      leading={
        <IconTile tone={tone}>
          <Text variant="axis" weight="semibold" tone={tone} className="uppercase">
            {formatDay(bill.nextDue, 'monthShort')}
          </Text>
          <Text variant="cell" weight="bold" tone={tone} className="-mt-0.5">
            {splitDay(bill.nextDue).dayOfMonth}
          </Text>
        </IconTile>
      }
      title={bill.name}
      subtitle={capitalizeFirstLetter(formatRelativeDay(bill.nextDue, today))}
      subtitleTone={isSoon ? 'warning' : 'secondary'}
      trailing={<Amount value={bill.amount} format={{ currency: bill.currency }} isTabular />}
      onPress={() => onPress(bill)}
    />
  );
}

export function NextBillsCard() {
  const bills = useRecords((records) => records.bills);
  const nextBills = useMemo(() => listUpcomingBills(bills).slice(0, NEXT_BILL_COUNT), [bills]);
  const openScreen = useOpenScreen();
  const { openBillMenu } = useBillCommands();

  if (nextBills.length === 0) {
    return (
      <PromptCard
        icon={Receipt}
        title={t('bills.card.title')}
        message={t('bills.card.prompt')}
        addLabel={t('bills.add')}
        onAdd={() => openScreen('BillForm')}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t('bills.card.title')}
        action={
          <TextLink
            label={t('common.seeAll')}
            aria-label={t('bills.card.seeAll')}
            onPress={() => openScreen('Bills', { view: 'list' })}
          />
        }
      />
      <RowCard>
        {nextBills.map((bill) => (
          <NextBillRow key={bill.id} bill={bill} onPress={openBillMenu} />
        ))}
      </RowCard>
    </View>
  );
}
