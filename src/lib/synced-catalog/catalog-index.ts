import MiniSearch, { type Query } from 'minisearch';

import type { CatalogPartition, SyncedItem } from '@/api/generated';

import { ITEM_FIELD } from './catalog';
import { extractTerms, foldText, normalizePartNumber, splitCompounds } from './tokenizer';
import { listEdits, listInflections } from './word-forms';

const MIN_PARTIAL_PART_NUMBER_LENGTH = 3;
const NAME_BOOST = 4;
const STOP_WORDS = new Set('and for of the with avec de du et pour del para'.split(' '));

interface SearchDocument {
  id: string;
  name: string;
  otherFields: string;
}

interface IndexEntry {
  item: SyncedItem;
  document: SearchDocument;
  /** The normalized part numbers, each between spaces. */
  partNumbers: string;
  sortKey: string;
}

function listPartNumbers(item: SyncedItem): string[] {
  const { sku, manufacturerPartNo, supplierPartNo, barcode } = ITEM_FIELD;
  return [item[sku], item[manufacturerPartNo], item[supplierPartNo], item[barcode]].filter(
    (partNumber) => partNumber !== null,
  );
}

function createDocument(item: SyncedItem): SearchDocument {
  const { id, name, manufacturer, category, itemType } = ITEM_FIELD;
  const otherFields = [item[manufacturer], item[category], item[itemType], ...listPartNumbers(item)];
  return { id: item[id], name: item[name], otherFields: otherFields.join('; ') };
}

function createWordQuery(word: string): Query {
  return { combineWith: 'OR', queries: [{ queries: [word], prefix: true }, ...listInflections(word)] };
}

/** A compound matches as separate words or as one. */
function createCompoundQuery(words: string[]): Query {
  const joinedQuery = createWordQuery(words.join(''));
  if (words.length === 1) return joinedQuery;
  return {
    combineWith: 'OR',
    queries: [{ combineWith: 'AND', queries: words.map(createWordQuery) }, joinedQuery],
  };
}

/** An in-memory text index of the synced catalog. */
export class CatalogIndex {
  private readonly entriesById = new Map<string, IndexEntry>();
  private sortedEntries: IndexEntry[] = [];
  private indexedPartitions = new Map<number, CatalogPartition>();
  private readonly termFrequencies = new Map<string, number>();
  private readonly miniSearch = new MiniSearch<SearchDocument>({
    fields: ['name', 'otherFields'],
    tokenize: extractTerms,
    processTerm: (term) => term,
    searchOptions: { tokenize: (word) => [word], boost: { name: NAME_BOOST } },
  });

  /** Brings the index up to date with `partitions`, in steps between which the caller can pause. */
  *update(partitions: CatalogPartition[]): Generator<void> {
    const currentPartitions = new Map(partitions.map((partition) => [partition.index, partition]));
    for (const index of new Set([...this.indexedPartitions.keys(), ...currentPartitions.keys()])) {
      const previousItems = this.indexedPartitions.get(index)?.items ?? [];
      const items = currentPartitions.get(index)?.items ?? [];
      if (items === previousItems) continue;
      for (const item of previousItems) yield this.removeItem(item);
      for (const item of items) yield this.addItem(item);
    }
    this.indexedPartitions = currentPartitions;
    this.sortedEntries = [...this.entriesById.values()].sort((first, second) =>
      first.sortKey < second.sortKey ? -1 : 1,
    );
  }

  /** Returns the items that match every word of `text`, best first, or all items by name without a word. */
  findItems(text: string): SyncedItem[] {
    const compounds = splitCompounds(text);
    if (compounds.length === 0) return text === '' ? this.sortedEntries.map(({ item }) => item) : [];

    const partNumber = normalizePartNumber(text);
    const partialMatches =
      partNumber.length < MIN_PARTIAL_PART_NUMBER_LENGTH
        ? []
        : this.sortedEntries.filter(({ partNumbers }) => partNumbers.includes(partNumber));
    const exactMatches = partialMatches.filter(({ partNumbers }) => partNumbers.includes(` ${partNumber} `));
    const keywords = compounds.filter((words) => !STOP_WORDS.has(words.join('')));
    const wordMatches = this.miniSearch
      .search({
        combineWith: 'AND',
        queries: (keywords.length > 0 ? keywords : compounds).map(createCompoundQuery),
      })
      .flatMap(({ id }) => this.entriesById.get(id) ?? []);

    return [...new Set([...exactMatches, ...wordMatches, ...partialMatches])].map(({ item }) => item);
  }

  /** Replaces each unknown word with the most frequent name word one edit away. Null if nothing changes. */
  correctSpelling(text: string): string | null {
    const getFrequency = (term: string) => this.termFrequencies.get(term) ?? 0;
    const foldedText = foldText(text);
    const correctedText = foldedText.replace(/[a-z\d]+/g, (word) => {
      const candidates = listEdits(word).filter(getFrequency);
      if (candidates.length === 0 || STOP_WORDS.has(word) || getFrequency(word) > 0) return word;
      if (this.miniSearch.search(createWordQuery(word)).length > 0) return word;
      return candidates.reduce((best, term) => (getFrequency(term) > getFrequency(best) ? term : best));
    });
    return correctedText === foldedText ? null : correctedText;
  }

  private addItem(item: SyncedItem): void {
    const document = createDocument(item);
    const partNumbers = ` ${listPartNumbers(item).map(normalizePartNumber).join(' ')} `;
    const sortKey = foldText(document.name);
    this.entriesById.set(document.id, { item, document, partNumbers, sortKey });
    this.miniSearch.add(document);
    this.countTerms(sortKey, 1);
  }

  private removeItem(item: SyncedItem): void {
    const entry = this.entriesById.get(item[ITEM_FIELD.id]);
    if (!entry) return;
    this.entriesById.delete(entry.document.id);
    this.miniSearch.remove(entry.document);
    this.countTerms(entry.sortKey, -1);
  }

  private countTerms(foldedName: string, increment: number): void {
    for (const term of foldedName.match(/[a-z]+/g) ?? []) {
      this.termFrequencies.set(term, (this.termFrequencies.get(term) ?? 0) + increment);
    }
  }
}
