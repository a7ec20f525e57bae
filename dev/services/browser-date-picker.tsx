import type { DatePickerProps } from '@/services/date-picker';

export function BrowserDatePicker({ label, value, minimumDate, colorScheme, onSelect }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value ?? undefined}
      min={minimumDate ?? '2000-01-01'}
      onChange={({ target }) => target.value && target.validity.valid && onSelect(target.value)}
      style={{ colorScheme, height: 54, padding: '0 16px', borderRadius: 16, font: '16px Inter_400Regular' }}
    />
  );
}
