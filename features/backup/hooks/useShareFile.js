import { useRef } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useServices, useSystemPrompts } from '../../../context/AppContext';
import { t } from '../../../i18n';

/**
 * Returns `shareFile(name, createText)`, which resolves to whether the share sheet was shown, and
 * explains a failure itself. `createText` may be asynchronous.
 */
export function useShareFile() {
  const { files } = useServices();
  const { runPrompt } = useSystemPrompts();
  const showSheet = useShowSheet();
  // A second tap would remove the file that the first is sharing.
  const isSharingRef = useRef(false);

  return async function shareFile(name, createText) {
    if (isSharingRef.current) return false;
    isSharingRef.current = true;
    try {
      const text = await createText();
      await runPrompt(() => files.shareFile(name, text));
      return true;
    } catch {
      showSheet({
        title: t('backup.export.shareFailedTitle'),
        message: t('backup.export.shareFailedMessage'),
      });
      return false;
    } finally {
      isSharingRef.current = false;
    }
  };
}
