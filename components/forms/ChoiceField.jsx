import { Chips } from '../Chips';
import { Segments } from '../Segments';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

/** Chooses one of `options`, as chips, or as segments when `isSegmented`. */
export function ChoiceField({ name, label, hint, errorMessages, options, isSegmented = false }) {
  const { value, onChange, errorMessage } = useField(name, errorMessages);
  const Control = isSegmented ? Segments : Chips;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Control role="radio" label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
