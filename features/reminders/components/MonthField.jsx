import { View } from 'react-native';

import { Chip } from '../../../components/Chips';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { useField } from '../../../components/forms/useField';
import { useTheme } from '../../../context/ThemeContext';
import { createRange } from '../../../utils/collections';
import { formatDay } from '../../../utils/dayFormat';
import { joinDay } from '../../../utils/days';
import { REFERENCE_LEAP_YEAR } from '../constants';

const MONTHS = createRange(12).map((index) => index + 1);

const formatMonth = (month, style) => formatDay(joinDay(REFERENCE_LEAP_YEAR, month, 1), style);

/** Holds a month, 1 to 12, chosen from a grid. */
export function MonthField({ name, label, errorMessages }) {
  const { value, onChange, errorMessage } = useField(name, errorMessages);
  const columnClass = useTheme().isLargeText ? 'w-1/3' : 'w-1/4';
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap gap-y-0.5">
        {MONTHS.map((month) => (
          <View key={month} className={`px-1 ${columnClass}`}>
            <Chip
              label={formatMonth(month, 'monthShort')}
              aria-label={formatMonth(month, 'month')}
              isSelected={month === value}
              onPress={() => onChange(month)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
