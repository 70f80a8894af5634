import { use, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { AppContext } from '../../../context/AppContext';
import { t } from '../../../i18n';
import { ImportPreview } from '../components/ImportPreview';
import { describeImportError } from '../import/describeImportError';
import { parseImport } from '../import/parseImport';
import { countRecords } from '../recordCounts';
import { replaceData } from '../replaceData';

const IDLE_STATE = { phase: 'idle' };

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Runs an import: read, validate, preview in a sheet, replace.
 *
 * `state.phase` is `idle`, `checking` (with `progress`), `saving`, `failed` (with `message`) or
 * `done` (with `recordCount`). In `startImport(sourceKind, readSource)`, `sourceKind` is `file`,
 * `clipboard` or `restorePoint`, and `readSource` resolves to `{ name, text }`, or null on cancel.
 */
export function useImportFlow() {
  const appContext = use(AppContext);
  const showSheet = useShowSheet();
  const [state, setState] = useState(IDLE_STATE);
  const isBusyRef = useRef(false);

  /** Ignores a second tap: Android rejects a second picker, and a commit must run once. */
  async function runExclusively(runStep) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      await runStep();
    } catch (error) {
      const message = describeImportError(error);
      setState({ phase: 'failed', message });
      AccessibilityInfo.announceForAccessibility(message);
    } finally {
      isBusyRef.current = false;
    }
  }

  function showProgress(progress) {
    setState({ phase: 'checking', progress });
    return yieldToEventLoop();
  }

  async function commitImport(sourceKind, { collections }) {
    setState({ phase: 'saving' });
    await yieldToEventLoop();
    await replaceData(appContext, collections, { isRestore: sourceKind === 'restorePoint' });
    setState({ phase: 'done', recordCount: countRecords(collections) });
    AccessibilityInfo.announceForAccessibility(t('backup.import.doneTitle'));
  }

  async function previewImport(sourceKind, readSource) {
    const source = await readSource();
    if (source === null) return;
    await showProgress(0);
    const parsedImport = await parseImport(source.text, showProgress);
    setState(IDLE_STATE);
    showSheet({
      title: t('backup.preview.title'),
      renderContent: (closeSheet) => (
        <ImportPreview
          sourceKind={sourceKind}
          sourceName={source.name}
          parsedImport={parsedImport}
          onConfirm={() => {
            closeSheet();
            runExclusively(() => commitImport(sourceKind, parsedImport));
          }}
        />
      ),
    });
  }

  function startImport(sourceKind, readSource) {
    runExclusively(() => previewImport(sourceKind, readSource));
  }

  return { state, startImport };
}
