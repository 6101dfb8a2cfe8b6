import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {
  selectHasSession,
  selectSessionStatus,
} from '../stores/selectors/session';
import {ROUTES} from '../constants/routes';
import {isRouteOnTop, openHome} from '../utils/navigation';

/**
 * Closes Live Show once the session has ended and `isDark` is false. Stop
 * returns to the previous screen. Any other ending opens Home, unless that
 * would close a screen above the tabs, which can hold unsaved work.
 */
export function useCloseLiveShow(isDark) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSession = useSelector(selectHasSession);
  const endReason = useSelector(state => selectSessionStatus(state).endReason);

  useEffect(() => {
    if (isFocused && !hasSession && !isDark) {
      navigation.goBack();
      if (endReason !== 'stop' && isRouteOnTop(navigation, ROUTES.tabs)) {
        openHome(navigation);
      }
    }
  }, [endReason, hasSession, isDark, isFocused, navigation]);
}
