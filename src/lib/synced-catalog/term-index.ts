import SearchableMap from 'minisearch/SearchableMap';

import { extractTerms } from './tokenizer';
import { listInflections, listTranspositions } from './word-forms';

/**
 * Maps the terms of one text field to the documents that contain them, in MiniSearch's radix tree. MiniSearch's
 * own search scores every match, which takes over a second for a short prefix in 10,000 parts without a JIT.
 */
export class TermIndex<Document> {
  private readonly documentsByTerm = new SearchableMap<Document[]>();

  constructor(private readonly getText: (document: Document) => string) {}

  addDocument(document: Document): void {
    for (const term of extractTerms(this.getText(document))) {
      this.documentsByTerm.fetch(term, () => []).push(document);
    }
  }

  /** `document` must have been added. */
  removeDocument(document: Document): void {
    for (const term of extractTerms(this.getText(document))) {
      const documents = this.findByTerm(term);
      documents.splice(documents.indexOf(document), 1);
      if (documents.length === 0) this.documentsByTerm.delete(term);
    }
  }

  /** Returns one list of documents for each singular or plural form of `word`. */
  findByWord(word: string): Document[][] {
    return [word, ...listInflections(word)].map((term) => this.findByTerm(term));
  }

  /** Returns one list of documents for each term that starts with `prefix`. */
  findByPrefix(prefix: string): Document[][] {
    return [...this.documentsByTerm.atPrefix(prefix).values()];
  }

  /** Returns the most frequent term that one insertion, deletion, substitution or transposition makes of `word`. */
  findSimilarTerm(word: string): string | undefined {
    const getFrequency = (term: string) => this.findByTerm(term).length;
    return [...this.documentsByTerm.fuzzyGet(word, 1).keys(), ...listTranspositions(word)]
      .filter((term) => getFrequency(term) > 0)
      .sort((first, second) => getFrequency(second) - getFrequency(first))[0];
  }

  private findByTerm(term: string): Document[] {
    return this.documentsByTerm.get(term) ?? [];
  }
}
