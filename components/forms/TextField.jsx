import { useState } from 'react';
import { View } from 'react-native';

import { HIDDEN_AMOUNT } from '../../utils/numberFormatter';
import { Input } from '../Input';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';
import { useField } from './useField';

/** With `isMasked`, the value shows only while the field has focus. Other props go to the input. */
export function TextField({
  name,
  label,
  hint,
  errorMessages,
  leading,
  trailing,
  isMasked = false,
  ...inputProps
}) {
  const { ref, value, onChange, onBlur, errorMessage } = useField(name, errorMessages);
  const [isFocused, setIsFocused] = useState(false);
  const shouldMask = isMasked && !isFocused && value !== '';

  function handleBlur() {
    setIsFocused(false);
    // A blank field is reported on Save, so that fields can be filled in any order.
    if (value !== '') onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        className={getFieldBoxClasses({ hasError: Boolean(errorMessage), isActive: isFocused })}
      >
        {leading}
        <Input
          ref={ref}
          aria-label={label}
          value={shouldMask ? HIDDEN_AMOUNT : value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
