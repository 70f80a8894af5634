import { useRef } from 'react';

import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { setArticleRead } from '../actions';

// About the height of the footer, so that reaching the last paragraph counts.
const END_DISTANCE = 160;

/** `handleScroll` marks the article read at its end, unless the reader has set the status. */
export function useReadStatus(articleId) {
  const dispatch = useDispatch();
  const isRead = useRecords(({ settings }) => settings.readArticleIds.includes(articleId));
  const hasSetStatusRef = useRef(false);

  function setIsRead(value) {
    hasSetStatusRef.current = true;
    if (value !== isRead) dispatch(setArticleRead, articleId, value);
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const remainingDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (remainingDistance <= END_DISTANCE && !hasSetStatusRef.current) setIsRead(true);
  }

  return { isRead, setIsRead, handleScroll };
}
