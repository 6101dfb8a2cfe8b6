import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {selectStartableLink} from '../stores/selectors/device';
import {updateDevice} from '../stores/slices/device';
import {parseStartUrl} from '../utils/deepLinks';
import {isRouteOnTop} from '../utils/navigation';
import {useStartFailure} from './useStartFailure';
import {useStartMode} from './useStartMode';

// Exceeds the duration of onboarding, or of granting home access in Settings.
const LINK_LIFETIME_MS = 10 * 60 * 1000;

/** Starts the mode that a pending deep link names. */
export function useDeepLinkStart() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const startMode = useStartMode();
  const reportFailure = useStartFailure();
  const link = useSelector(selectStartableLink);

  useEffect(() => {
    if (link === null) {
      return;
    }
    dispatch(updateDevice({pendingLink: null}));
    const modeId = parseStartUrl(link.url);
    if (modeId === null) {
      reportFailure('Link not recognised. Check your shortcut.');
      return;
    }
    if (Date.now() - link.receivedAt > LINK_LIFETIME_MS) {
      reportFailure('That link has expired. Open it again to start the show.');
      return;
    }
    // The link supersedes the action that Unlock was opened for.
    if (isRouteOnTop(navigation, ROUTES.unlock)) {
      navigation.pop();
    }
    startMode(modeId);
  }, [dispatch, link, navigation, reportFailure, startMode]);
}
