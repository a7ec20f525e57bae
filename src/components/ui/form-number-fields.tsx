/** Fields for the schemas of lib/number-input. Their form values are the typed text. */
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from './form-text-field';
import { Text } from './text';

type NumberFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

export function FormPriceField<Values extends FieldValues, Output>({
  currency,
  ...props
}: NumberFieldProps<Values, Output> & { currency: string }) {
  return (
    <FormTextField
      keyboardType="decimal-pad"
      returnKeyType="done"
      trailing={<Text variant="label">{currency}</Text>}
      {...props}
    />
  );
}

export function FormIntegerField<Values extends FieldValues, Output>({
  unit,
  ...props
}: NumberFieldProps<Values, Output> & { unit?: string }) {
  return (
    <FormTextField
      keyboardType="number-pad"
      returnKeyType="done"
      trailing={unit ? <Text variant="label">{unit}</Text> : null}
      {...props}
    />
  );
}
