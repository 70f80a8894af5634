import { calculateProgress, calculateReadingMinutes, splitOpening } from './chapters';

describe('calculateProgress', () => {
  const chapters = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

  test('offers a skipped chapter before a later one', () => {
    expect(calculateProgress(chapters, ['first', 'third']).nextChapter).toEqual({ id: 'second' });
  });

  test('ignores IDs of other chapters', () => {
    expect(calculateProgress(chapters, ['first', 'unknown']).readCount).toBe(1);
  });

  test('offers no chapter when all are read', () => {
    expect(calculateProgress(chapters, ['first', 'second', 'third']).nextChapter).toBeUndefined();
  });
});

test.each([
  [600, 3],
  [601, 4],
])('%i words take %i minutes to read', (wordCount, expectedMinutes) => {
  expect(calculateReadingMinutes(Array(wordCount).fill('word').join(' '))).toBe(expectedMinutes);
});

test('splitOpening splits before the second heading', () => {
  expect(splitOpening('Intro\n\n## One\n\nA\n\n## Two\n\nB\n\n## Three')).toEqual({
    opening: 'Intro\n\n## One\n\nA\n\n',
    remainder: '## Two\n\nB\n\n## Three',
  });
});
