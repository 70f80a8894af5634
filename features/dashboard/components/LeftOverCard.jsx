import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { HideAmountsButton } from './HideAmountsButton';
import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { MissingRateNotice } from '../../../components/MissingRateNotice';
import { ProgressRing } from '../../../components/ProgressRing';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { useBudget } from '../../bills/hooks/useBudget';

const RING_SIZE = 92;
const MAX_LARGE_RATE_LENGTH = 6;

function SavingsRateRing({ savingsRate }) {
  const rateText = useFormatter().formatPercent(savingsRate);
  return (
    <ProgressRing
      size={RING_SIZE}
      progress={(savingsRate?.toNumber() ?? 0) / 100}
      tone="heroAccent"
      trackTone="heroDivider"
    >
      <Text
        testID="dashboard-savings-rate"
        variant={rateText.length > MAX_LARGE_RATE_LENGTH ? 'axis' : 'cell'}
        weight="bold"
        tone="white"
        className="max-w-20 text-center"
      >
        {rateText}
      </Text>
      <Text variant="axis" tone="heroSecondary" className="w-14 text-center">
        {t('dashboard.savingsRate')}
      </Text>
    </ProgressRing>
  );
}

export function LeftOverCard() {
  const { income, billTotal, leftOver, savingsRate, currenciesWithoutRate } = useBudget();
  const openScreen = useOpenScreen();
  return (
    <View className="gap-3">
      <HeroCard className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full">
            <View className="z-10 flex-row items-center">
              <Text variant="caption" weight="medium" tone="heroSecondary" className="shrink">
                {t('dashboard.leftOver')}
              </Text>
              <HideAmountsButton />
            </View>
            <Amount testID="dashboard-left-over" value={leftOver} variant="figure" tone="white" />
          </View>
          <SavingsRateRing savingsRate={savingsRate} />
        </View>
        <View className="h-[1px] bg-heroDivider" />
        <StatRow>
          <Stat label={t('dashboard.income')} labelTone="heroSecondary">
            <Amount testID="dashboard-income" value={income} variant="heading" tone="white" />
          </Stat>
          <Stat label={t('dashboard.bills')} labelTone="heroSecondary">
            <Amount
              testID="dashboard-bill-total"
              value={billTotal}
              variant="heading"
              tone="white"
            />
          </Stat>
        </StatRow>
        {income === 0 && (
          <Button
            variant="hero"
            isCompact
            icon={Plus}
            label={t('dashboard.addIncome')}
            onPress={() => openScreen('IncomeForm')}
          />
        )}
      </HeroCard>
      <MissingRateNotice currencies={currenciesWithoutRate} />
    </View>
  );
}
