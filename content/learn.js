import { findById } from '../utils/collections';

/**
 * `{ id, section, title, body }` in reading order, loaded on first use. `section` is guide,
 * accounting or books, and `body` is Markdown. A book also has `author` and `topic`, and its `body`
 * is the one-line reason to read it.
 */
export function listArticles() {
  return require('./data/learn.json');
}

export function findArticle(id) {
  return findById(listArticles(), id);
}
