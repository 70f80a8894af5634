import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../../components/Chips';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { useField } from '../../../components/forms/useField';
import { t } from '../../../i18n';

/** Chooses further weekdays from `options`, each of which gets its own copy of the block. */
export function ExtraDaysField({ options }) {
  const { value: extraDays, onChange } = useField('extraDays');
  const day = useWatch({ name: 'day' });

  function toggleDay(value) {
    const otherDays = extraDays.filter((extraDay) => extraDay !== value);
    onChange(extraDays.includes(value) ? otherDays : [...otherDays, value]);
  }

  return (
    <FieldFrame label={t('timetable.form.extraDays')} hint={t('timetable.form.extraDaysHint')}>
      <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
        {options
          .filter(({ value }) => value !== day)
          .map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              aria-checked={extraDays.includes(value)}
              isSelected={extraDays.includes(value)}
              onPress={() => toggleDay(value)}
            />
          ))}
      </View>
    </FieldFrame>
  );
}
