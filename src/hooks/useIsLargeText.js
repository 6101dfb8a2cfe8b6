import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** True when the system font scale needs layouts that give text more width. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
