import { AmountField } from '../../../components/forms/AmountField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { INCOME_FREQUENCIES } from '../../../store/settings';
import { saveIncome } from '../actions';
import { incomeFormSchema } from '../schema';

const FREQUENCY_OPTIONS = INCOME_FREQUENCIES.map((value) => ({
  value,
  label: t(`bills.frequencies.${value}`),
}));

function getInitialValues({ monthlyIncome, incomeAmount, incomeFrequency }) {
  if (incomeAmount !== null) return { amount: incomeAmount, frequency: incomeFrequency };
  return { amount: monthlyIncome > 0 ? monthlyIncome : null, frequency: 'monthly' };
}

export function IncomeFormScreen() {
  const settings = useRecords((records) => records.settings);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: incomeFormSchema,
    numberFields: { amount: 'amount' },
    initialValues: getInitialValues(settings),
  });

  function handleSave(values) {
    dispatch(saveIncome, values);
    showToast(t('bills.income.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('bills.income.title')}
      saveLabel={t('bills.income.save')}
      onSave={handleSave}
    >
      <AmountField
        name="amount"
        label={t('bills.income.amount')}
        hint={t('bills.income.hint')}
        errorMessages={{ required: t('bills.income.required') }}
        autoFocus
      />
      <ChoiceField
        name="frequency"
        label={t('bills.income.frequency')}
        options={FREQUENCY_OPTIONS}
      />
    </FormScreen>
  );
}
