import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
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

function parseDateProps(value: string | null, minimumDate?: string): { value: Date; minimumDate?: Date } {
  return {
    value: parseISO(value ?? formatIsoDate(new Date())),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };
}

function InlineCalendar({ label, value, minimumDate, locale, colorScheme, onSelect }: DatePickerProps) {
  return (
    <DateTimePicker
      {...parseDateProps(value, minimumDate)}
      accessibilityLabel={label}
      mode="date"
      display="inline"
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onSelect(formatIsoDate(date))}
    />
  );
}

// The library's component reopens the dialog whenever a callback changes, which resets the selected day.
function SystemDateDialog({ value, minimumDate, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...parseDateProps(value, minimumDate),
      onValueChange: (_event, date) => selectDate(formatIsoDate(date)),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate]);

  return null;
}

export const DeviceDatePicker = Platform.OS === 'ios' ? InlineCalendar : SystemDateDialog;
