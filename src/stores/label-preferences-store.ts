import type { LabelSheetFormat } from '@/api/generated';

import { createPerUserStore } from './per-user-stores';

export const useLabelPreferencesStore = createPerUserStore<{ sheetFormat: LabelSheetFormat }>(
  'label-preferences',
  () => ({ sheetFormat: 'letter_30' }),
);
