import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { convertDateToDay, convertDateToTime, convertDayToDate } from '../utils/days';

// The time picker needs a whole Date. No time zone changes its offset on this day.
const TIME_PICKER_DAY = '2001-01-15';
const MONDAY = 1;

const MODES = {
  date: { parseValue: (day) => convertDayToDate(day), formatValue: convertDateToDay },
  time: {
    parseValue: (time) => convertDayToDate(TIME_PICKER_DAY, time),
    formatValue: convertDateToTime,
  },
};

function AndroidDialog({ mode, value, onChange, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: MODES[mode].parseValue(value),
      firstDayOfWeek: MONDAY,
      is24Hour: true,
      onValueChange: (_event, date) => {
        onChange(MODES[mode].formatValue(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker({ mode, value, accentColor, colorScheme, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={MODES[mode].parseValue(value)}
      locale="en-GB"
      accentColor={accentColor}
      themeVariant={colorScheme}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(MODES[mode].formatValue(date))}
    />
  );
}

/** Open while mounted. `value` is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <InlinePicker {...props} />;
}
