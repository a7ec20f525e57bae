import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Field, FieldButton, type FieldProps } from './field';
import { findOptionLabel } from './option-row';
import { SelectMenu, type SelectMenuProps } from './select-menu';

export interface SelectFieldProps<Value extends string> extends FieldProps, SelectMenuProps<Value> {
  icon?: IconName;
  placeholder?: string;
  /** The selection's label, for lists whose loaded options may not include it. */
  valueLabel?: string;
}

export function SelectField<Value extends string>({
  label,
  labelAccessory,
  hint,
  error,
  icon,
  placeholder,
  valueLabel,
  ...menuProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  return (
    <Field label={label} labelAccessory={labelAccessory} hint={hint} error={error}>
      <SelectMenu
        {...menuProps}
        renderTrigger={(openMenu) => (
          <FieldButton
            label={label}
            valueLabel={valueLabel ?? findOptionLabel(menuProps.options, menuProps.value)}
            placeholder={placeholder ?? t('common.choose')}
            icon={icon}
            hasError={error !== undefined}
            onPress={openMenu}
          />
        )}
      />
    </Field>
  );
}
