import { View } from 'react-native';

import { GoalHeader } from './GoalHeader';
import { GoalProgress } from './GoalProgress';
import { Chip } from '../../../components/Chips';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { roundForStorage } from '../../../utils/money';
import { formatNumberInput } from '../../../utils/numberParser';

/**
 * The form that moves money into or out of `goal`.
 *
 * @param suggestions `[{ label, amount }]`, each a chip that fills the amount field
 */
export function GoalTransferForm({ goal, schema, suggestions, errorMessages, ...formProps }) {
  const { formatAmount, locale } = useFormatter();
  const form = useRecordForm({
    schema,
    numberFields: { amount: 'amount' },
    initialValues: { amount: null },
  });

  function fillAmount(amount) {
    const text = formatNumberInput(roundForStorage(amount), 'amount', locale);
    form.setValue('amount', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} {...formProps}>
      <AmountField
        name="amount"
        label={t('goals.transfer.amount')}
        errorMessages={{ required: t('goals.transfer.amountRequired'), ...errorMessages }}
        autoFocus
      />
      {suggestions.length > 0 && (
        <View className="-mt-1 flex-row flex-wrap gap-x-2">
          {suggestions.map(({ label, amount }) => (
            <Chip
              key={label}
              role="button"
              label={`${label} · ${formatAmount(amount, { style: 'trimmed' })}`}
              onPress={() => fillAmount(amount)}
            />
          ))}
        </View>
      )}
      <View className="gap-3 rounded-card border border-divider p-4">
        <GoalHeader goal={goal} />
        <GoalProgress goal={goal} />
      </View>
    </FormScreen>
  );
}
