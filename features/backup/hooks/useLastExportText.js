import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatRelativeDay } from '../../../utils/dayFormat';

export function useLastExportText() {
  const today = useToday();
  const lastExportDay = useRecords(({ exportStatus }) => exportStatus.lastExportDay);
  if (!lastExportDay) return t('backup.export.never');
  return t('backup.export.last', { day: formatRelativeDay(lastExportDay, today) });
}
