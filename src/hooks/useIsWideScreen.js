import {useContentFrame} from './useContentFrame';

const MIN_WIDE_CONTENT_WIDTH = 500;

/** True when the content column is wider than any phone's. */
export const useIsWideScreen = () =>
  useContentFrame().width >= MIN_WIDE_CONTENT_WIDTH;
