import { findArticle, listArticles } from '../../content/learn';
import { findById } from '../../utils/collections';

const CHAPTER_SECTIONS = ['guide', 'accounting'];
const WORDS_PER_MINUTE = 200;
const HEADING_START = /^(?=## )/m;
// The introduction and the first headed section are taller than a phone's screen.
const OPENING_PART_COUNT = 2;

/** The chapters of `section`, guide or accounting, each with its 1-based `number`. */
export function listChapters(section) {
  return listArticles()
    .filter((article) => article.section === section)
    .map((article, index) => ({ ...article, number: index + 1 }));
}

export function findChapter(id) {
  const section = findArticle(id)?.section;
  return CHAPTER_SECTIONS.includes(section) ? findById(listChapters(section), id) : undefined;
}

/** The guide's last chapter leads to the first on accounting, whose last has no successor. */
export function findNextChapter(id) {
  const chapters = CHAPTER_SECTIONS.flatMap((section) => listChapters(section));
  return chapters[chapters.findIndex((chapter) => chapter.id === id) + 1];
}

/** `nextChapter` is the first unread one, and undefined when all are read. */
export function calculateProgress(chapters, readArticleIds) {
  const unreadChapters = chapters.filter((chapter) => !readArticleIds.includes(chapter.id));
  return { readCount: chapters.length - unreadChapters.length, nextChapter: unreadChapters[0] };
}

export function calculateReadingMinutes(markdown) {
  return Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Splits `markdown` at a heading into the `opening`, which fills the screen, and the `remainder`. */
export function splitOpening(markdown) {
  const parts = markdown.split(HEADING_START);
  return {
    opening: parts.slice(0, OPENING_PART_COUNT).join(''),
    remainder: parts.slice(OPENING_PART_COUNT).join(''),
  };
}
