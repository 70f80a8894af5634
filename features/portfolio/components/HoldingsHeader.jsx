import { useMemo } from 'react';

import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../context/FormatterContext';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { getChangeTone } from '../../quotes/prices';
import { calculateDailyChange } from '../dailyChange';

export function HoldingsHeader() {
  const holdings = useRecords((records) => records.holdings);
  const priceCache = useRecords((records) => records.priceCache);
  const settings = useCurrencySettings();
  const today = useToday();
  const { formatAmount } = useFormatter();
  const { amount, quotedCount, holdingCount } = useMemo(
    () => calculateDailyChange({ holdings, priceCache, settings }, today),
    [holdings, priceCache, settings, today],
  );

  const changeText = t(
    `portfolio.holdings.${quotedCount < holdingCount ? 'todayPartial' : 'today'}`,
    {
      amount: formatAmount(amount, { hasPlusSign: true }),
      quotedCount,
      holdingCount,
    },
  );
  return (
    <SectionHeader
      title={t('portfolio.holdings.title')}
      detail={quotedCount > 0 ? changeText : null}
      detailTone={getChangeTone(amount)}
    />
  );
}
