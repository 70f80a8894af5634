import { array, number, object, string } from 'yup';

import { findCoverage, listCoverage } from './coverage';
import { listDataCredits } from './credits';
import marketData from './data/markets.json';
import { findArticle, listArticles } from './learn';
import {
  findSp500Company,
  getMarketSource,
  hasTicker,
  listInvestorsHolding,
  listSp500,
  listSuperinvestors,
  listTopAssets,
} from './markets';
import { INDUSTRIES } from '../constants/industries';
import { createRange } from '../utils/collections';

const text = string().required();
const day = text.matches(/^\d{4}-\d{2}-\d{2}$/);
const symbol = text.matches(/^[A-Z0-9.]+$/);
const sector = text.oneOf(INDUSTRIES.filter((industry) => industry !== 'Other'));
const integer = number().integer().required();
const exactObject = (shape) => object(shape).noUnknown().required();
const listOf = (shape) => array(exactObject(shape)).required();
const source = exactObject({ asOf: day, name: text });

const marketDataSchema = exactObject({
  asOf: day,
  sources: exactObject({ top30: source, sp500: source, superinvestors: source }),
  attribution: text,
  top30: listOf({
    rank: integer,
    name: text,
    symbol,
    kind: text.oneOf(['company', 'fund', 'metal', 'crypto']),
    country: string().nullable().defined(),
    marketCap: integer.positive(),
  }),
  sp500: listOf({ symbol, name: text, sector }),
  superinvestors: listOf({
    name: text,
    firm: text,
    positionCount: integer.positive(),
    holdings: listOf({ symbol, company: text, weightPct: number().positive().required() })
      .min(1)
      .max(10),
  }),
});

const coverageEntrySchema = exactObject({
  symbol,
  name: text,
  industry: sector,
  summary: text,
  fiscalYearEnd: day,
  filedOn: day,
  business: text,
  moat: text,
  moatThreats: text,
  financials: listOf({
    year: integer,
    revenue: integer.positive(),
    netIncome: integer,
    fcf: integer,
  }),
  financialsCommentary: text,
  financialsNotes: array(text).required(),
  risks: array(text.matches(/^.+\n.+$/))
    .required()
    .min(4)
    .max(6),
});

const articleFields = { id: text.matches(/^[a-z-]+$/), title: text, body: text };
const chapterSchema = exactObject({
  ...articleFields,
  section: text.oneOf(['guide', 'accounting']),
});
const bookSchema = exactObject({
  ...articleFields,
  section: text,
  author: text,
  topic: text.oneOf(['start', 'value', 'business', 'accounts', 'judgement']),
  body: text.matches(/^.+$/),
});

const validateStrictly = (schema, value) => () => schema.validateSync(value, { strict: true });
const countDistinct = (items, field) => new Set(items.map((item) => item[field])).size;
const countWords = (prose) => prose.split(/\s+/).filter((word) => /\w/.test(word)).length;
const sortDescending = (values) => [...values].sort((left, right) => right - left);

const joinProse = ({ business, moat, moatThreats, financialsCommentary, risks }) =>
  [business, moat, moatThreats, financialsCommentary, ...risks].join('\n');

describe('markets', () => {
  test('matches its schema', () => {
    expect(validateStrictly(marketDataSchema, marketData)).not.toThrow();
  });

  test.each([
    ['top assets', listTopAssets(), 'symbol', 30],
    ['S&P 500 members', listSp500(), 'symbol', 503],
    ['superinvestors', listSuperinvestors(), 'name', 12],
  ])('lists each of the %s once', (_, items, field, expectedCount) => {
    expect([items.length, countDistinct(items, field)]).toEqual([expectedCount, expectedCount]);
  });

  test('ranks the top assets from 1 to 30', () => {
    const ranks = listTopAssets().map((asset) => asset.rank);

    expect(ranks).toEqual(createRange(30).map((index) => index + 1));
  });

  test('orders the top assets by descending market cap', () => {
    const marketCaps = listTopAssets().map((asset) => asset.marketCap);

    expect(marketCaps).toEqual(sortDescending(marketCaps));
  });

  test('treats only the metals and Bitcoin as labels', () => {
    const labelledAssets = listTopAssets().filter((asset) => !hasTicker(asset));

    expect(labelledAssets.map((asset) => asset.symbol)).toEqual(['GOLD', 'SILVER', 'BTC']);
  });

  test.each([
    ['top30', '2027-01-02'],
    ['sp500', '2026-12-23'],
    ['superinvestors', '2026-09-30'],
  ])('dates %s %s', (tableName, expectedDay) => {
    expect(getMarketSource(tableName).asOf).toBe(expectedDay);
  });

  test('lists the investors that hold a symbol by descending weight', () => {
    expect(listInvestorsHolding('AAPL')).toEqual([
      { name: 'Warren Buffett', firm: 'Berkshire Hathaway', weightPct: 24.95 },
      { name: 'Tom Gayner', firm: 'Markel Group', weightPct: 3.18 },
      { name: 'Li Lu', firm: 'Himalaya Capital Management', weightPct: 0.97 },
    ]);
  });

  test('credits Wikipedia under its licence', () => {
    expect(listDataCredits()[0].text).toMatch(/Wikipedia.*CC BY-SA 4\.0, adapted/);
  });

  describe.each(listSuperinvestors())('$name', ({ holdings }) => {
    const weights = holdings.map((holding) => holding.weightPct);

    test('has weights that total at most 100', () => {
      const totalBasisPoints = weights.reduce((sum, weight) => sum + Math.round(weight * 100), 0);

      expect(totalBasisPoints).toBeLessThanOrEqual(10_000);
    });

    test('has holdings in descending weight', () => {
      expect(weights).toEqual(sortDescending(weights));
    });

    test('holds each symbol once', () => {
      expect(countDistinct(holdings, 'symbol')).toBe(holdings.length);
    });
  });
});

describe('coverage', () => {
  test('lists 16 companies once each', () => {
    expect([listCoverage().length, countDistinct(listCoverage(), 'symbol')]).toEqual([16, 16]);
  });

  test('finds no write-up for an uncovered symbol', () => {
    expect(findCoverage('TSLA')).toBeUndefined();
  });

  describe.each(listCoverage())('$symbol', (entry) => {
    test('matches its schema', () => {
      expect(validateStrictly(coverageEntrySchema, entry)).not.toThrow();
    });

    test('has its S&P 500 sector as its industry', () => {
      expect(entry.industry).toBe(findSp500Company(entry.symbol).sector);
    });

    test('has five consecutive years', () => {
      const yearOffsets = entry.financials.map(({ year }) => year - entry.financials[0].year);

      expect(yearOffsets).toEqual([0, 1, 2, 3, 4]);
    });

    test('has 600 to 900 words', () => {
      const wordCount = countWords(joinProse(entry));

      expect(wordCount).toBeGreaterThanOrEqual(600);
      expect(wordCount).toBeLessThanOrEqual(900);
    });
  });
});

describe('learn', () => {
  const books = listArticles().filter((article) => article.section === 'books');
  const chapters = listArticles().filter((article) => article.section !== 'books');

  test.each([
    ['guide', 10],
    ['accounting', 8],
    ['books', 16],
  ])('has the section %s with %i articles', (section, expectedCount) => {
    const articles = listArticles().filter((article) => article.section === section);

    expect(articles).toHaveLength(expectedCount);
  });

  test('has unique IDs', () => {
    expect(countDistinct(listArticles(), 'id')).toBe(listArticles().length);
  });

  test('finds an article by its ID', () => {
    expect(findArticle('cash-flow').title).toBe('Following the cash');
  });

  test.each(books)('$id matches the book schema', (book) => {
    expect(validateStrictly(bookSchema, book)).not.toThrow();
  });

  describe.each(chapters)('$id', (chapter) => {
    test('matches the chapter schema', () => {
      expect(validateStrictly(chapterSchema, chapter)).not.toThrow();
    });

    test('has 500 to 900 words', () => {
      const wordCount = countWords(chapter.body);

      expect(wordCount).toBeGreaterThanOrEqual(500);
      expect(wordCount).toBeLessThanOrEqual(900);
    });

    test('has a worked example', () => {
      expect(chapter.body).toContain('\n## Worked example\n');
    });

    test('contains no quotation', () => {
      expect(chapter.body).not.toMatch(/"|\s'/);
    });

    test.each([
      ['code, links, images, HTML or block quotes', /[`[<>~]/],
      ['italics', /_|(?<!\*)\*(?!\*)/],
      ['headings other than level 2', /^(# |###)/m],
      ['numbered lists', /^\d+\. /m],
      ['line breaks within a paragraph', /^[^|\-\n].*\n./m],
      ['tables of more than four columns', /^(\|[^|\n]+){5}/m],
    ])('uses no %s, which the renderer does not style', (_, pattern) => {
      expect(chapter.body).not.toMatch(pattern);
    });
  });
});

// Hermes stores a string with any other character at two bytes a character.
test('the write-ups and articles are ASCII', () => {
  expect(JSON.stringify([listCoverage(), listArticles()])).not.toMatch(/[^ -~]/);
});
