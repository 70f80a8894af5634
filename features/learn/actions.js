import { updateSettings } from '../../store/settings';

export function setArticleRead(records, articleId, isRead) {
  const otherIds = records.settings.readArticleIds.filter((id) => id !== articleId);
  return updateSettings(records, { readArticleIds: isRead ? [...otherIds, articleId] : otherIds });
}
