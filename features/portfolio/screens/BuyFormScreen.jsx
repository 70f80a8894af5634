import { useState } from 'react';

import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { roundPreciseValue } from '../../../utils/money';
import { useCachedPrice } from '../../quotes/hooks/useCachedPrice';
import { buyShares, calculatePurchase, saveHolding } from '../actions';
import { SharesField } from '../components/SharesField';
import { TradePreview } from '../components/TradePreview';
import { createBuyFormSchema } from '../formSchemas';
import { useTypedNumber } from '../hooks/useTypedNumber';
import { calculateHoldingValuation } from '../valuation';

function PurchasePreview({ holding }) {
  const shares = useTypedNumber('shares');
  const price = useTypedNumber('price');
  const isComplete = Boolean(shares) && price !== null;
  const changes = isComplete ? calculatePurchase(holding, { shares, price }) : null;
  return <TradePreview holding={holding} changes={changes} />;
}

/** Params: `holdingId`. */
export function BuyFormScreen({ route: { params } }) {
  const holding = useEditedRecord('holdings', params.holdingId);
  const { cachedPrice, isStale } = useCachedPrice(holding.symbol);
  const { price } = calculateHoldingValuation(holding, isStale ? undefined : cachedPrice);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [schema] = useState(() => createBuyFormSchema(holding));
  const form = useRecordForm({
    schema,
    numberFields: { shares: 'precise', price: 'precise' },
    initialValues: { shares: null, price: price && roundPreciseValue(price) },
  });

  function handleSave(purchase) {
    dispatch(buyShares, holding.id, purchase);
    showToast(t('portfolio.toasts.bought'), { onUndo: () => dispatch(saveHolding, holding) });
  }

  return (
    <FormScreen
      form={form}
      title={t('portfolio.trade.buyTitle', { symbol: holding.symbol })}
      saveLabel={t('portfolio.trade.saveBuy')}
      onSave={handleSave}
    >
      <SharesField label={t('portfolio.trade.sharesBought')} isLarge autoFocus />
      <AmountField
        name="price"
        label={t('portfolio.trade.pricePaid')}
        currency={holding.currency}
        isLarge={false}
        errorMessages={{ required: t('portfolio.form.avgCostRequired') }}
      />
      <PurchasePreview holding={holding} />
    </FormScreen>
  );
}
