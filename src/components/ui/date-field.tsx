import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { useActiveColorScheme } from '@/hooks/use-palette';
import { formatIsoDate } from '@/lib/dates';
import { useServices } from '@/providers/services-context';

import { Field, FieldButton } from './field';
import { LinkButton } from './link-button';

interface DateFieldProps {
  label: string;
  value: string | null;
  minimumDate?: string;
  error?: string;
  onChange: (date: string | null) => void;
}

export function DateField({ label, value, minimumDate, error, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { locale, formatDate } = useLocaleFormat();
  const colorScheme = useActiveColorScheme();
  const picker = useDisclosure();

  function selectDate(date: string | null): void {
    picker.close();
    onChange(date);
  }

  // The iOS calendar preselects today and reports no change when it is pressed, so today has a link.
  const shortcut = value ? (
    <LinkButton label={t('common.clear')} onPress={() => selectDate(null)} />
  ) : (
    <LinkButton label={t('common.time.today')} onPress={() => selectDate(formatIsoDate(new Date()))} />
  );

  return (
    <Field label={label} labelAccessory={shortcut} error={error}>
      <FieldButton
        icon="calendar"
        label={label}
        valueLabel={value ? formatDate(value) : undefined}
        placeholder={t('common.anyDate')}
        hasError={error !== undefined}
        onPress={picker.isOpen ? picker.close : picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          label={label}
          value={value}
          minimumDate={minimumDate}
          locale={locale}
          colorScheme={colorScheme}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </Field>
  );
}
