import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';
import { useBudget } from '../../bills/hooks/useBudget';
import { calculateDefaultSaving } from '../projection';
import { projectionSettingsSchema } from '../schema';

const NUMBER_FIELDS = {
  projectionMonthlySaving: 'amount',
  projectionGrowthPct: 'percent',
  projectionYears: 'integer',
};

export function ProjectionFormScreen() {
  const dispatch = useDispatch();
  const { formatAmount, formatNumber } = useFormatter();
  const defaultSaving = calculateDefaultSaving(useBudget().leftOver);
  const form = useRecordForm({
    schema: projectionSettingsSchema,
    numberFields: NUMBER_FIELDS,
    initialValues: {
      projectionMonthlySaving: useSetting('projectionMonthlySaving'),
      projectionGrowthPct: useSetting('projectionGrowthPct'),
      projectionYears: useSetting('projectionYears'),
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('projection.form.title')}
      saveLabel={t('projection.form.save')}
      onSave={(values) => dispatch(updateSettings, values)}
    >
      <AmountField
        name="projectionMonthlySaving"
        label={t('projection.form.saving')}
        placeholder={formatNumber(defaultSaving, { isPrivate: true })}
        hint={t('projection.form.savingHint', {
          amount: formatAmount(defaultSaving, { style: 'trimmed' }),
        })}
        autoFocus
      />
      <NumberField
        name="projectionGrowthPct"
        label={t('projection.form.growth')}
        hint={t('projection.form.growthHint')}
        keypad="signed"
        unit="%"
      />
      <NumberField
        name="projectionYears"
        label={t('projection.form.years')}
        hint={t('projection.form.yearsHint')}
        keypad="integer"
      />
      <Text variant="caption" tone="secondary">
        {t('projection.form.method')}
      </Text>
    </FormScreen>
  );
}
