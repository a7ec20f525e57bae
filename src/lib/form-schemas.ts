/** Field rules that several forms share. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createRequiredTextSchema(t: TFunction): z.ZodString {
  return z.string().trim().min(1, t('forms.required'));
}

/** Makes a text field optional: blank text becomes null, and other text must pass `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('auth.emailInvalid') }));
}
