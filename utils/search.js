import { sortBy } from './collections';
import { normalizeForSearch } from './text';

const RANKS = { exactName: 0, namePrefix: 1, inNames: 2, inDetails: 3 };

/** Returns the normalised words of `query`. */
export function parseSearchTerms(query) {
  return normalizeForSearch(query).split(/\s+/).filter(Boolean);
}

function createEntry({ names, details = [] }) {
  const normalizedNames = names.filter(Boolean).map(normalizeForSearch);
  const nameText = normalizedNames.join('\n');
  const fullText = `${nameText}\n${normalizeForSearch(details.join('\n'))}`;
  return { names: normalizedNames, nameText, fullText };
}

function getRank({ names, nameText }, terms, phrase) {
  if (names.includes(phrase)) return RANKS.exactName;
  if (names.some((name) => name.startsWith(phrase))) return RANKS.namePrefix;
  return terms.every((term) => nameText.includes(term)) ? RANKS.inNames : RANKS.inDetails;
}

/**
 * Returns `searchItems(items, query)`: the items that contain every word of `query`, ignoring case
 * and accents. Name matches come first, and ties keep their order. A blank query returns `items`,
 * and normalises them so that the first keystroke does not have to.
 *
 * @param getTexts `(item) => { names, details? }`, two arrays of strings. It runs once for each
 *   item object, so items must be immutable
 */
export function createSearch(getTexts) {
  const entries = new WeakMap();

  function getEntry(item) {
    if (!entries.has(item)) entries.set(item, createEntry(getTexts(item)));
    return entries.get(item);
  }

  return function searchItems(items, query) {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) {
      items.forEach(getEntry);
      return items;
    }
    const phrase = terms.join(' ');
    const matches = items
      .filter((item) => terms.every((term) => getEntry(item).fullText.includes(term)))
      .map((item) => ({ item, rank: getRank(getEntry(item), terms, phrase) }));
    return sortBy(matches, ({ rank }) => rank).map(({ item }) => item);
  };
}
