import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectStartableUrl} from '../stores/selectors/device';
import {updateDevice} from '../stores/slices/device';
import {isAppUrl, parseStartUrl} from '../utils/deepLinks';
import {useStartMode} from './useStartMode';

/** Starts the mode that a pending deep link names. */
export function useDeepLinkStart() {
  const dispatch = useDispatch();
  const startMode = useStartMode();
  const url = useSelector(selectStartableUrl);

  useEffect(() => {
    if (url === null) {
      return;
    }
    dispatch(updateDevice({pendingUrl: null}));
    if (!isAppUrl(url)) {
      startMode(parseStartUrl(url));
    }
  }, [dispatch, startMode, url]);
}
