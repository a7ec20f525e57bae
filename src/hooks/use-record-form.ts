import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { FormSubmission } from '@/lib/form-submission';

export interface RecordForm<Values extends FieldValues, Output> extends Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'setValue' | 'setFocus' | 'setError'
> {
  /** The form's part of FormScreen's props. */
  screenProps: { isDirty: boolean; onSubmit: () => void };
}

/** A form that creates or edits a record. Fields that the user has not edited follow `storedValues`. */
export function useRecordForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  storedValues: NoInfer<Values>,
  onSubmit: (submission: FormSubmission<NoInfer<Output>>) => void,
): RecordForm<Values, Output> {
  const { control, setValue, setFocus, setError, handleSubmit, formState } = useForm<Values, unknown, Output>(
    {
      resolver: zodResolver(schema),
      values: storedValues,
      resetOptions: { keepDirtyValues: true },
    },
  );
  const dirtyNames = Object.keys(formState.dirtyFields);

  const submitForm = handleSubmit((values) => {
    const dirtyEntries = Object.entries(values).filter(([name]) => dirtyNames.includes(name));
    onSubmit({ values, changes: Object.fromEntries(dirtyEntries) as Partial<Output> });
  });

  return {
    control,
    setValue,
    setFocus,
    setError,
    screenProps: { isDirty: dirtyNames.length > 0, onSubmit: submitForm },
  };
}
