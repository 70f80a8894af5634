import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useShareFile } from './useShareFile';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore, useServices } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { convertDateToDay } from '../../../utils/days';
import { MAX_COPY_LENGTH } from '../constants';
import { createExportFileName, serializeExport } from '../exportFormat';
import { recordExport } from '../exportStatus';

export function useExportCommands() {
  const { clipboard, clock } = useServices();
  const store = useAppStore();
  const shareFile = useShareFile();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const createText = () => serializeExport(store.records.getState(), clock.getNow());
  const [canCopy] = useState(() => createText().length <= MAX_COPY_LENGTH);

  function handleSaved() {
    store.dispatchAutomatic(recordExport, convertDateToDay(clock.getNow()));
    showToast(t('backup.export.recorded'));
  }

  /** Neither the share sheet nor the clipboard reports whether the export was kept. */
  function askWhetherSaved(method) {
    showSheet({
      title: t(`backup.export.${method}.question`),
      message: t(`backup.export.${method}.advice`),
      options: [
        { label: t('backup.export.saved'), icon: Check, tone: 'teal', onSelect: handleSaved },
        { label: t('backup.export.notSaved'), icon: X, tone: 'slate' },
      ],
    });
  }

  async function shareExport() {
    if (await shareFile(createExportFileName(clock.getNow()), createText)) askWhetherSaved('share');
  }

  async function copyExport() {
    try {
      await clipboard.writeText(createText());
      askWhetherSaved('copy');
    } catch {
      showSheet({
        title: t('backup.export.copyFailedTitle'),
        message: t('backup.export.copyFailedMessage'),
      });
    }
  }

  return { canCopy, shareExport, copyExport };
}
