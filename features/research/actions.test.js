import { saveNoteDraft, saveWatchItem } from './actions';
import { researchNoteSchema } from './schema';
import { buildNote, buildWatchItem } from '../../test/builders/research';
import { applyAction, buildRecords } from '../../test/records';

const NOW = '2027-01-11T09:41:00.000Z';

function saveDraft(records, overrides) {
  const draft = { ...buildNote(overrides), continuationId: 'more' };
  return applyAction(records, saveNoteDraft, draft, NOW);
}

describe('saveNoteDraft', () => {
  test('replaces the stored note and sets its edit time', () => {
    const records = buildRecords({ researchNotes: [buildNote()] });

    const { researchNotes } = saveDraft(records, { body: 'New text' });

    expect(researchNotes).toEqual([buildNote({ body: 'New text', updatedAt: NOW })]);
  });

  test('stores no note for a draft without text', () => {
    expect(saveDraft(buildRecords(), { title: ' ', body: '\n' }).researchNotes).toEqual([]);
  });

  test('keeps a body of exactly 100,000 characters in one note', () => {
    expect(saveDraft(buildRecords(), { body: 'a'.repeat(100_000) }).researchNotes).toHaveLength(1);
  });

  test('continues a longer body in a second note', () => {
    const { researchNotes } = saveDraft(buildRecords(), { body: `${'a'.repeat(100_000)}end` });

    expect(researchNotes[1]).toEqual(buildNote({ id: 'more-1', body: 'end', updatedAt: NOW }));
  });

  test('removes the second note once the body fits again', () => {
    const records = saveDraft(buildRecords(), { body: 'a'.repeat(100_001) });

    expect(saveDraft(records, { body: 'a' }).researchNotes.map(({ id }) => id)).toEqual(['note']);
  });

  test('moves the excess of a title to the start of the body', () => {
    const title = `${'a'.repeat(500)}excess`;

    const [note] = saveDraft(buildRecords(), { title, body: 'Body' }).researchNotes;

    expect(note).toMatchObject({ title: 'a'.repeat(500), body: 'excess\nBody' });
  });

  test.each([
    ['no symbol', { symbol: null }],
    ['no title', { title: '' }],
    ['no body', { body: '' }],
    ['text over both limits', { title: 'a'.repeat(501), body: 'b'.repeat(200_000) }],
    ['an industry outside the list', { industry: 'Semiconductors' }],
  ])('stores valid records for a draft with %s', (_, overrides) => {
    const { researchNotes } = saveDraft(buildRecords(), overrides);

    const results = researchNotes.map((note) =>
      researchNoteSchema.isValidSync(note, { strict: true }),
    );
    expect(new Set(results)).toEqual(new Set([true]));
  });
});

test('saveWatchItem keeps one item for a symbol', () => {
  const records = buildRecords({ watchItems: [buildWatchItem()] });

  const { watchItems } = saveWatchItem(records, buildWatchItem({ industry: 'Other' }));

  expect(watchItems).toEqual([buildWatchItem({ industry: 'Other' })]);
});
