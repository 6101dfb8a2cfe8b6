import {useCallback, useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../constants/theme';

/**
 * Scrolls a text field to just below a floating header when the keyboard opens.
 * On a small phone, the keyboard and the footer would otherwise cover it.
 * `handleFieldLayout` is the `onLayout` of a direct child of the scroll view.
 */
export function useFieldScroll() {
  const scrollViewRef = useRef(null);
  const fieldTopRef = useRef(0);
  const headerHeight = useSafeAreaInsets().top + SIZES.header;

  const scrollToField = useCallback(() => {
    const y = Math.max(0, fieldTopRef.current - headerHeight);
    scrollViewRef.current.scrollTo({y, animated: false});
  }, [headerHeight]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [scrollToField]);

  const handleFieldLayout = event => {
    fieldTopRef.current = event.nativeEvent.layout.y;
  };

  return {scrollViewRef, handleFieldLayout, scrollToField};
}
