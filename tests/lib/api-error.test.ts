import { ApiError, translateError } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';

test('a status conflict names the other user and the translated status', () => {
  const error = new ApiError('order_status_conflict', '', { actorName: 'Sam Keller', status: 'rejected' });

  expect(translateError(i18n.getFixedT('en'), error)).toBe(
    'Sam Keller got there first. This order is now: Rejected.',
  );
});

test('translation syntax in a detail stays text', () => {
  const error = new ApiError('item_archived', '', { name: '$t(common.back) {{name}}' });

  expect(translateError(i18n.getFixedT('en'), error)).toContain('$t(common.back) {{name}} is archived');
});
