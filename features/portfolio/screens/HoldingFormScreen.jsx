import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../../components/forms/AmountField';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchField } from '../../../components/forms/SwitchField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { Text } from '../../../components/Text';
import { useAppStore, useServices } from '../../../context/AppContext';
import { useFormatter } from '../../../context/FormatterContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useCurrencySettings } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { getExchangeRate } from '../../../utils/money';
import { SymbolField } from '../../quotes/components/SymbolField';
import { isMarketLabel } from '../../quotes/symbols';
import { saveHoldingForm } from '../actions';
import { HoldingPreview } from '../components/HoldingPreview';
import { PositionFields } from '../components/PositionFields';
import { PricingOptions } from '../components/PricingOptions';
import { createHoldingFormSchema } from '../formSchemas';
import {
  createHolding,
  getInitialFormValues,
  resolvePricing,
  shouldValidateSymbol,
} from '../holdingDraft';
import { formatPosition } from '../holdingFormat';
import { useHoldingCommands } from '../hooks/useHoldingCommands';
import { useHoldingLookup } from '../hooks/useHoldingLookup';

const NUMBER_FIELDS = {
  shares: 'precise',
  avgCost: 'precise',
  manualPrice: 'precise',
  exchangeRate: 'precise',
};

const SYMBOL_ERROR_MESSAGES = {
  required: t('quotes.symbolField.required'),
  alreadyHeld: t('portfolio.form.alreadyHeld'),
};

function useHoldingForm(editedHolding, symbol = '') {
  const { records } = useAppStore();
  const { isConfigured } = useServices().quoteService;
  const { baseCurrency } = useCurrencySettings();
  // As they were when the form opened, so that it does not turn into a purchase while it closes.
  const [holdings] = useState(() => records.getState().holdings);
  const [schema] = useState(() => createHoldingFormSchema(holdings, editedHolding));
  const form = useRecordForm({
    schema,
    numberFields: NUMBER_FIELDS,
    initialValues: getInitialFormValues(editedHolding, {
      symbol,
      isManual: !isConfigured || isMarketLabel(symbol),
    }),
  });
  const getPricing = (values) => resolvePricing(values, { holdings, editedHolding, baseCurrency });
  const pricing = useWatch({ control: form.control, compute: getPricing });

  // Text left in a field that is no longer shown would block Save with an error that is not visible.
  const { setValue, clearErrors } = form;
  const hasPriceField = pricing.isManual && !pricing.heldHolding;
  useEffect(() => setValue('exchangeRate', ''), [pricing.currency, setValue]);
  useEffect(() => {
    if (hasPriceField) clearErrors('symbol');
    else setValue('manualPrice', '');
  }, [hasPriceField, clearErrors, setValue]);

  return { form, pricing, hasPriceField };
}

/** Params: `holdingId` to edit a holding, or an optional `symbol` for a new one. */
export function HoldingFormScreen({ navigation, route: { params } }) {
  const editedHolding = useEditedRecord('holdings', params?.holdingId);
  const { form, pricing, hasPriceField } = useHoldingForm(editedHolding, params?.symbol);
  const { heldHolding, currency } = pricing;
  const { dispatch } = useAppStore();
  const currencySettings = useCurrencySettings();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const findSymbolError = useHoldingLookup(editedHolding);
  const { removeHolding } = useHoldingCommands();
  const hasSymbol = Boolean(editedHolding ?? params?.symbol);

  async function handleSave(values) {
    const holding = createHolding(editedHolding?.id ?? createId(), values, pricing);
    if (shouldValidateSymbol(holding.symbol, pricing, editedHolding)) {
      const message = await findSymbolError(holding.symbol);
      const wasDiscarded = !navigation.isFocused();
      if (wasDiscarded) return false;
      if (message) {
        form.setError('symbol', { message }, { shouldFocus: true });
        return false;
      }
    }
    dispatch(saveHoldingForm, holding, values.exchangeRate);
    showToast(t(heldHolding ? 'portfolio.toasts.bought' : 'portfolio.toasts.saved'));
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t(editedHolding ? 'portfolio.form.editTitle' : 'portfolio.form.newTitle')}
      saveLabel={t(editedHolding ? 'portfolio.form.save' : 'portfolio.form.add')}
      onSave={handleSave}
      deleteLabel={t('portfolio.form.delete')}
      onDelete={editedHolding && (() => removeHolding(editedHolding))}
    >
      <SymbolField
        errorMessages={SYMBOL_ERROR_MESSAGES}
        autoFocus={!hasSymbol}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('shares')}
        onSelectCompany={() => form.setFocus('shares')}
      />
      {heldHolding ? (
        <Text variant="caption" tone="secondary">
          {t('portfolio.form.addsToHolding', { position: formatPosition(heldHolding, formatter) })}
        </Text>
      ) : (
        <SwitchField
          name="isManual"
          label={t('portfolio.form.isManual')}
          hint={t('portfolio.form.isManualHint')}
        />
      )}
      <PositionFields currency={currency} shouldFocus={hasSymbol} />
      {hasPriceField && (
        <AmountField
          name="manualPrice"
          label={t('portfolio.form.price')}
          currency={currency}
          isLarge={false}
          errorMessages={{ required: t('portfolio.form.priceRequired') }}
        />
      )}
      <HoldingPreview pricing={pricing} editedHolding={editedHolding} />
      {!heldHolding && <PricingOptions pricing={pricing} />}
      {getExchangeRate(currency, currencySettings) === null && (
        <ExchangeRateField name="exchangeRate" currency={currency} />
      )}
    </FormScreen>
  );
}
