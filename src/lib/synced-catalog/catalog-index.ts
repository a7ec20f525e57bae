import type { CatalogPartition, SyncedItem } from '@/api/generated';

import { ITEM_FIELD } from './catalog';
import { TermIndex } from './term-index';
import { foldText, normalizePartNumber, splitCompounds } from './tokenizer';
import { hasOtherForms, listInflections } from './word-forms';

const MIN_PARTIAL_MATCH_LENGTH = 3;
const STOP_WORDS = new Set('and for of the with avec de du et pour del para'.split(' '));

interface IndexEntry {
  item: SyncedItem;
  /** The normalized part numbers, each between spaces. */
  partNumbers: string;
  sortKey: string;
}

type WordLookup = (word: string) => IndexEntry[][];

function listPartNumbers(item: SyncedItem): string[] {
  const { sku, manufacturerPartNo, supplierPartNo, barcode } = ITEM_FIELD;
  return [item[sku], item[manufacturerPartNo], item[supplierPartNo], item[barcode]].filter(
    (partNumber) => partNumber !== null,
  );
}

function createEntry(item: SyncedItem): IndexEntry {
  return {
    item,
    partNumbers: ` ${listPartNumbers(item).map(normalizePartNumber).join(' ')} `,
    sortKey: `${foldText(item[ITEM_FIELD.name])} ${item[ITEM_FIELD.id]}`,
  };
}

function findInsertionIndex(sortedEntries: IndexEntry[], { sortKey }: IndexEntry): number {
  let [lowIndex, highIndex] = [0, sortedEntries.length];
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((sortedEntries[middleIndex]?.sortKey ?? '') < sortKey) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function intersectSets(first: Set<IndexEntry>, second: Set<IndexEntry>): Set<IndexEntry> {
  return new Set([...first].filter((entry) => second.has(entry)));
}

/** Returns the entries that have every compound, as separate words or as one. */
function matchCompounds(compounds: string[][], lookUpWord: WordLookup): Set<IndexEntry> {
  const matchWord = (word: string) => new Set(lookUpWord(word).flat());
  return compounds
    .map((words) => {
      const matches = matchWord(words.join(''));
      return words.length === 1
        ? matches
        : new Set([...matches, ...words.map(matchWord).reduce(intersectSets)]);
    })
    .reduce(intersectSets);
}

/** An in-memory text index of the synced catalog, which matches and ranks as docs/search.md describes. */
export class CatalogIndex {
  private readonly sortedEntries: IndexEntry[] = [];
  private readonly indexedPartitions = new Map<CatalogPartition, IndexEntry[]>();
  private readonly names = new TermIndex<IndexEntry>(({ item }) => item[ITEM_FIELD.name]);
  private readonly manufacturers = new TermIndex<IndexEntry>(
    ({ item }) => item[ITEM_FIELD.manufacturer] ?? '',
  );
  private readonly otherFields = new TermIndex<IndexEntry>(({ item }) =>
    [item[ITEM_FIELD.category], item[ITEM_FIELD.itemType], ...listPartNumbers(item)].join('; '),
  );
  private readonly termIndexes = [this.names, this.manufacturers, this.otherFields];

  /** Indexes the partitions that are new and removes those that are gone. Each step handles one item. */
  *updatePartitions(partitions: CatalogPartition[]): Generator<void> {
    for (const [partition, entries] of this.indexedPartitions) {
      if (partitions.includes(partition)) continue;
      this.indexedPartitions.delete(partition);
      for (const entry of entries) yield this.removeEntry(entry);
    }
    for (const partition of partitions) {
      if (this.indexedPartitions.has(partition)) continue;
      const entries = partition.items.map(createEntry);
      this.indexedPartitions.set(partition, entries);
      for (const entry of entries) yield this.addEntry(entry);
    }
  }

  /** Yields the items that match `text`, by tier and then by name. A tier is searched only when it is reached. */
  *findItems(text: string): Generator<SyncedItem> {
    const yieldedEntries = new Set<IndexEntry>();
    for (const tier of text === '' ? [this.sortedEntries] : this.findTiers(text)) {
      for (const entry of tier) {
        if (!yieldedEntries.has(entry)) yield entry.item;
        yieldedEntries.add(entry);
      }
    }
  }

  /** Replaces each unknown word with a name word one edit away. Returns null if nothing changes. */
  correctSpelling(text: string): string | null {
    const foldedText = foldText(text);
    const correctedText = foldedText.replace(/[a-z\d]+/g, (word) => this.correctWord(word));
    return correctedText === foldedText ? null : correctedText;
  }

  private correctWord(word: string): string {
    const isKnown = STOP_WORDS.has(word) || this.lookUpAnyField(word).some((entries) => entries.length > 0);
    if (isKnown || !hasOtherForms(word)) return word;
    const singularForms = listInflections(word).filter((form) => form.length < word.length);
    return [word, ...singularForms].map((form) => this.names.findSimilarTerm(form)).find(Boolean) ?? word;
  }

  private *findTiers(text: string): Generator<IndexEntry[]> {
    const compounds = splitCompounds(text);
    if (compounds.length === 0) return;
    const keywords = compounds.filter((words) => !STOP_WORDS.has(words.join('')));
    const partNumber = normalizePartNumber(text);
    const exactPartNumber = ` ${partNumber} `;
    const substring = partNumber.length < MIN_PARTIAL_MATCH_LENGTH ? exactPartNumber : partNumber;
    const partNumberMatches = this.sortedEntries.filter(({ partNumbers }) => partNumbers.includes(substring));

    yield partNumberMatches.filter(({ partNumbers }) => partNumbers.includes(exactPartNumber));
    yield this.findEntries(compounds, (word) => this.names.findByWord(word));
    yield partNumberMatches;
    yield this.findEntries(compounds, (word) => [
      ...this.names.findByWord(word),
      ...this.names.findByPrefix(word),
    ]);
    yield this.findEntries(keywords.length > 0 ? keywords : compounds, (word) => this.lookUpAnyField(word));
  }

  private lookUpAnyField(word: string): IndexEntry[][] {
    return [
      ...this.termIndexes.flatMap((termIndex) => termIndex.findByWord(word)),
      ...this.names.findByPrefix(word),
      ...(word.length < MIN_PARTIAL_MATCH_LENGTH ? [] : this.manufacturers.findByPrefix(word)),
    ];
  }

  private findEntries(compounds: string[][], lookUpWord: WordLookup): IndexEntry[] {
    const matches = matchCompounds(compounds, lookUpWord);
    return matches.size === 0 ? [] : this.sortedEntries.filter((entry) => matches.has(entry));
  }

  private addEntry(entry: IndexEntry): void {
    this.sortedEntries.splice(findInsertionIndex(this.sortedEntries, entry), 0, entry);
    for (const termIndex of this.termIndexes) termIndex.addDocument(entry);
  }

  private removeEntry(entry: IndexEntry): void {
    this.sortedEntries.splice(this.sortedEntries.indexOf(entry), 1);
    for (const termIndex of this.termIndexes) termIndex.removeDocument(entry);
  }
}
