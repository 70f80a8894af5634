import { startTransition, useCallback, useOptimistic } from 'react';

/**
 * Returns `[shownValue, chooseValue]` for a control. The control shows a choice at once, while the
 * content that depends on it renders in the background.
 */
export function useOptimisticChoice(value, onChange) {
  const [shownValue, setShownValue] = useOptimistic(value);
  const chooseValue = useCallback(
    (newValue) =>
      startTransition(() => {
        setShownValue(newValue);
        onChange(newValue);
      }),
    [onChange, setShownValue],
  );
  return [shownValue, chooseValue];
}
