export function BrowserDatePicker({ mode, label, value, colorScheme, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2100-12-31' : undefined}
      style={{
        colorScheme,
        color: 'FieldText',
        padding: 12,
        borderRadius: 16,
        font: '16px Inter_400Regular',
      }}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}
