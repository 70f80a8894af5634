import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../../components/forms/AmountField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { CurrencyButton } from '../../../components/forms/CurrencyButton';
import { DateField } from '../../../components/forms/DateField';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useCurrencySettings, useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { getExchangeRate } from '../../../utils/money';
import { saveBillForm } from '../actions';
import { ALERT_DAY_COUNTS, BILL_FREQUENCIES, BILL_ICON_NAMES, NEW_SECTION_ID } from '../constants';
import { useBillCommands } from '../hooks/useBillCommands';
import { useSections } from '../hooks/useSections';
import { BILL_ICONS } from '../icons';
import { createBillFormSchema } from '../schema';

const FREQUENCY_OPTIONS = BILL_FREQUENCIES.map((value) => ({
  value,
  label: t(`bills.frequencies.${value}`),
}));

const ALERT_OPTIONS = [
  { value: null, label: t('bills.form.noAlert') },
  ...ALERT_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('bills.form.alertDays', { count }),
  })),
];

const ICON_OPTIONS = [
  { value: null, label: t('bills.form.automaticIcon') },
  ...BILL_ICON_NAMES.map((value) => ({
    value,
    icon: BILL_ICONS[value],
    accessibilityLabel: t(`bills.icons.${value}`),
  })),
];

function getInitialValues(bill, defaults) {
  return {
    name: bill?.name ?? '',
    amount: bill?.amount ?? null,
    currency: bill?.currency ?? defaults.currency,
    frequency: bill?.frequency ?? 'monthly',
    nextDue: bill?.nextDue ?? defaults.nextDue,
    sectionId: bill?.sectionId ?? defaults.sectionId,
    endDate: bill?.endDate ?? null,
    alertDaysBefore: bill?.alertDaysBefore ?? null,
    icon: bill?.icon ?? null,
    newSectionName: '',
    exchangeRate: null,
  };
}

/** Params: `billId` to edit a bill, or an optional `sectionId` for a new one. */
export function BillFormScreen({ route: { params } }) {
  const bill = useEditedRecord('bills', params?.billId);
  const sections = useSections();
  const currencySettings = useCurrencySettings();
  const today = useToday();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeBill } = useBillCommands();
  const { permission, requestPermission } = useNotificationPermission();

  const [schema] = useState(() => createBillFormSchema(bill));
  const form = useRecordForm({
    schema,
    numberFields: { amount: 'amount', exchangeRate: 'precise' },
    initialValues: getInitialValues(bill, {
      currency: currencySettings.baseCurrency,
      nextDue: today,
      sectionId: params?.sectionId ?? sections[0].id,
    }),
  });
  const [currency, sectionId] = useWatch({
    control: form.control,
    name: ['currency', 'sectionId'],
  });

  function handleSave({ nextDue, ...otherValues }) {
    // An untouched date is left out, because the bill may have rolled forward since the form opened.
    const editedDate = nextDue === bill?.nextDue ? {} : { nextDue };
    const values = { ...otherValues, ...editedDate, id: bill?.id ?? createId() };
    dispatch(saveBillForm, values, { newSectionId: createId(), today });
    showToast(t('bills.toasts.saved'));
    if (values.alertDaysBefore !== null) requestPermission();
  }

  return (
    <FormScreen
      form={form}
      title={t(bill ? 'bills.form.editTitle' : 'bills.form.newTitle')}
      saveLabel={t('bills.form.save')}
      onSave={handleSave}
      deleteLabel={t('bills.form.delete')}
      onDelete={bill && (() => removeBill(bill))}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('bills.form.namePlaceholder')}
        errorMessages={{ required: t('bills.form.nameRequired') }}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <AmountField
        name="amount"
        label={t('bills.form.amount')}
        currency={currency}
        errorMessages={{ required: t('bills.form.amountRequired') }}
        trailing={
          <CurrencyButton
            name="currency"
            onCurrencyChange={() => form.setValue('exchangeRate', '')}
          />
        }
      />
      {getExchangeRate(currency, currencySettings) === null && (
        <ExchangeRateField name="exchangeRate" currency={currency} />
      )}
      <ChoiceField name="frequency" label={t('bills.form.frequency')} options={FREQUENCY_OPTIONS} />
      <DateField name="nextDue" label={t('bills.form.nextDue')} />
      <ChoiceField
        name="sectionId"
        label={t('bills.form.section')}
        options={[
          ...sections.map(({ id, name }) => ({ value: id, label: name })),
          { value: NEW_SECTION_ID, label: t('bills.form.newSection'), icon: Plus },
        ]}
      />
      {sectionId === NEW_SECTION_ID && (
        <TextField
          name="newSectionName"
          label={t('bills.form.newSectionName')}
          errorMessages={{ required: t('bills.sections.nameRequired') }}
          autoFocus
        />
      )}
      <MoreOptions
        fieldNames={['endDate']}
        isInitiallyOpen={Boolean(bill && (bill.endDate !== null || bill.alertDaysBefore !== null))}
      >
        <ChoiceField
          name="alertDaysBefore"
          label={t('bills.form.alert')}
          hint={t(permission === 'denied' ? 'bills.form.alertDenied' : 'bills.form.alertHint')}
          options={ALERT_OPTIONS}
        />
        <DateField
          name="endDate"
          label={t('bills.form.endDate')}
          emptyText={t('bills.form.noEndDate')}
          errorMessages={{ endBeforeDue: t('bills.form.endBeforeDue') }}
        />
        <ChoiceField name="icon" label={t('bills.form.icon')} options={ICON_OPTIONS} />
      </MoreOptions>
    </FormScreen>
  );
}
