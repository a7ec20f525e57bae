import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/api/generated';

type StorageFailureCode = 'storage_write_failed' | 'draft_limit_reached' | 'outbox_limit_reached';

/** `unreachable` covers a timeout, a network failure and a response that is not from the API. */
export type FailureCode = ErrorCode | StorageFailureCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details: Record<string, unknown> = {},
    readonly statusCode?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode<Code extends FailureCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Returns whether the server refused the request. After any other failure, it may have been applied. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode !== undefined && error.statusCode < 500;
}

/** An ErrorCode without an entry under `errors` fails the type check here. */
export function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  return t(`errors.${error.code}`, { replace: error.details });
}
