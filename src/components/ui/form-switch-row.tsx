import type { ComponentProps } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from './menu-row';

interface FormSwitchRowProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'isOn' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
}

/** A SwitchRow bound to react-hook-form. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSwitchRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} isOn={field.value} onChange={field.onChange} />;
}
