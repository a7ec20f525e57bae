import type { TFunction } from 'i18next';

import { ApiError, hasErrorCode, isRefusal, translateError } from './api-error';
import type { Draft } from './drafts';

export interface SavedDraft {
  draft: Draft;
  savedAt: string;
  /** The server's last refusal to submit the draft. Null when the user saved it without submitting. */
  refusal: Pick<ApiError, 'code' | 'details'> | null;
}

export function createSavedDraft(draft: Draft, refusal?: ApiError): SavedDraft {
  return {
    draft,
    savedAt: new Date().toISOString(),
    refusal: refusal ? { code: refusal.code, details: refusal.details } : null,
  };
}

/** A held draft is submitted, as its user asked, once its work order can be checked. */
export function isHeld({ refusal }: SavedDraft): boolean {
  return refusal?.code === 'work_order_check_pending';
}

/** Returns whether the same submission would be refused again, so that the user has to act. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && !hasErrorCode(error, 'work_order_check_pending', 'rate_limited');
}

export function describeRefusal(t: TFunction, { refusal }: SavedDraft): string | null {
  return refusal && translateError(t, new ApiError(refusal.code, refusal.code, refusal.details));
}
