import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileCode from 'lucide-react-native/icons/file-code';
import History from 'lucide-react-native/icons/history';
import Undo from 'lucide-react-native/icons/undo-2';

import { ImportFlowFrame } from './ImportFlowFrame';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { RowCard } from '../../../components/RowCard';
import { SettingRow } from '../../../components/SettingRow';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/AppContext';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { convertDateToDay, convertDateToTime } from '../../../utils/days';
import { createRawExportFileName } from '../exportFormat';
import { useImportFlow } from '../hooks/useImportFlow';
import { useRestorePoints } from '../hooks/useRestorePoints';
import { useShareFile } from '../hooks/useShareFile';

const APPEARANCE_BY_KIND = {
  daily: { icon: CalendarCheck, tone: 'teal' },
  replaced: { icon: Undo, tone: 'violet' },
  raw: { icon: FileCode, tone: 'slate' },
};

function RestorePointRow({ restorePoint: { kind, savedAt }, onPress }) {
  const day = formatDay(convertDateToDay(savedAt), 'long');
  return (
    <SettingRow
      {...APPEARANCE_BY_KIND[kind]}
      title={t('backup.restore.savedAt', { day, time: convertDateToTime(savedAt) })}
      subtitle={t(`backup.restore.kinds.${kind}`)}
      onPress={onPress}
    />
  );
}

function RestorePointList({ onSelect }) {
  const { restorePoints, hasFailed } = useRestorePoints();
  if (hasFailed) {
    return (
      <Banner title={t('backup.restore.failedTitle')} message={t('backup.restore.failedMessage')} />
    );
  }
  if (restorePoints === null) return null;
  if (restorePoints.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('backup.restore.emptyTitle')}
        message={t('backup.restore.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text tone="secondary" className="px-1">
        {t('backup.restore.message')}
      </Text>
      <RowCard>
        {restorePoints.map((restorePoint) => (
          <RestorePointRow
            key={restorePoint.fileName}
            restorePoint={restorePoint}
            onPress={() => onSelect(restorePoint)}
          />
        ))}
      </RowCard>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('backup.restore.note')}
      </Text>
    </>
  );
}

export function RestorePanel({ onFinish }) {
  const { files } = useServices();
  const shareFile = useShareFile();
  const { state, startImport } = useImportFlow();

  function handleSelect({ kind, fileName, savedAt }) {
    const readText = () => files.readCachedFile(fileName);
    if (kind === 'raw') {
      shareFile(createRawExportFileName(savedAt), readText);
    } else {
      const name = t(`backup.restore.kinds.${kind}`);
      startImport('restorePoint', async () => ({ name, text: await readText() }));
    }
  }

  return (
    <ImportFlowFrame state={state} onFinish={onFinish}>
      <RestorePointList onSelect={handleSelect} />
    </ImportFlowFrame>
  );
}
