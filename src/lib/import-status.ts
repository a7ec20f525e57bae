import type { ErrorCode, ImportCounts, ImportSummary, RowAction } from '@/api/generated';

import { ApiError } from './api-error';

const ACTIONS_BY_IMPORTANCE: RowAction[] = ['refused', 'created', 'updated'];

export function isImportRunning({ status }: ImportSummary): boolean {
  return status === 'previewing' || status === 'importing';
}

/** `totalRowCount` is an estimate during the first preview, so the result is clamped to 100. */
export function calculateProgressPercentage({
  processedRowCount,
  totalRowCount,
}: Pick<ImportSummary, 'processedRowCount' | 'totalRowCount'>): number {
  return totalRowCount > 0 ? Math.min(Math.floor((processedRowCount / totalRowCount) * 100), 100) : 0;
}

export function getImportError({ error }: ImportSummary): ApiError | null {
  return error && new ApiError(error.code as ErrorCode, error.message, error.details);
}

/** Returns the action whose rows a preview shows first. */
export function getInitialRowAction(counts: ImportCounts): RowAction {
  return ACTIONS_BY_IMPORTANCE.find((action) => counts[action] > 0) ?? 'unchanged';
}
