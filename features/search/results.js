import { listArticles } from '../../content/learn';
import { createSearch, parseSearchTerms } from '../../utils/search';
import { findCompany, listCompanies, searchCompanies } from '../research/companies';
import { searchNotes } from '../research/notes';

const createFieldSearch = (field) => createSearch((record) => ({ names: [record[field]] }));

const searchByName = createFieldSearch('name');
const searchByTitle = createFieldSearch('title');
const searchByText = createFieldSearch('text');
const searchHoldings = createSearch(({ symbol }) => ({
  names: [symbol, findCompany(symbol)?.name],
}));
const searchArticles = createSearch(({ title, author, body }) => ({
  names: [title, author],
  details: [body],
}));

function listSearchableCompanies({ watchItems }) {
  return [...watchItems.filter(({ symbol }) => !findCompany(symbol)), ...listCompanies()];
}

function searchEachKind(records, query) {
  return {
    bills: searchByName(records.bills, query),
    assets: searchByName(records.assets, query),
    goals: searchByName(records.goals, query),
    holdings: searchHoldings(records.holdings, query),
    notes: searchNotes(records.researchNotes, query),
    tasks: searchByText(records.tasks, query),
    habits: searchByName(records.habits, query),
    reminders: searchByTitle(records.reminders, query),
    birthdays: searchByName(records.birthdays, query),
    timetableBlocks: searchByTitle(records.timetableBlocks, query),
    companies: searchCompanies(listSearchableCompanies(records), query),
    articles: searchArticles(listArticles(), query),
  };
}

/** Normalises every record, which takes several times as long as a search. */
export function indexEverything(records) {
  searchEachKind(records, '');
}

/** Returns `[{ kind, items }]` in display order, without the kinds that have no match. */
export function searchEverything(records, query) {
  if (parseSearchTerms(query).length === 0) return [];
  return Object.entries(searchEachKind(records, query))
    .filter(([, items]) => items.length > 0)
    .map(([kind, items]) => ({ kind, items }));
}
