import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/lib/api-error';

/**
 * Shows the error of `mutation` under the field `fieldName`, and returns `mutation` without that error so
 * that the form does not repeat it. Without `fieldName`, the error concerns no field and stays.
 */
export function useFieldError<Values extends FieldValues, Mutation extends { error: Error | null }>(
  mutation: Mutation,
  setError: UseFormSetError<Values>,
  fieldName: NoInfer<FieldPath<Values>> | false | undefined,
): Mutation {
  const { t } = useTranslation();
  const { error } = mutation;

  useEffect(() => {
    if (fieldName) setError(fieldName, { message: translateError(t, error) }, { shouldFocus: true });
  }, [error, fieldName, setError, t]);

  return fieldName ? { ...mutation, error: null } : mutation;
}
