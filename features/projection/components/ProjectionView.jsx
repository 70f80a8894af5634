import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { AffordabilityCards } from './AffordabilityCards';
import { CancellableBillRow } from './CancellableBillRow';
import { MissingDataPrompts } from './MissingDataPrompts';
import { ProjectionCard } from './ProjectionCard';
import { MissingRateNotice } from '../../../components/MissingRateNotice';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { PartialNetWorthNotice } from '../../assets/components/PartialNetWorthNotice';
import { useCancelledBills } from '../hooks/useCancelledBills';

function WhatIfHeader({ extraSaving }) {
  const amount = useFormatter().formatAmount(extraSaving, { hasPlusSign: true });
  const hasSaving = extraSaving.gt(0);
  return (
    <SectionHeader
      title={t('projection.whatIf.title')}
      detail={hasSaving ? t('common.perMonth', { amount }) : t('projection.whatIf.hint')}
      detailTone={hasSaving ? 'positive' : 'secondary'}
    />
  );
}

export function ProjectionView({ netWorth, budget, assumptions }) {
  const { cancellableBills, cancelledIds, extraSaving, toggleBill } = useCancelledBills();
  const { yearCount, growthPct } = assumptions;
  const sections = useMemo(
    () => (cancellableBills.length > 0 ? [{ key: 'bills', items: cancellableBills }] : []),
    [cancellableBills],
  );

  const renderBill = useCallback(
    (bill) => (
      <CancellableBillRow
        bill={bill}
        yearCount={yearCount}
        growthPct={growthPct}
        isCancelled={cancelledIds.includes(bill.id)}
        onToggle={toggleBill}
      />
    ),
    [cancelledIds, growthPct, toggleBill, yearCount],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={renderBill}
      renderSectionHeader={() => <WhatIfHeader extraSaving={extraSaving} />}
      header={
        <View>
          <View className="gap-3">
            <ProjectionCard
              netWorth={netWorth}
              assumptions={assumptions}
              extraSaving={extraSaving}
            />
            {netWorth.isPartial && <PartialNetWorthNotice />}
            <MissingRateNotice currencies={budget.currenciesWithoutRate} />
            <AffordabilityCards netWorth={netWorth} budget={budget} />
          </View>
          <MissingDataPrompts
            hasIncome={budget.income > 0}
            hasAssets={netWorth.groups.length > 0}
          />
        </View>
      }
    />
  );
}
