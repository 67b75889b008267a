import { normalizeSearchText } from '@wantaem/domain';

const MAX_QUERY_WORD_COUNT = 8;
const MAX_DESCRIPTION_WORD_COUNT = 40;
const MAX_WORD_LENGTH = 24;
const MIN_TYPO_WORD_LENGTH = 4;
/** A shorter misspelt word is the beginning of too many others. */
const MIN_TYPO_PREFIX_LENGTH = 6;
const MIN_STEM_LENGTH = 5;
const MAX_SUFFIX_LENGTH = 3;

/** Matches a document that has, for each entry, a term beginning with one of its prefixes. */
export type SearchPattern = string[][];

/** Chinese has no spaces, so each of its characters counts as a word. */
function splitWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/\p{sc=Han}|[^ \p{sc=Han}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')))];
}

/** Words that differ by one added, missing, wrong or swapped letter have a variant in common. */
function listDeletionVariants(word: string): string[] {
  const characters = [...word];
  if (characters.length < MIN_TYPO_WORD_LENGTH) return [word];
  return [word, ...characters.map((_, index) => characters.toSpliced(index, 1).join(''))];
}

/** Drops the ending in any language, so that "plumber" finds "Plumbing" and "dresses" "Dress". */
function getStem(word: string): string {
  const characters = [...word];
  return characters
    .slice(0, Math.max(MIN_STEM_LENGTH, characters.length - MAX_SUFFIX_LENGTH))
    .join('');
}

// `normalizeSearchText` leaves no quote or backslash, so the quoted terms need no escaping.

/** A `tsvector` of title words (t), description words (d) and the title words' variants (v). */
export function createSearchVector(title: string, description: string | null): string {
  const titleWords = splitWords(title);
  const descriptionWords = splitWords(description ?? '').slice(0, MAX_DESCRIPTION_WORD_COUNT);
  return [
    ...titleWords.map((word) => `'t:${word}'`),
    ...descriptionWords.map((word) => `'d:${word}'`),
    ...titleWords.flatMap(listDeletionVariants).map((variant) => `'v:${variant}$'`),
  ].join(' ');
}

function createSearchPatterns(text: string): SearchPattern[] {
  const words = splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return [];
  const listTypoPrefixes = (word: string): string[] =>
    listDeletionVariants(word).map(
      (variant) => `v:${variant}${word.length < MIN_TYPO_PREFIX_LENGTH ? '$' : ''}`,
    );
  return [
    words.map((word) => [`t:${word}`]),
    words.map((word) => [`t:${word}`, `d:${word}`]),
    words.map((word) => [`t:${getStem(word)}`, `d:${word}`, ...listTypoPrefixes(word)]),
  ];
}

/** Tries titles, then descriptions too, then a typo or another ending, until one matches. */
export async function findBestMatches<Match>(
  text: string,
  findMatches: (pattern: SearchPattern) => Promise<Match[]>,
): Promise<Match[]> {
  for (const pattern of createSearchPatterns(text)) {
    const matches = await findMatches(pattern);
    if (matches.length > 0) return matches;
  }
  return [];
}

export function matchesPattern(searchVector: string, pattern: SearchPattern): boolean {
  // A prefix begins with a tag, and a colon occurs nowhere else.
  return pattern.every((prefixes) => prefixes.some((prefix) => searchVector.includes(prefix)));
}

export function formatTsQuery(pattern: SearchPattern): string {
  return pattern
    .map((prefixes) => `(${prefixes.map((prefix) => `'${prefix}':*`).join('|')})`)
    .join('&');
}
