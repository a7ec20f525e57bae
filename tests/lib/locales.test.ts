import { resources } from '@/locales';

/** Replaces each message with its sorted placeholder names. Singular forms may omit `count`. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/{{(?!count)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test.each(['fr-CA', 'es'])('%s has the keys and placeholders of English', (language) => {
  expect(extractPlaceholders(resources[language])).toEqual(extractPlaceholders(resources.en));
});
