import { useState } from 'react';
import { object } from 'yup';

import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { setExchangeRate } from '../../../store/settings';
import { exchangeRateSchema } from '../../../utils/fieldSchemas';

const formSchema = object({ rate: exchangeRateSchema.defined() });

/** Params: `currency`. */
export function ExchangeRateFormScreen({ route }) {
  const { currency } = route.params;
  const [initialRate] = useState(useSetting('exchangeRates')[currency] ?? null);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: formSchema,
    numberFields: { rate: 'precise' },
    initialValues: { rate: initialRate },
  });

  function handleSave({ rate }) {
    dispatch(setExchangeRate, currency, rate);
    showToast(t('settings.rates.saved'));
  }

  function handleDelete() {
    dispatch(setExchangeRate, currency, null);
    showToast(t('settings.rates.deleted'), {
      onUndo: () => dispatch(setExchangeRate, currency, initialRate),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.rates.formTitle', { currency })}
      saveLabel={t('settings.rates.save')}
      onSave={handleSave}
      deleteLabel={t('settings.rates.delete')}
      onDelete={initialRate === null ? undefined : handleDelete}
    >
      <ExchangeRateField name="rate" currency={currency} autoFocus />
    </FormScreen>
  );
}
