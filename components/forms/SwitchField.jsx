import { SwitchRow } from '../SwitchRow';
import { useField } from './useField';

export function SwitchField({ name, label, hint }) {
  const { value, onChange } = useField(name);
  return (
    <SwitchRow
      className="-mx-4 rounded-input"
      title={label}
      subtitle={hint}
      isOn={value}
      onChange={onChange}
    />
  );
}
