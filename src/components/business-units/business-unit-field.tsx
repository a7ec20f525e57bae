import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';

import { useBusinessUnitOptions } from './use-business-unit-options';

interface BusinessUnitFieldProps {
  value: string;
  onChange: (businessUnitId: string) => void;
  hint?: string;
}

/** Chooses an active business unit in the administrator's scope. */
export function BusinessUnitField({ value, onChange, hint }: BusinessUnitFieldProps) {
  const { t } = useTranslation();
  const menuProps = useBusinessUnitOptions(
    value,
    ({ id }) => onChange(id),
    ({ active }) => active,
  );
  return <SelectField {...menuProps} label={t('admin.units.unit')} hint={hint} />;
}
