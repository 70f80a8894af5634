import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { SECURE_STORAGE_KEYS } from '../../../constants/secureStorageKeys';
import { useServices } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { useQuotes } from '../QuotesContext';
import { apiKeyFormSchema } from '../schema';

/** The stored key is never shown: a new one replaces it. */
export function QuoteKeyFormScreen() {
  const { secureStorage, quoteService } = useServices();
  const { quoteClient } = useQuotes();
  const showToast = useShowToast();
  const form = useRecordForm({ schema: apiKeyFormSchema, initialValues: { apiKey: '' } });

  async function handleSave({ apiKey }) {
    try {
      await secureStorage.setItem(SECURE_STORAGE_KEYS.quoteApiKey, apiKey);
    } catch {
      form.setError('apiKey', { message: t('quotes.keyForm.writeFailed') });
      return false;
    }
    quoteClient.resetRequests();
    showToast(t('quotes.keyForm.saved'));
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('quotes.keyForm.title')}
      saveLabel={t('quotes.keyForm.save')}
      onSave={handleSave}
    >
      <TextField
        name="apiKey"
        label={t('quotes.keyForm.label')}
        hint={t('quotes.keyForm.hint', { source: quoteService.sourceName })}
        errorMessages={{
          required: t('quotes.keyForm.required'),
          headerValue: t('quotes.keyForm.invalid'),
        }}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </FormScreen>
  );
}
