import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {selectIsDarkScreenEnabled} from '../stores/selectors/liveShow';
import {selectHasSession} from '../stores/selectors/session';
import {isRouteOnTop, openHome} from '../utils/navigation';
import {showToast} from '../utils/toast';

/**
 * Returns `reportFailure(message)` for a mode that cannot start. It opens Home
 * unless a session is playing, and shows nothing over the dark screen.
 */
export function useStartFailure() {
  const navigation = useNavigation();
  const {getState} = useStore();

  return useCallback(
    message => {
      const isScreenDark =
        isRouteOnTop(navigation, ROUTES.liveShow) &&
        selectIsDarkScreenEnabled(getState());
      if (isScreenDark) {
        return;
      }
      if (!selectHasSession(getState())) {
        openHome(navigation);
      }
      showToast(message);
    },
    [getState, navigation],
  );
}
