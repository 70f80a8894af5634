import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { NoteRow } from '../../research/components/NoteRow';

const PAGE_SIZE = 5;

export function NotesSection({ symbol, notes }) {
  const openScreen = useOpenScreen();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('company.notes.title')} />
      <RowCard>
        {notes.slice(0, visibleCount).map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {notes.length > visibleCount && (
          <TextLink
            label={t('company.notes.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        <SettingRow
          icon={Plus}
          tone="blue"
          title={t('research.notes.write')}
          subtitle={notes.length === 0 ? t('company.notes.writeMessage') : undefined}
          onPress={() => openScreen('NoteEditor', { symbol })}
        />
      </RowCard>
    </>
  );
}
