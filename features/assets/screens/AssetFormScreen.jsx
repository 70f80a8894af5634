import { useWatch } from 'react-hook-form';

import { AmountField } from '../../../components/forms/AmountField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useServices } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { saveAsset } from '../actions';
import { ASSET_CATEGORIES, LIABILITY_GROUP_KEY } from '../constants';
import { GROUP_STYLES } from '../groupStyles';
import { useAssetCommands } from '../hooks/useAssetCommands';
import { assetFormSchema } from '../schema';

const CATEGORY_OPTIONS = ASSET_CATEGORIES.map((value) => ({
  value,
  label: t(`assets.groups.${value}`),
  icon: GROUP_STYLES[value].icon,
}));

function getInitialValues(asset, groupKey = 'cash') {
  const isLiabilityGroup = groupKey === LIABILITY_GROUP_KEY;
  return {
    name: asset?.name ?? '',
    value: asset?.value ?? null,
    category: asset?.category ?? (isLiabilityGroup ? 'other' : groupKey),
    isLiability: asset?.isLiability ?? isLiabilityGroup,
  };
}

/** Params: `assetId` to edit an asset, or an optional `groupKey` for a new one. */
export function AssetFormScreen({ route: { params } }) {
  const asset = useEditedRecord('assets', params?.assetId);
  const { clock } = useServices();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeAsset } = useAssetCommands();
  const form = useRecordForm({
    schema: assetFormSchema,
    numberFields: { value: 'amount' },
    initialValues: getInitialValues(asset, params?.groupKey),
  });
  const isLiability = useWatch({ control: form.control, name: 'isLiability' });
  const wordingKey = isLiability ? 'assets.liability' : 'assets.asset';

  function handleSave(values) {
    const updatedAt = clock.getNow().toISOString();
    dispatch(saveAsset, { id: asset?.id ?? createId(), ...values, updatedAt });
    showToast(t(`${wordingKey}.saved`));
  }

  return (
    <FormScreen
      form={form}
      title={t(asset ? `${wordingKey}.editTitle` : `${wordingKey}.newTitle`)}
      saveLabel={t(`${wordingKey}.save`)}
      onSave={handleSave}
      deleteLabel={t(`${wordingKey}.delete`)}
      onDelete={asset && (() => removeAsset(asset))}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t(`${wordingKey}.namePlaceholder`)}
        errorMessages={{ required: t('assets.form.nameRequired') }}
        autoFocus={!asset}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('value')}
      />
      <AmountField
        name="value"
        label={t('assets.form.value')}
        hint={t(`${wordingKey}.valueHint`)}
        errorMessages={{
          required: t('assets.form.valueRequired'),
          nonNegative: t('assets.form.valueNegative'),
        }}
        autoFocus={Boolean(asset)}
        selectTextOnFocus
        // iOS does not apply selectTextOnFocus after autoFocus.
        clearButtonMode="while-editing"
      />
      <ChoiceField name="category" label={t('assets.form.category')} options={CATEGORY_OPTIONS} />
      <SwitchField
        name="isLiability"
        label={t('assets.form.isLiability')}
        hint={t('assets.form.isLiabilityHint')}
      />
    </FormScreen>
  );
}
