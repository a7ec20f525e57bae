/** The other forms of a query word that offline search tries. */

const MIN_WORD_LENGTH = 3;
/** Pairs of singular and plural endings in English, French and Spanish. */
const PLURAL_ENDINGS = [
  ['', 's'],
  ['', 'es'],
  ['y', 'ies'],
  ['u', 'ux'],
  ['z', 'ces'],
  ['f', 'ves'],
  ['fe', 'ves'],
] as const;

/** A word with a digit is a size or a part number, and a similar one denotes another part. */
export function hasOtherForms(word: string): boolean {
  return word.length >= MIN_WORD_LENGTH && !/\d/.test(word);
}

function replaceEnding(word: string, ending: string, replacement: string): string[] {
  return word.endsWith(ending) ? [word.slice(0, word.length - ending.length) + replacement] : [];
}

/** Returns the possible singular and plural forms of `word`. */
export function listInflections(word: string): string[] {
  if (!hasOtherForms(word)) return [];
  return PLURAL_ENDINGS.flatMap(([singular, plural]) => [
    ...replaceEnding(word, singular, plural),
    ...replaceEnding(word, plural, singular),
  ]).filter(hasOtherForms);
}

/** Returns the strings that swapping two adjacent letters makes of `word`. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (nextLetter, index) => word.slice(0, index) + nextLetter + word.charAt(index) + word.slice(index + 2),
  );
}
