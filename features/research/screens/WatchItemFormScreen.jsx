import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { SymbolField } from '../../quotes/components/SymbolField';
import { useSymbolLookup } from '../../quotes/hooks/useSymbolLookup';
import { isMarketLabel, normalizeSymbol } from '../../quotes/symbols';
import { saveWatchItem } from '../actions';
import { useWatchCommands } from '../hooks/useWatchCommands';
import {
  listIndustryOptions,
  OTHER_INDUSTRY,
  resolveIndustry,
  suggestIndustry,
} from '../industries';
import { watchItemFormSchema } from '../schema';
import { findWatchItem } from '../watchlist';

function IndustryField({ industry }) {
  return (
    <ChoiceField
      name="industry"
      label={t('research.industry')}
      options={listIndustryOptions(industry)}
    />
  );
}

/** Follows the typed symbol until the user chooses an industry. */
function PrefilledIndustryField() {
  const { getFieldState, resetField } = useFormContext();
  const { records } = useAppStore();
  const symbol = normalizeSymbol(useWatch({ name: 'symbol' }));
  const industry = suggestIndustry(records.getState(), symbol);

  useEffect(() => {
    if (!getFieldState('industry').isDirty) resetField('industry', { defaultValue: industry });
  }, [getFieldState, resetField, industry]);

  return <IndustryField industry={industry} />;
}

function NewWatchItemForm({ navigation }) {
  const { records } = useAppStore();
  const lookUpSymbol = useSymbolLookup();
  const { watchSymbol } = useWatchCommands();
  const form = useRecordForm({
    schema: watchItemFormSchema,
    initialValues: { symbol: '', industry: OTHER_INDUSTRY },
  });

  /** A price that cannot be reached is no error: the watchlist says so and tries again. */
  async function findSymbolError(symbol) {
    if (findWatchItem(records.getState().watchItems, symbol)) {
      return t('research.watchlist.form.duplicate');
    }
    const { failure, message } = await lookUpSymbol(symbol);
    return failure === 'not_found' || isMarketLabel(symbol) ? message : null;
  }

  async function handleSave(values) {
    const symbol = normalizeSymbol(values.symbol);
    const message = await findSymbolError(symbol);
    if (message) {
      form.setError('symbol', { message });
      return false;
    }
    // The user may have discarded the form during the lookup.
    if (navigation.isFocused()) watchSymbol(symbol, values.industry);
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('research.watchlist.form.newTitle')}
      saveLabel={t('research.watchlist.add')}
      onSave={handleSave}
    >
      <SymbolField autoFocus />
      <PrefilledIndustryField />
    </FormScreen>
  );
}

function EditWatchItemForm({ watchItem }) {
  const { dispatch } = useAppStore();
  const showToast = useShowToast();
  const { removeWatchItem } = useWatchCommands();
  const form = useRecordForm({
    schema: watchItemFormSchema,
    initialValues: { symbol: watchItem.symbol, industry: resolveIndustry(watchItem.industry) },
  });

  function handleSave({ industry }) {
    dispatch(saveWatchItem, { ...watchItem, industry });
    showToast(t('research.watchlist.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={watchItem.symbol}
      saveLabel={t('research.watchlist.form.save')}
      onSave={handleSave}
      deleteLabel={t('research.watchlist.remove')}
      onDelete={() => removeWatchItem(watchItem)}
    >
      <IndustryField industry={watchItem.industry} />
    </FormScreen>
  );
}

/** Params: `symbol` to edit a watch item. */
export function WatchItemFormScreen({ navigation, route: { params } }) {
  const { records } = useAppStore();
  const [watchItem] = useState(() => findWatchItem(records.getState().watchItems, params?.symbol));
  if (watchItem) return <EditWatchItemForm watchItem={watchItem} />;
  return <NewWatchItemForm navigation={navigation} />;
}
