import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';

import { AddButton } from '../../../components/AddButton';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { t } from '../../../i18n';
import { EntryList } from '../components/EntryList';
import { useEntries } from '../hooks/useEntries';
import { useEntryCommands } from '../hooks/useEntryCommands';

function RemindersBody({ commands }) {
  const entries = useEntries();
  if (entries.length > 0) return <EntryList entries={entries} commands={commands} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={Bell}
        title={t('reminders.empty.title')}
        message={t('reminders.empty.message')}
        actionLabel={t('reminders.reminder.add')}
        onAction={() => commands.openForm('reminder')}
      >
        <Button
          variant="plain"
          isCompact
          icon={Cake}
          label={t('reminders.birthday.add')}
          className="max-w-full"
          onPress={() => commands.openForm('birthday')}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function RemindersScreen() {
  const commands = useEntryCommands();
  return (
    <SectionScreen
      actions={<AddButton label={t('reminders.add')} onPress={commands.openAddMenu} />}
    >
      <RemindersBody commands={commands} />
    </SectionScreen>
  );
}
