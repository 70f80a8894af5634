import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { countRecordsByGroup } from '../recordCounts';

const CELL_CLASSES = 'w-[28%] text-right';

function CountRow({ title, cells, hasDivider }) {
  const { isLargeText } = useTheme();
  const cellLabels = cells.map(({ label, text }) => t('backup.counts.cell', { label, text }));
  const rowClasses = `min-h-10 py-2 ${hasDivider ? 'border-t border-divider' : ''}`;
  if (isLargeText) {
    return (
      <View className={rowClasses}>
        <Text weight="medium">{title}</Text>
        {cellLabels.map((cellLabel) => (
          <Text key={cellLabel} variant="caption" tone="secondary">
            {cellLabel}
          </Text>
        ))}
      </View>
    );
  }
  return (
    <View className={`flex-row items-center ${rowClasses}`}>
      <Text className="flex-1">{title}</Text>
      {cells.map(({ text }, index) => {
        const isLast = index === cells.length - 1;
        return (
          <Text
            key={index}
            isTabular
            aria-label={cellLabels[index]}
            weight={isLast ? 'semibold' : 'regular'}
            tone={isLast ? 'text' : 'secondary'}
            className={CELL_CLASSES}
          >
            {text}
          </Text>
        );
      })}
    </View>
  );
}

/** Record counts by group. A column is `{ label, records }`, and the last one is emphasised. */
export function CountTable({ columns }) {
  const { isLargeText } = useTheme();
  const { formatNumber } = useFormatter();
  const columnCounts = columns.map(({ records }) => countRecordsByGroup(records));
  return (
    <View>
      {!isLargeText && (
        <View aria-hidden className="flex-row items-end justify-end pb-2">
          {columns.map(({ label }) => (
            <Text key={label} variant="caption" tone="secondary" className={CELL_CLASSES}>
              {label}
            </Text>
          ))}
        </View>
      )}
      {Object.keys(columnCounts[0]).map((group, rowIndex) => (
        <CountRow
          key={group}
          title={t(`backup.counts.${group}`)}
          hasDivider={!isLargeText || rowIndex > 0}
          cells={columns.map(({ label }, index) => ({
            label,
            text: formatNumber(columnCounts[index][group]),
          }))}
        />
      ))}
    </View>
  );
}
