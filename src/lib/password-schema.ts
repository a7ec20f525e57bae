import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('auth.passwordTooLong', { maxLength: MAX_PASSWORD_LENGTH }));
}
