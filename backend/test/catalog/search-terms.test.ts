import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createSearchVector,
  findBestMatches,
  matchesPattern,
} from '../../src/catalog/search-terms.ts';

function searchTitles(titles: string[], text: string) {
  return findBestMatches(text, async (pattern) =>
    titles.filter((title) => matchesPattern(createSearchVector(title, null), pattern)),
  );
}

it('finds a word despite any one added, missing, wrong or swapped letter', async () => {
  const property = fc.asyncProperty(
    fc.stringMatching(/^[a-z]{4,14}$/),
    fc.stringMatching(/^[a-z]$/),
    fc.nat(),
    async (word, letter, offset) => {
      const index = offset % (word.length - 1);
      const [head, tail] = [word.slice(0, index), word.slice(index)];
      const editedTails = [
        letter + tail,
        tail.slice(1),
        letter + tail.slice(1),
        tail[1] + tail[0] + tail.slice(2),
      ];
      for (const editedTail of editedTails) {
        expect(await searchTitles([word], head + editedTail)).toEqual([word]);
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

it('omits similar words when the text matches as typed', async () => {
  expect(await searchTitles(['Beef', 'Beer'], 'beer')).toEqual(['Beer']);
});
