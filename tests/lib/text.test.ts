import { preventWrapping } from '@/lib/text';

test('preventWrapping replaces every space with a no-break space', () => {
  expect(preventWrapping('Due Jan 11')).toBe('Due\u00A0Jan\u00A011');
});
