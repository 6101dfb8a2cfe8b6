import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_SHORT_SCREEN_HEIGHT = 700;

export const useIsShortScreen = () =>
  useSafeAreaFrame().height <= MAX_SHORT_SCREEN_HEIGHT;
