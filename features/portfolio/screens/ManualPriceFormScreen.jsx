import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { hasManualPrice } from '../../quotes/symbols';
import { setManualPrice } from '../actions';
import { manualPriceFormSchema } from '../formSchemas';

/** Params: `holdingId`. */
export function ManualPriceFormScreen({ route: { params } }) {
  const holding = useEditedRecord('holdings', params.holdingId);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: manualPriceFormSchema,
    numberFields: { price: 'precise' },
    initialValues: { price: holding.manualPrice },
  });

  function handleSave({ price }) {
    dispatch(setManualPrice, holding.id, price);
    showToast(t('portfolio.toasts.priceSaved'), {
      onUndo: () => dispatch(setManualPrice, holding.id, holding.manualPrice),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('portfolio.priceForm.title', { symbol: holding.symbol })}
      saveLabel={t('portfolio.priceForm.save')}
      onSave={handleSave}
    >
      <AmountField
        name="price"
        label={t('portfolio.form.price')}
        hint={hasManualPrice(holding) ? undefined : t('portfolio.priceForm.stopsLivePrice')}
        currency={holding.currency}
        errorMessages={{ required: t('portfolio.form.priceRequired') }}
        autoFocus
        selectTextOnFocus
      />
    </FormScreen>
  );
}
