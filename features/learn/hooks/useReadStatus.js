import { useRef } from 'react';

import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { setArticleRead } from '../actions';

/** Marks the article read when its footer scrolls into view, unless the reader has set the status. */
export function useReadStatus(articleId) {
  const dispatch = useDispatch();
  const isRead = useRecords(({ settings }) => settings.readArticleIds.includes(articleId));
  const hasSetStatusRef = useRef(false);
  // Unreachable until the footer has a layout: before that, the scroll view ends mid-article.
  const footerYRef = useRef(Infinity);

  function setIsRead(value) {
    hasSetStatusRef.current = true;
    if (value !== isRead) dispatch(setArticleRead, articleId, value);
  }

  function handleFooterLayout({ nativeEvent: { layout } }) {
    footerYRef.current = layout.y;
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const isFooterVisible = contentOffset.y + layoutMeasurement.height > footerYRef.current;
    if (isFooterVisible && !hasSetStatusRef.current) setIsRead(true);
  }

  return { isRead, setIsRead, handleFooterLayout, handleScroll };
}
