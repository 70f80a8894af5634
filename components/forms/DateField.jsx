import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { useServices } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDay } from '../../utils/dayFormat';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';
import { useField } from './useField';

const DEFAULT_TIME = '09:00';

/**
 * Holds `YYYY-MM-DD`, or `HH:mm` when `mode` is `time`. With `emptyText` the field is optional, and
 * null while it is empty.
 */
export function DateField({ name, label, hint, errorMessages, mode = 'date', emptyText }) {
  const { value, onChange, onBlur, errorMessage } = useField(name, errorMessages);
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value ?? (mode === 'date' ? today : DEFAULT_TIME);
  const valueText = value && mode === 'date' ? formatDay(value, 'field') : (value ?? emptyText);

  function changeValue(newValue) {
    onChange(newValue);
    onBlur();
  }

  function togglePicker() {
    Keyboard.dismiss();
    // The inline picker on iOS reports no change for the value that it opens on.
    if (Platform.OS === 'ios' && !isOpen && value === null) onChange(pickerValue);
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    changeValue(null);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View className={getFieldBoxClasses({ hasError: Boolean(errorMessage), isActive: isOpen })}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60"
          onPress={togglePicker}
        >
          <Icon icon={mode === 'date' ? Calendar : Clock} tone="primary" size={18} />
          <Text tone={value ? 'text' : 'secondary'} className="flex-1">
            {valueText}
          </Text>
        </Pressable>
        {Boolean(emptyText && value) && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clearField', { label })}
            className="-mr-3"
            onPress={clearValue}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          mode={mode}
          label={label}
          value={pickerValue}
          accentColor={colors.primary}
          colorScheme={colorScheme}
          onChange={changeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
