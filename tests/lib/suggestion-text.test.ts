import { i18n } from '@/lib/i18n';
import { createLocaleFormat } from '@/lib/locale-format';
import { describeEvidence } from '@/lib/suggestion-text';

import { buildStockSuggestion } from '../support/replenishment-records';

const t = i18n.getFixedT('en');
const { formatMoney } = createLocaleFormat(t, 'en-US', 'USD');

test.each([
  [3, 0, '140.00', '3 stock-outs would have been 0, for $140.00 more stock'],
  [1, 2, '-62.50', '1 stock-out would have been 2, with $62.50 less stock'],
  [2, 2, '-40.00', 'No more stock-outs than before, with $40.00 less stock'],
  [0, 0, '-40.00', 'No stock-outs, with $40.00 less stock'],
  [null, 1, '0.00', 'There would have been 1 stock-out, with the same stock'],
])(
  'describes currentStockoutCount=%p, stockoutCount=%p, stockValueChange=%p',
  (currentStockoutCount, stockoutCount, stockValueChange, expected) => {
    const suggestion = buildStockSuggestion({ currentStockoutCount, stockoutCount, stockValueChange });

    expect(describeEvidence(t, formatMoney, suggestion)).toBe(expected);
  },
);
