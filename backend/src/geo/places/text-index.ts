import { normalizeSearchText } from '@wantaem/domain';
import SearchableMap from 'minisearch/SearchableMap';

interface Posting<Document> {
  document: Document;
  fieldIndex: number;
}

interface SearchOptions {
  /** Later fields are not searched. */
  lastFieldIndex: number;
  getMaxEditDistance: (term: string) => number;
}

export function splitTerms(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** An inverted index without relevance scores, whose calculation would dominate a search. */
export class TextIndex<Document> {
  private readonly postingsByTerm = new SearchableMap<Posting<Document>[]>();

  addDocument(document: Document, fields: readonly string[]): void {
    fields.forEach((text, fieldIndex) => {
      for (const term of splitTerms(text)) {
        this.postingsByTerm.fetch(term, () => []).push({ document, fieldIndex });
      }
    });
  }

  /** The documents that match every term, each with the index of its first matching field. */
  findDocuments(
    terms: readonly string[],
    { lastFieldIndex, getMaxEditDistance }: SearchOptions,
  ): Map<Document, number> {
    let matches = new Map<Document, number>();
    terms.forEach((term, termIndex) => {
      const candidates = matches;
      matches = new Map();
      for (const postings of this.findPostings(term, getMaxEditDistance(term))) {
        for (const { document, fieldIndex } of postings) {
          const previousIndex = termIndex === 0 ? lastFieldIndex : candidates.get(document);
          if (previousIndex === undefined || fieldIndex > lastFieldIndex) continue;
          matches.set(document, Math.min(fieldIndex, matches.get(document) ?? previousIndex));
        }
      }
    });
    return matches;
  }

  /** Those of the words that begin with `term`, or are within `maxEditDistance` of it. */
  private findPostings(term: string, maxEditDistance: number): Posting<Document>[][] {
    const similarWords =
      maxEditDistance > 0 ? this.postingsByTerm.fuzzyGet(term, maxEditDistance).values() : [];
    return [
      ...this.postingsByTerm.atPrefix(term).values(),
      ...Array.from(similarWords, ([postings]) => postings),
    ];
  }
}
