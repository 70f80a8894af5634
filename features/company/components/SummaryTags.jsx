import { Pressable, View } from 'react-native';

import { Tag } from '../../../components/Tag';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';

/** Summarises the sections under a long write-up. `onSelect` gets `holding`, `notes` or `investors`. */
export function SummaryTags({ holding, noteCount, investorCount, onSelect }) {
  const { formatNumber } = useFormatter();
  const tags = [
    holding && {
      sectionName: 'holding',
      tone: 'violet',
      label: t('company.tags.owned', { shares: formatNumber(holding.shares, { isPrivate: true }) }),
    },
    {
      sectionName: 'notes',
      tone: 'blue',
      label:
        noteCount > 0 ? t('research.notes.count', { count: noteCount }) : t('company.tags.noNotes'),
    },
    investorCount > 0 && {
      sectionName: 'investors',
      tone: 'teal',
      label: t('company.tags.investors', { count: investorCount }),
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {tags.filter(Boolean).map(({ sectionName, tone, label }) => (
        <Pressable
          key={sectionName}
          role="button"
          className="min-h-11 max-w-full justify-center py-0.5 active:opacity-60"
          onPress={() => onSelect(sectionName)}
        >
          <Tag label={label} tone={tone} />
        </Pressable>
      ))}
    </View>
  );
}
