import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from './select-field';

interface FormSelectFieldProps<Values extends FieldValues, Output> extends Omit<
  SelectFieldProps<string>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** A SelectField bound to react-hook-form. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
