import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { splitDay } from '../../../utils/days';
import { projectNetWorth, roundEstimate, splitNetWorth } from '../projection';

const ESTIMATE_FORMAT = { style: 'whole' };

function SavingSummary({ monthlySaving, extraSaving }) {
  const { formatAmount } = useFormatter();
  const savings = extraSaving.gt(0) ? [monthlySaving, extraSaving] : [monthlySaving];
  return (
    <Text variant="caption" tone="secondary">
      {t('projection.saving', {
        amount: savings.map((amount) => formatAmount(amount, { style: 'trimmed' })).join(' + '),
      })}
    </Text>
  );
}

function ProjectionChart({ values }) {
  const { formatAmount } = useFormatter();
  const currentYear = splitDay(useToday()).year;
  const points = values.map((value, index) => ({ x: currentYear + index, y: value.toNumber() }));

  function describePoint({ x: year }) {
    const value = values[year - currentYear];
    return year === currentYear
      ? `${t('projection.today')} · ${formatAmount(value, ESTIMATE_FORMAT)}`
      : `${year} · ${formatAmount(roundEstimate(value), ESTIMATE_FORMAT)}`;
  }

  return (
    <LineChart
      points={points}
      formatX={String}
      describePoint={describePoint}
      label={t('common.chart.description', {
        name: t('projection.chartName'),
        first: describePoint(points[0]),
        last: describePoint(points.at(-1)),
      })}
    />
  );
}

/** `extraSaving` is the Big monthly amount that the cancelled bills add to the saving. */
export function ProjectionCard({ netWorth, assumptions, extraSaving }) {
  const openScreen = useOpenScreen();
  const { formatNumber } = useFormatter();
  const values = projectNetWorth({
    ...splitNetWorth(netWorth),
    ...assumptions,
    monthlySaving: extraSaving.plus(assumptions.monthlySaving),
  });

  return (
    <Card>
      <View className="pb-2">
        <Text variant="caption" tone="secondary">
          {t('projection.title', { count: assumptions.yearCount })}
        </Text>
        <Amount
          testID="projection-total"
          value={roundEstimate(values.at(-1))}
          format={ESTIMATE_FORMAT}
          variant="figure"
        />
        <SavingSummary monthlySaving={assumptions.monthlySaving} extraSaving={extraSaving} />
      </View>
      <ProjectionChart values={values} />
      <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" tone="secondary" className="max-w-full py-2">
          {t('projection.illustration', { percent: formatNumber(assumptions.growthPct) })}
        </Text>
        <TextLink label={t('projection.adjust')} onPress={() => openScreen('ProjectionForm')} />
      </View>
    </Card>
  );
}
