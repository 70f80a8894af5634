import { createExcerpt, searchNotes, sortNotes } from './notes';
import { buildNote } from '../../test/builders/research';

test('sortNotes compares instants across offsets', () => {
  const earlier = buildNote({ id: 'earlier', updatedAt: '2027-01-10T13:00:00+02:00' });
  const later = buildNote({ id: 'later', updatedAt: '2027-01-10T12:00:00Z' });

  expect(sortNotes([earlier, later]).map(({ id }) => id)).toEqual(['later', 'earlier']);
});

test.each(['switching', 'msft', 'microsoft', 'licences'])('searchNotes finds "%s"', (query) => {
  const otherNote = buildNote({ id: 'other', symbol: null, title: 'Ideas', body: '' });

  expect(searchNotes([otherNote, buildNote()], query).map(({ id }) => id)).toEqual(['note']);
});

test.each([
  ['joins lines', 'One\n\nTwo ', '', 'One Two'],
  ['is empty for an empty body', '', '', ''],
  ['truncates one long word', 'a'.repeat(59), '', `${'a'.repeat(58)}…`],
  ['truncates between words', `One, ${'a'.repeat(58)}`, '', 'One…'],
  ['starts just before a match', 'We met at the old Café today', 'cafe', '…the old Café today'],
  ['starts at the top without a match', 'We met at the old café', 'rent', 'We met at the old café'],
])('createExcerpt %s', (_, body, query, expected) => {
  expect(createExcerpt(body, query)).toBe(expected);
});
