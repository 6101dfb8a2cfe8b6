import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_CONTENT} from '../constants/theme';

/**
 * SCREEN_CONTENT for a Screen without a footer. Its content scrolls under the
 * home indicator, so the padding includes that inset unless the tab bar does.
 */
export function useScreenContentStyle() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return {
    ...SCREEN_CONTENT,
    paddingBottom: SCREEN_CONTENT.paddingBottom + bottomInset,
  };
}
