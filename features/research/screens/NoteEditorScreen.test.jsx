import { fireEvent, screen } from '@testing-library/react-native';

import { buildNote } from '../../../test/builders/research';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';

async function openEditor(buttonName, researchNotes) {
  const app = await renderApp({ path: '/investments/research', records: { researchNotes } });
  await pressButton(buttonName);
  return { ...app, readNotes: async () => (await app.readStoredRecords()).researchNotes };
}

const openNewNote = () => openEditor('Add a note', []);
const openStoredNote = (overrides) => openEditor(/^Why switching/, [buildNote(overrides)]);

describe('saving', () => {
  test('saves after a pause of 500 ms, with no company chosen', async () => {
    const { readNotes } = await openNewNote();

    await fillField('Your note', 'First thought');
    await advanceTime(500);

    expect(await readNotes()).toMatchObject([{ body: 'First thought', symbol: null }]);
  });

  test('does not save while typing continues', async () => {
    const { readNotes } = await openNewNote();

    await fillField('Your note', 'First');
    await advanceTime(400);
    await fillField('Your note', 'First thought');
    await advanceTime(400);

    expect(await readNotes()).toEqual([]);
  });

  test.each([
    ['the input loses focus', () => fireEvent(screen.getByLabelText('Your note'), 'blur')],
    ['the app becomes inactive', () => setAppState('inactive')],
    ['the app goes to the background', () => setAppState('background')],
    ['the user goes back', () => pressButton('Back')],
    ['the user opens the company', () => pressButton('Open MSFT')],
  ])('saves at once when %s', async (_, interruptTyping) => {
    const { readNotes } = await openStoredNote();

    await fillField('Your note', 'Changed my mind');
    await interruptTyping();
    await advanceTime();

    expect(await readNotes()).toMatchObject([{ id: 'note', body: 'Changed my mind' }]);
  });

  test('leaves a note that was only read unchanged', async () => {
    const { readNotes } = await openStoredNote();

    await pressButton('Back');

    expect(await readNotes()).toEqual([buildNote()]);
  });

  test('stores nothing for an untouched new note', async () => {
    const { readNotes } = await openNewNote();

    await pressButton('Back');

    expect(await readNotes()).toEqual([]);
  });

  test('explains a body over the limit', async () => {
    await openNewNote();

    await fillField('Your note', 'a'.repeat(100_001));

    expect(screen.getByText('A note holds 100,000 characters')).toBeOnTheScreen();
  });

  test('stores every character of a body over the limit once', async () => {
    const { readNotes } = await openNewNote();
    await fillField('Your note', 'a'.repeat(100_001));
    await advanceTime(500);

    await fillField('Your note', 'a'.repeat(100_002));
    await pressButton('Back');

    expect((await readNotes()).map(({ body }) => body.length)).toEqual([100_000, 2]);
  });

  test('does not claim a save that failed', async () => {
    const { services } = await openNewNote();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await fillField('Your note', 'First thought');
    await advanceTime(500);

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });
});

describe('company and industry', () => {
  test.each([
    [
      'a bundled company',
      'coca',
      /Coca-Cola Company/,
      { symbol: 'KO', industry: 'Consumer Staples' },
    ],
    ['any other symbol', 'nesn.sw', /^NESN\.SW/, { symbol: 'NESN.SW', industry: 'Other' }],
  ])('files a note under %s', async (_, query, rowName, expected) => {
    const { readNotes } = await openStoredNote();

    await pressButton('Company, MSFT');
    await fillField('Name or symbol', query);
    await pressButton(rowName);
    await pressButton('Back');

    expect(await readNotes()).toMatchObject([expected]);
  });

  test('changes the industry', async () => {
    const { readNotes } = await openStoredNote();

    await pressButton('Industry, Technology');
    await pressRadio('Energy');
    await pressButton('Back');

    expect(await readNotes()).toMatchObject([{ industry: 'Energy' }]);
  });

  test('keeps an imported industry through an edit', async () => {
    const { readNotes } = await openStoredNote({ industry: 'Software' });

    await fillField('Title', 'New title');
    await pressButton('Back');

    expect(await readNotes()).toMatchObject([{ title: 'New title', industry: 'Software' }]);
  });
});

describe('deleting', () => {
  test('does not save a deleted note again', async () => {
    const { readNotes } = await openStoredNote();
    await fillField('Your note', 'Last words');

    await pressButton('Delete note');
    await advanceTime(1000);

    expect(await readNotes()).toEqual([]);
  });

  test('restores the latest text on Undo', async () => {
    const { readNotes } = await openStoredNote();
    await fillField('Your note', 'Last words');
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(await readNotes()).toMatchObject([{ id: 'note', body: 'Last words' }]);
  });
});
