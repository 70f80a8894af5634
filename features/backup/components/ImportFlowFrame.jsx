import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

function ImportProgress({ label, progress = 1 }) {
  return (
    <View className="flex-1 justify-center px-4 pb-20">
      <Card className="gap-3">
        <Text role="status" variant="heading">
          {label}
        </Text>
        <ProgressBar label={label} progress={progress} />
        <Text variant="caption" tone="secondary">
          {t('backup.import.keepOpen')}
        </Text>
      </Card>
    </View>
  );
}

/** Shows the `state` of useImportFlow. `children` are the sources, shown while one can be chosen. */
export function ImportFlowFrame({ state, onFinish, children }) {
  if (state.phase === 'checking' || state.phase === 'saving') {
    return <ImportProgress label={t(`backup.import.${state.phase}`)} progress={state.progress} />;
  }
  if (state.phase === 'done') {
    return (
      <ScrollContent testID="import-success">
        <EmptyState
          icon={Check}
          title={t('backup.import.doneTitle')}
          message={t('backup.import.doneMessage', { count: state.recordCount })}
          actionLabel={t('backup.import.finish')}
          actionIcon={LayoutGrid}
          onAction={onFinish}
        />
      </ScrollContent>
    );
  }
  // The key resets the scroll offset, so that a new error is in view.
  return (
    <ScrollContent key={state.phase} className="gap-3 pt-1">
      {state.phase === 'failed' && (
        <Banner
          testID="import-error"
          title={state.message}
          message={t('backup.import.unchanged')}
        />
      )}
      {children}
    </ScrollContent>
  );
}
