/** Text normalization for offline search. It follows `server/src/partrun/search/tokenizer.py`. */

const UNIT_SPELLINGS = {
  '': ['in', 'inch', 'inches', 'po', 'pouce', 'pouces', 'pulg', 'pulgada', 'pulgadas'],
  a: ['a', 'amp', 'amps'],
  ft: ['ft', 'foot', 'feet'],
  hp: ['hp'],
  mm: ['mm'],
  uf: ['uf', 'μf', 'mfd'],
  v: ['v', 'volt', 'volts'],
  vac: ['vac'],
  vdc: ['vdc'],
  w: ['w', 'watt', 'watts'],
};
const UNITS_BY_SPELLING = Object.fromEntries(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map((spelling) => [spelling, unit]),
  ),
);
const ASCII_EQUIVALENTS: Record<string, string> = { '×': 'x', '⁄': '/', '–': '-', '”': '"', œ: 'oe', ø: 'o' };

const UNIT_AFTER_NUMBER = new RegExp(
  `(\\d)[ -]?(${Object.keys(UNITS_BY_SPELLING).join('|')})(?![\\w/])`,
  'g',
);
const NUMBER_WITH_UNIT = new RegExp(
  `^((\\d[\\d./+x]*)(?:${Object.keys(UNIT_SPELLINGS).join('|')}))(?:ac|dc)?$`,
);
const NUMBER_REPLACEMENTS: [RegExp, string][] = [
  [/(\d)(?:"|'')/g, '$1'], // 20" -> 20
  [/(\d),(?=\d\d?(?![\d/]))/g, '$1.'], // 1,5 -> 1.5
  [/(\d)\s*x\s*(?=\d|$)/g, '$1x'], // 20 x 25 -> 20x25
  [/((?:^|[^\d/.])\d)[ -]+(?=\d\d?\/(?:2|4|8|16|32)(?!\d))/g, '$1+'], // 1-1/2 -> 1+1/2
];
const ALPHANUMERIC = 'a-z\\d\\u00df-\\u1fff';
const NON_ALPHANUMERIC = new RegExp(`[^${ALPHANUMERIC}]+`, 'g');
/** Words joined by dashes. A word keeps the punctuation of a decimal (1.5) or a fraction (3/4, 1+1/2). */
const COMPOUND = new RegExp(`(?:\\d[./+](?=\\d)|[${ALPHANUMERIC}]-?)+`, 'g');

/** Removes differences of case, accents and typography. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Keeps only the folded letters and digits: "6203-2RS" becomes "62032rs". */
export function normalizePartNumber(partNumber: string): string {
  return foldText(partNumber).replace(NON_ALPHANUMERIC, '');
}

/** Returns the words of `text`, grouped by compound: "V-belt 24 V" becomes [["v", "belt"], ["24v"]]. */
export function splitCompounds(text: string): string[][] {
  let normalizedText = foldText(text).replace(
    UNIT_AFTER_NUMBER,
    (_match, digit: string, spelling: string) => digit + UNITS_BY_SPELLING[spelling],
  );
  for (const [pattern, replacement] of NUMBER_REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return (normalizedText.match(COMPOUND) ?? []).map((compound) => compound.split('-').filter(Boolean));
}

/** Returns the words of `text` with their other spellings: v-belt as vbelt, 24vac as 24v and 24. */
export function extractTerms(text: string): string[] {
  const terms = splitCompounds(text).flatMap((words) => [
    ...words,
    words.join(''),
    ...(words.at(-1)?.match(NUMBER_WITH_UNIT) ?? []),
  ]);
  return [...new Set(terms)];
}
