import { NumberField } from '../../../components/forms/NumberField';
import { t } from '../../../i18n';

const ERROR_MESSAGES = {
  required: t('portfolio.form.sharesRequired'),
  heldShares: t('portfolio.trade.tooManyShares'),
};

export function SharesField(fieldProps) {
  return (
    <NumberField
      name="shares"
      placeholder="0"
      isPrivate
      errorMessages={ERROR_MESSAGES}
      {...fieldProps}
    />
  );
}
