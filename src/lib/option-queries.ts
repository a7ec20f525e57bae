import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';

import { translateError } from './api-error';

/** Says why a menu has no options, or returns undefined when `query` has loaded. */
export function getEmptyMenuMessage(
  t: TFunction,
  query: Pick<UseQueryResult, 'isPaused' | 'isFetching' | 'error'>,
): string | undefined {
  if (query.isPaused) return t('common.offlineMessage');
  if (query.isFetching) return t('common.loading');
  return query.error ? translateError(t, query.error) : undefined;
}
