import { findCompany } from './companies';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { t } from '../../i18n';
import { sortBy } from '../../utils/collections';
import { formatRelativeDay } from '../../utils/dayFormat';
import { convertDateToDay } from '../../utils/days';
import { createSearch, parseSearchTerms } from '../../utils/search';
import { normalizeForSearch, splitIntoChunks } from '../../utils/text';

const EXCERPT_LENGTH = 58;
const WORD_COUNT_BEFORE_MATCH = 2;
const LAST_WORD_PATTERN = /[,.;:]? \S*$/;

export const searchNotes = createSearch(({ title, symbol, body }) => ({
  names: [title, symbol, findCompany(symbol)?.name],
  details: [body],
}));

/** Most recently edited first. An imported instant can have any offset, so its text does not sort. */
export function sortNotes(notes) {
  const timedNotes = notes.map((note) => ({ note, time: Date.parse(note.updatedAt) }));
  return sortBy(timedNotes, ({ time }) => -time).map(({ note }) => note);
}

export function getNoteTitle({ title }) {
  return title.trim() || t('research.notes.untitled');
}

export function formatEditedDay({ updatedAt }, today) {
  return formatRelativeDay(convertDateToDay(new Date(updatedAt)), today);
}

function findMatchingWordIndex(text, query) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return -1;
  const words = normalizeForSearch(text).split(/\s+/);
  return words.findIndex((word) => terms.some((term) => word.includes(term)));
}

/** One line of `body`: from just before the first word that matches `query`, else from its start. */
export function createExcerpt(body, query = '') {
  const text = body.trim();
  const startIndex = Math.max(0, findMatchingWordIndex(text, query) - WORD_COUNT_BEFORE_MATCH);
  const words = text.split(/\s+/, startIndex + EXCERPT_LENGTH).slice(startIndex);
  const [excerpt = '', overflow] = splitIntoChunks(words.join(' '), EXCERPT_LENGTH);
  const prefix = startIndex > 0 ? '…' : '';
  return prefix + (overflow ? excerpt.replace(LAST_WORD_PATTERN, '') + '…' : excerpt);
}

/**
 * Fits typed text to the stored limits without dropping any. The excess of a title starts the body,
 * and `bodies` has one entry for each note that the body needs.
 */
export function fitNoteText({ title, body }) {
  const [fittedTitle = '', ...titleOverflow] = splitIntoChunks(title, MAX_NAME_LENGTH);
  const fullBody = titleOverflow.length > 0 ? `${titleOverflow.join('')}\n${body}` : body;
  const [firstBody = '', ...otherBodies] = splitIntoChunks(fullBody, MAX_NOTE_LENGTH);
  return { title: fittedTitle, bodies: [firstBody, ...otherBodies] };
}
