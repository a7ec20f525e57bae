import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_EXTERNAL_ID_LENGTH } from '@/constants/limits';

/** A field for an ID from another system, such as an employee ID. */
export function ExternalIdField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={MAX_EXTERNAL_ID_LENGTH}
      {...props}
    />
  );
}
