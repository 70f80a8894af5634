import Cake from 'lucide-react-native/icons/cake';
import { View } from 'react-native';

import { EntryRow } from './EntryRow';
import { PromptCard } from '../../../components/PromptCard';
import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { useEntries } from '../hooks/useEntries';
import { useEntryCommands } from '../hooks/useEntryCommands';

const ROW_COUNT = 3;

export function ComingUpCard() {
  const entries = useEntries();
  const commands = useEntryCommands();
  const openScreen = useOpenScreen();

  if (entries.length === 0) {
    return (
      <PromptCard
        icon={Cake}
        tone="rose"
        title={t('reminders.card.title')}
        message={t('reminders.card.prompt')}
        addLabel={t('reminders.add')}
        onAdd={commands.openAddMenu}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t('reminders.card.title')}
        action={
          <TextLink
            label={t('common.seeAll')}
            aria-label={t('reminders.card.seeAll')}
            onPress={() => openScreen('Reminders')}
          />
        }
      />
      <RowCard>
        {entries.slice(0, ROW_COUNT).map(({ key, kind, record, day, isOverdue }) => (
          <EntryRow key={key} {...{ kind, record, day, isOverdue, commands }} />
        ))}
      </RowCard>
    </View>
  );
}
