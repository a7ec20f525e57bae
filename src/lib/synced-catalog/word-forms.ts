/** The other forms of a query word that offline search tries. */

const MIN_WORD_LENGTH = 3;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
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
function hasOtherForms(word: string): boolean {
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

/** Returns the strings that one insertion, deletion, substitution or transposition makes of `word`. */
export function listEdits(word: string): string[] {
  if (!hasOtherForms(word)) return [];
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) edits.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return edits;
}
