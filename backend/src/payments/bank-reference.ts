import { randomInt } from 'node:crypto';

const PREFIX = 'WT';
const RANDOM_CHARACTER_COUNT = 7;
/** No 0, O, 1, I or L. With a prime length, the check detects any one substitution or swap. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CANDIDATE_PATTERN = new RegExp(
  `(?=${PREFIX}([${ALPHABET}]{${RANDOM_CHARACTER_COUNT}}))`,
  'g',
);

function buildReference(characters: string[]): string {
  const checksum = characters.reduce(
    (sum, character, index) => sum + ALPHABET.indexOf(character) * (index + 1),
    0,
  );
  return `${PREFIX}${characters.join('')}${ALPHABET.charAt(checksum % ALPHABET.length)}`;
}

export function generateBankReference(): string {
  return buildReference(
    Array.from({ length: RANDOM_CHARACTER_COUNT }, () =>
      ALPHABET.charAt(randomInt(ALPHABET.length)),
    ),
  );
}

/** Finds references in a statement line, regardless of case, separators and surrounding text. */
export function extractBankReferences(statementText: string): string[] {
  const text = statementText
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  return Array.from(text.matchAll(CANDIDATE_PATTERN), ([, characters = '']) =>
    buildReference(characters.split('')),
  ).filter((reference) => text.includes(reference));
}
