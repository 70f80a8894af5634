import { readFileSync } from 'node:fs';

import { parseImport } from './parseImport';
import { createScenarioRecords } from '../../../dev/scenarios';
import { buildExportText } from '../../../test/builders/backup';
import { buildBill } from '../../../test/builders/bills';
import { buildRecords } from '../../../test/records';
import { serializeExport } from '../exportFormat';

const FIXTURE_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const NOW = new Date('2027-01-11T09:41:00Z');

const importText = async (text) => (await parseImport(text)).collections;
const importData = (data) => importText(buildExportText(data));

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('the version 1 fixture', () => {
  test('keeps every value', async () => {
    expect(await importText(FIXTURE_TEXT)).toMatchObject(FIXTURE.data);
  });

  test('gives its export date', async () => {
    const { exportedAt } = await parseImport(FIXTURE_TEXT);

    expect(exportedAt).toEqual(new Date('2026-12-30T12:00:00Z'));
  });

  test.each([
    ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
    ['reversed key order', JSON.stringify(FIXTURE, reverseKeys)],
    ['escaped characters', FIXTURE_TEXT.replace('🎌', '\\ud83c\\udf8c').replace('é', '\\u00e9')],
    ['an unknown key', FIXTURE_TEXT.replace('"id": "rent"', '"note": "x", "id": "rent"')],
    ['a constructor key', FIXTURE_TEXT.replace('"id": "rent"', '"constructor": 1, "id": "rent"')],
    [
      'a __proto__ key',
      FIXTURE_TEXT.replace('"id": "rent"', '"__proto__": { "isPolluted": true }, "id": "rent"'),
    ],
    [
      'very deep nesting under an unknown key',
      FIXTURE_TEXT.replace('"app"', `"extra": ${'['.repeat(1e5)}${']'.repeat(1e5)}, "app"`),
    ],
  ])('imports the same with %s', async (_description, text) => {
    expect(await importText(text)).toStrictEqual(await importText(FIXTURE_TEXT));
  });
});

test.each(['sample', 'large', 'long-text'])('the %s scenario imports unchanged', async (name) => {
  const records = createScenarioRecords(name, { today: '2027-01-11' });
  const { priceCache, exportStatus, ...expected } = records;

  expect(await importText(serializeExport(records, NOW))).toStrictEqual(expected);
});

describe('defaults', () => {
  test('an export without collections gives a first launch', async () => {
    const { priceCache, exportStatus, ...expected } = buildRecords({
      settings: { onboardingDone: false },
    });

    expect(await importData({})).toStrictEqual(expected);
  });

  test('an omitted setting takes its default', async () => {
    const { settings } = await importData({ settings: { monthlyIncome: 3000 } });

    expect(settings).toStrictEqual(buildRecords({ settings: { monthlyIncome: 3000 } }).settings);
  });

  test("a bill takes the file's base currency, and its due date as anchor and start", async () => {
    const { id, sectionId, name, amount, frequency, nextDue, active } = buildBill();
    const bill = { id, sectionId, name, amount, frequency, nextDue, active };

    const { bills } = await importData({ settings: { baseCurrency: 'EUR' }, bills: [bill] });

    expect(bills).toStrictEqual([buildBill({ currency: 'EUR' })]);
  });

  test('a built-in task list is recognised by its kind, not its ID', async () => {
    const taskLists = [
      { id: 'a', name: 'Every day', kind: 'daily', order: 0 },
      { id: 'weekly', name: 'Shopping', kind: 'custom', order: 1 },
    ];

    expect((await importData({ taskLists })).taskLists).toEqual([
      ...taskLists,
      { id: 'weekly-list', name: 'Weekly', kind: 'weekly', order: 2 },
      { id: 'general', name: 'General', kind: 'general', order: 3 },
    ]);
  });

  test.each([
    ['netWorthSnapshots', { value: 1 }],
    ['portfolioSnapshots', { value: 1 }],
    ['stepDays', { steps: 1 }],
  ])('%s end up in date order', async (name, fields) => {
    const records = ['2027-01-02', '2027-01-01'].map((date) => ({ date, ...fields }));

    const collections = await importData({ [name]: records });

    expect(collections[name].map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-02']);
  });

  test("a habit's repeated day counts once", async () => {
    const habit = { ...FIXTURE.data.habits[0], doneDates: ['2027-01-01', '2027-01-01'] };

    expect((await importData({ habits: [habit] })).habits[0].doneDates).toEqual(['2027-01-01']);
  });

  test("another phone's notification ID is dropped", async () => {
    const reminders = [{ ...FIXTURE.data.reminders[0], notificationId: 'other-phone' }];

    expect((await importData({ reminders })).reminders[0].notificationId).toBeNull();
  });

  test('an invalid export date is ignored', async () => {
    const { exportedAt } = await parseImport(buildExportText({}, { exportedAt: 'yesterday' }));

    expect(exportedAt).toBeNull();
  });
});

test('reports progress every 1,000 records', async () => {
  const bills = Array.from({ length: 2500 }, (_, index) => buildBill({ id: `bill-${index}` }));
  const onProgress = jest.fn();

  await parseImport(buildExportText({ bills }), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test('an export leaves out the values that belong to the device', () => {
  const records = buildRecords({
    priceCache: { AAPL: { price: 1 } },
    reminders: [{ ...FIXTURE.data.reminders[0], notificationId: 'pending' }],
  });

  expect(serializeExport(records, NOW)).not.toMatch(/priceCache|exportStatus|notificationId/);
});
