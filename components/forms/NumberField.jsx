import { Platform } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { Text } from '../Text';
import { TextField } from './TextField';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric pads on iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

/**
 * A field that `useRecordForm` lists in `numberFields`. `keypad` is a key of KEYBOARD_TYPES.
 * `isPrivate` makes it follow "Hide amounts".
 */
export function NumberField({ keypad = 'decimal', unit, isPrivate = false, ...fieldProps }) {
  const { areAmountsHidden } = useFormatter();
  return (
    <TextField
      keyboardType={KEYBOARD_TYPES[keypad]}
      autoCorrect={false}
      isMasked={isPrivate && areAmountsHidden}
      trailing={unit && <Text tone="secondary">{unit}</Text>}
      {...fieldProps}
    />
  );
}
