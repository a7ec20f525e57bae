import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import type { ColorScheme } from '@/constants/palettes';
import { formatIsoDate } from '@/lib/dates';

/** Dates are `yyyy-MM-dd` strings. */
export interface DatePickerProps {
  label: string;
  value: string | null;
  minimumDate?: string;
  locale: string;
  colorScheme: ColorScheme;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Shows an inline calendar on iOS and the system dialog on Android while it is mounted. */
export function DeviceDatePicker({
  label,
  value,
  minimumDate,
  locale,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value ?? formatIsoDate(new Date()))}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onSelect(formatIsoDate(date))}
      onDismiss={onDismiss}
    />
  );
}
