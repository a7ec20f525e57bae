import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_NOTE_LENGTH, MIN_REASON_LENGTH } from '@/constants/limits';

import { Chip, ChipRow } from './chip';
import { ConfirmSheet, type ConfirmSheetProps } from './confirm-sheet';
import { FormTextField } from './form-text-field';

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  /** Common reasons, offered as chips. */
  suggestions: string[];
  onSubmit: (values: { reason: string }) => void;
}

/** Confirms an action that needs a written reason. */
export function ReasonSheet({ suggestions, onSubmit, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(MIN_REASON_LENGTH, t('common.reasonTooShort', { minLength: MIN_REASON_LENGTH })),
  });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });

  return (
    <ConfirmSheet isDestructive {...sheetProps} onConfirm={handleSubmit((values) => onSubmit(values))}>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => setValue('reason', suggestion, { shouldValidate: true })}
            className="bg-fill"
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmSheet>
  );
}
