import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {
  selectHasSession,
  selectSessionStatus,
} from '../stores/selectors/session';
import {openHome} from '../utils/navigation';

/**
 * Closes Live Show once the session has ended and `isDark` is false. Stop
 * returns to the previous screen, and any other ending opens Home.
 */
export function useCloseLiveShow(isDark) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSession = useSelector(selectHasSession);
  const endReason = useSelector(state => selectSessionStatus(state).endReason);

  useEffect(() => {
    if (isFocused && !hasSession && !isDark) {
      navigation.goBack();
      if (endReason !== 'stop') {
        openHome(navigation);
      }
    }
  }, [endReason, hasSession, isDark, isFocused, navigation]);
}
