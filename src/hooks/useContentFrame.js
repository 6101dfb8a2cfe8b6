import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {SIZES} from '../constants/theme';

/**
 * Returns the centered column that content occupies: its `width`, and the
 * `sideInset` between it and each side of the window. On a phone in portrait
 * the column is the whole window. Android ignores the portrait lock on tablets.
 */
export function useContentFrame() {
  const windowWidth = useSafeAreaFrame().width;
  const {left, right} = useSafeAreaInsets();
  const sideInset = Math.max(
    left,
    right,
    (windowWidth - SIZES.maxContentWidth) / 2,
  );
  return {width: windowWidth - 2 * sideInset, sideInset};
}
