/** Field rules that several forms share. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('auth.emailInvalid') }));
}
