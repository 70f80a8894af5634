import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { groupBy } from '../../../utils/collections';
import { useBillCommands } from '../hooks/useBillCommands';
import { getSectionTone, useSections } from '../hooks/useSections';
import { isBillRunning, listUpcomingBills } from '../schedule';
import { calculateMonthlyTotal } from '../totals';
import { BillRow } from './BillRow';
import { BillSectionHeader } from './BillSectionHeader';
import { BudgetCard } from './BudgetCard';
import { NoBillsState } from './NoBillsState';

function groupRunningBills(upcomingBills, sections, currencySettings) {
  const billsBySectionId = groupBy(upcomingBills, (bill) => bill.sectionId);
  return sections.map((section) => {
    const items = billsBySectionId.get(section.id) ?? [];
    const subtotal = calculateMonthlyTotal(items, currencySettings);
    return {
      key: `section-${section.id}`,
      section,
      tone: getSectionTone(section),
      subtotal,
      items,
    };
  });
}

function renderSectionHeader({ section, subtotal }) {
  if (section) return <BillSectionHeader section={section} subtotal={subtotal} />;
  return <SectionHeader title={t('bills.inactive.title')} detail={t('bills.inactive.detail')} />;
}

export function BillListView() {
  const bills = useRecords((records) => records.bills);
  const sections = useSections();
  const currencySettings = useCurrencySettings();
  const openScreen = useOpenScreen();
  const { openBillMenu, removeBill } = useBillCommands();

  const { nextBill, runningGroups, groups } = useMemo(() => {
    const upcomingBills = listUpcomingBills(bills);
    const running = groupRunningBills(upcomingBills, sections, currencySettings);
    const inactive = {
      key: 'inactive',
      tone: 'slate',
      items: bills.filter((bill) => !isBillRunning(bill)),
    };
    return {
      nextBill: upcomingBills[0],
      runningGroups: running,
      groups: inactive.items.length > 0 ? [...running, inactive] : running,
    };
  }, [bills, sections, currencySettings]);

  const renderBill = useCallback(
    (bill, { tone }) => (
      <BillRow bill={bill} tone={tone} onPress={openBillMenu} onDelete={removeBill} />
    ),
    [openBillMenu, removeBill],
  );

  return (
    <SectionedList
      sections={groups}
      renderItem={renderBill}
      renderSectionHeader={renderSectionHeader}
      header={
        <View>
          <BudgetCard shares={runningGroups} nextBill={nextBill} />
          {bills.length === 0 && <NoBillsState />}
        </View>
      }
      footer={
        <Button
          variant="tinted"
          isCompact
          icon={Plus}
          label={t('bills.sections.add')}
          className="mt-4"
          onPress={() => openScreen('BillSectionForm')}
        />
      }
    />
  );
}
