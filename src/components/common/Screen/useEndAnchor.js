import {useEffect, useEffectEvent, useRef} from 'react';
import {SCREEN_CONTENT} from '../../../constants/theme';

/**
 * Scrolls to the end when `isEnabled` becomes true, if the last row was within
 * `viewportHeight`. Returns the scroll view's `onContentSizeChange` handler.
 * @param options.scrollOffset A shared value.
 */
export function useEndAnchor({
  scrollViewRef,
  scrollOffset,
  viewportHeight,
  isEnabled,
}) {
  const contentHeightRef = useRef(Infinity);

  const revealLastRow = useEffectEvent(() => {
    const rowBottom = contentHeightRef.current - SCREEN_CONTENT.paddingBottom;
    if (rowBottom <= scrollOffset.get() + viewportHeight) {
      scrollViewRef.current.scrollToEnd();
    }
  });

  useEffect(() => {
    if (isEnabled) {
      revealLastRow();
    }
  }, [isEnabled]);

  return (_width, height) => {
    contentHeightRef.current = height;
  };
}
