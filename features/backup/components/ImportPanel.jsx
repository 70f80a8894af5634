import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { ImportFlowFrame } from './ImportFlowFrame';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useServices, useSystemPrompts } from '../../../context/AppContext';
import { t } from '../../../i18n';
import { MAX_IMPORT_BYTE_COUNT } from '../constants';
import { useImportFlow } from '../hooks/useImportFlow';
import { ImportError } from '../import/ImportError';

export function ImportPanel({ onFinish }) {
  const { files, clipboard } = useServices();
  const { runPrompt } = useSystemPrompts();
  const { state, startImport } = useImportFlow();

  async function readFile() {
    const file = await runPrompt(() => files.pickFile(MAX_IMPORT_BYTE_COUNT));
    if (file?.text === null) throw new ImportError('tooLarge');
    return file;
  }

  async function readClipboard() {
    // iOS asks for permission to paste.
    const text = await runPrompt(() => clipboard.readText());
    if (text.trim() === '') throw new ImportError('emptyClipboard');
    return { name: t('backup.import.clipboardName'), text };
  }

  return (
    <ImportFlowFrame state={state} onFinish={onFinish}>
      <EmptyState
        icon={Download}
        title={t('backup.import.heading')}
        message={t('backup.import.message')}
      />
      <Button
        testID="import-file-button"
        icon={FolderOpen}
        label={t('backup.import.chooseFile')}
        onPress={() => startImport('file', readFile)}
      />
      <Button
        variant="tinted"
        icon={ClipboardPaste}
        label={t('backup.import.paste')}
        onPress={() => startImport('clipboard', readClipboard)}
      />
    </ImportFlowFrame>
  );
}
