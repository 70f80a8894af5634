import { LONG_TEXT } from './longText';
import { listSp500 } from '../../content/markets';
import { suggestIndustry } from '../../features/research/industries';
import { createRange } from '../../utils/collections';
import { addDays, convertDayToDate } from '../../utils/days';

const LARGE_NOTE_COUNT = 1000;
const LARGE_NOTE_LENGTH = 1000;
const LARGE_WATCH_ITEM_COUNT = 100;
const NO_RESEARCH = { watchItems: [], researchNotes: [] };

const SAMPLE_WATCHED_SYMBOLS = [
  'ADBE',
  'NVDA',
  'ORCL',
  'AXP',
  'MCO',
  'MA',
  'COST',
  'PG',
  'JNJ',
  'CVX',
];

// Symbol, days since the last edit, title and body.
const SAMPLE_NOTES = [
  [
    'MSFT',
    1,
    'Why switching costs hold',
    'Nobody retrains a whole company to save on licences. Email, files, sign-in and security all hang together, so leaving one means leaving all of them.\n\nWhat would change my mind:\n– new firms starting somewhere else\n– regulators forcing the bundle apart\n\nNext: read the cloud section of the annual report.',
  ],
  [
    'MSFT',
    24,
    'Questions on data centre spending',
    'How much of it is upkeep, and how much is growth? Compare it with depreciation.',
  ],
  [
    'V',
    3,
    'A toll on spending',
    'Takes no credit risk and grows with prices. The threat is bank-to-bank payments.',
  ],
  [
    'KO',
    6,
    'The bottlers carry the capital',
    'Sells the concentrate and owns the brand. Even the café at the station stocks nothing else.',
  ],
  [
    'AAPL',
    12,
    'Services, or just the phone?',
    'Services only grow while people keep the phone. Watch how long they wait to upgrade.',
  ],
  [
    'ADBE',
    33,
    'Is the moat shrinking?',
    'Professionals stay for the file formats. Beginners may never start.',
  ],
  [
    'COST',
    47,
    'Membership is the product',
    'Low prices bring the renewals, and renewals pay for low prices. Waiting for a better price.',
  ],
  [
    'BRK.B',
    80,
    'Notes from the annual letter',
    'Look at operating earnings, and ignore the swings in the share portfolio.',
  ],
  [
    'LLY',
    130,
    'Outside my circle, for now',
    'I cannot judge a drug pipeline. Revisit after the accounting chapters.',
  ],
];

const WORDS =
  'margin moat pricing customers cash debt growth management risk brand scale return capital dividend buyback valuation café résumé the and of is with but more than every year'.split(
    ' ',
  );

const getInstant = (today, dayCount) =>
  convertDayToDate(addDays(today, -dayCount), '00:00').toISOString();

function createNote(today, [symbol, dayCount, title, body], index) {
  const industry = suggestIndustry(NO_RESEARCH, symbol);
  return {
    id: `n${index + 1}`,
    symbol,
    industry,
    title,
    body,
    updatedAt: getInstant(today, dayCount),
  };
}

function createWatchItem(today, symbol, index) {
  const industry = suggestIndustry(NO_RESEARCH, symbol);
  return { symbol, industry, addedAt: getInstant(today, index * 9) };
}

function createSentence(random, wordCount) {
  return createRange(wordCount)
    .map(() => random.pickItem(WORDS))
    .join(' ');
}

function createSample({ today }) {
  return {
    researchNotes: SAMPLE_NOTES.map((fields, index) => createNote(today, fields, index)),
    watchItems: SAMPLE_WATCHED_SYMBOLS.map((symbol, index) =>
      createWatchItem(today, symbol, index),
    ),
  };
}

function createLarge({ today, random, scale }) {
  const symbols = listSp500().map(({ symbol }) => symbol);
  const createNoteFields = () => [
    random.pickItem(symbols),
    random.getInteger(0, 5 * 365),
    `On ${createSentence(random, 3)}`,
    createSentence(random, LARGE_NOTE_LENGTH / 4).slice(0, LARGE_NOTE_LENGTH),
  ];
  return {
    researchNotes: createRange(LARGE_NOTE_COUNT * scale).map((index) =>
      createNote(today, createNoteFields(), index),
    ),
    watchItems: symbols
      .slice(-LARGE_WATCH_ITEM_COUNT * scale)
      .map((symbol, index) => createWatchItem(today, symbol, index)),
  };
}

function createLongText({ today }) {
  const longSymbol = 'WWWWWWWWWWWWWWWWWWWW';
  const notes = [
    ['MSFT', 0, LONG_TEXT, `${LONG_TEXT}\n\n${LONG_TEXT}`],
    [longSymbol, 400, '', LONG_TEXT.slice(56)],
    [null, 2, 'No company yet', ''],
  ].map((fields, index) => createNote(today, fields, index));
  const watchItems = [longSymbol, 'FIS', 'GOOGL'].map((symbol, index) =>
    createWatchItem(today, symbol, index),
  );
  return {
    researchNotes: [{ ...notes[0], industry: LONG_TEXT }, ...notes.slice(1)],
    watchItems,
  };
}

export const researchScenarios = {
  sample: createSample,
  large: createLarge,
  'long-text': createLongText,
};
