import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { AddButton } from '../../../components/AddButton';
import { EmptyState } from '../../../components/EmptyState';
import { useCurrencyPicker } from '../../../components/forms/useCurrencyPicker';
import { ListRow } from '../../../components/ListRow';
import { RowCard } from '../../../components/RowCard';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { findCurrency } from '../../../utils/currencies';
import { listCurrenciesWithoutRate } from '../../../utils/money';

function RateRow({ currency, onPress }) {
  const { baseCurrency, exchangeRates } = useCurrencySettings();
  const { formatNumber } = useFormatter();
  const rate = exchangeRates[currency];
  return (
    <ListRow
      title={findCurrency(currency)?.name ?? currency}
      subtitle={
        rate
          ? t('settings.rates.value', { currency, baseCurrency, rate: formatNumber(rate) })
          : t('settings.rates.missing')
      }
      subtitleTone={rate ? 'secondary' : 'warning'}
      hasChevron
      onPress={() => onPress(currency)}
    />
  );
}

export function ExchangeRatesScreen() {
  const settings = useCurrencySettings();
  const bills = useRecords((records) => records.bills);
  const holdings = useRecords((records) => records.holdings);
  const openScreen = useOpenScreen();
  const pickCurrency = useCurrencyPicker();
  const showToast = useShowToast();
  const { baseCurrency } = settings;
  const currencies = [
    ...listCurrenciesWithoutRate([...bills, ...holdings], settings),
    ...Object.keys(settings.exchangeRates).sort(),
  ];

  function editRate(currency) {
    if (currency === baseCurrency) showToast(t('settings.rates.isBaseCurrency', { currency }));
    else openScreen('ExchangeRateForm', { currency });
  }

  const addRate = () => pickCurrency(null, editRate);

  return (
    <DetailScreen
      title={t('settings.rates.title')}
      actions={<AddButton label={t('settings.rates.add')} onPress={addRate} />}
    >
      <ScrollContent>
        {currencies.length === 0 ? (
          <EmptyState
            icon={ArrowLeftRight}
            title={t('settings.rates.emptyTitle')}
            message={t('settings.rates.emptyMessage', { baseCurrency })}
            actionLabel={t('settings.rates.emptyAction')}
            onAction={addRate}
          />
        ) : (
          <>
            <Text variant="caption" tone="secondary" className="px-1">
              {t('settings.rates.intro', { baseCurrency })}
            </Text>
            <RowCard>
              {currencies.map((currency) => (
                <RateRow key={currency} currency={currency} onPress={editRate} />
              ))}
            </RowCard>
          </>
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
