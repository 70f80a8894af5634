import Big from 'big.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { Text } from '../../../components/Text';
import { useAppStore } from '../../../context/AppContext';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { exchangeRateSchema } from '../../../utils/fieldSchemas';
import { parseNumber } from '../../../utils/numberParser';
import {
  canConvertBaseCurrency,
  convertBaseCurrency,
  suggestConversionRate,
} from '../baseCurrency';
import { useBaseCurrencyChange } from '../hooks/useBaseCurrencyChange';

const EXAMPLE_AMOUNT = 1000;

const formSchema = object({ rate: exchangeRateSchema.defined() });

/** Params: `currency`, the new base currency. */
export function CurrencyConversionFormScreen({ route }) {
  const { currency } = route.params;
  const { records } = useAppStore();
  const [oldSettings] = useState(records.getState().settings);
  const { baseCurrency } = oldSettings;
  const { locale, formatAmount } = useFormatter();
  const changeBaseCurrency = useBaseCurrencyChange();
  const form = useRecordForm({
    schema: formSchema,
    numberFields: { rate: 'precise' },
    initialValues: { rate: suggestConversionRate(oldSettings, currency) },
  });
  const rateText = useWatch({ control: form.control, name: 'rate' });
  const typedRate = parseNumber(rateText, 'precise', locale).value;
  const example =
    typedRate > 0 &&
    t('settings.currency.example', {
      oldAmount: formatAmount(EXAMPLE_AMOUNT, { currency: baseCurrency, isPublic: true }),
      newAmount: formatAmount(Big(EXAMPLE_AMOUNT).times(typedRate), { currency, isPublic: true }),
    });

  function handleSave({ rate }) {
    if (!canConvertBaseCurrency(records.getState(), currency, rate)) {
      form.setError('rate', { message: t('settings.currency.tooLarge') });
      return false;
    }
    changeBaseCurrency(convertBaseCurrency, currency, rate);
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.currency.convertTitle', { currency })}
      saveLabel={t('settings.currency.convertAction')}
      onSave={handleSave}
    >
      <ExchangeRateField
        name="rate"
        currency={baseCurrency}
        unit={currency}
        hint={example}
        autoFocus
      />
      <Text tone="secondary">{t('settings.currency.convertExplanation', { baseCurrency })}</Text>
    </FormScreen>
  );
}
