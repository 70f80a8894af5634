import { useState } from 'react';

import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { TextLink } from '../../../components/TextLink';
import { useFormatter } from '../../../context/FormatterContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { formatNumberInput } from '../../../utils/numberParser';
import { calculateRemainingShares, saveHolding, sellShares } from '../actions';
import { SharesField } from '../components/SharesField';
import { TradePreview } from '../components/TradePreview';
import { createSellFormSchema } from '../formSchemas';
import { useTypedNumber } from '../hooks/useTypedNumber';

function SalePreview({ holding }) {
  const shares = useTypedNumber('shares');
  const isValid = Boolean(shares) && shares <= holding.shares;
  const changes = isValid ? { shares: calculateRemainingShares(holding, shares) } : null;
  return <TradePreview holding={holding} changes={changes} />;
}

/** Params: `holdingId`. */
export function SellFormScreen({ route: { params } }) {
  const holding = useEditedRecord('holdings', params.holdingId);
  const { locale } = useFormatter();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [schema] = useState(() => createSellFormSchema(holding));
  const form = useRecordForm({
    schema,
    numberFields: { shares: 'precise' },
    initialValues: { shares: null },
  });

  function enterAllShares() {
    const text = formatNumberInput(holding.shares, 'precise', locale);
    form.setValue('shares', text, { shouldDirty: true, shouldValidate: true });
  }

  function handleSave({ shares }) {
    dispatch(sellShares, holding.id, shares);
    showToast(t('portfolio.toasts.sold'), { onUndo: () => dispatch(saveHolding, holding) });
  }

  return (
    <FormScreen
      form={form}
      title={t('portfolio.trade.sellTitle', { symbol: holding.symbol })}
      saveLabel={t('portfolio.trade.saveSell')}
      onSave={handleSave}
    >
      <SharesField
        label={t('portfolio.trade.sharesSold')}
        isLarge
        autoFocus
        trailing={<TextLink label={t('portfolio.trade.sellAll')} onPress={enterAllShares} />}
      />
      <SalePreview holding={holding} />
    </FormScreen>
  );
}
