import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsDarkScreenEnabled} from '../stores/selectors/liveShow';
import {selectHasSession} from '../stores/selectors/session';
import {wakeScreen} from '../stores/slices/session';
import {startIdleTimer} from '../utils/userActivity';

const CONTROLS_TIMEOUT_MS = 5000;
// A screen reader visits controls one at a time, and a focus change has no event.
const SCREEN_READER_TIMEOUT_MS = 60000;

/**
 * Keep Screen Dark's state. While it is enabled, the controls hide after a
 * timeout that user activity restarts and that `isSheetOpen` suspends.
 * After the sleep fade it is dark until `showControls`.
 */
export function useDarkScreen(isSheetOpen) {
  const dispatch = useDispatch();
  const hasSession = useSelector(selectHasSession);
  const isEnabled = useSelector(selectIsDarkScreenEnabled);
  const [hasTimedOut, setHasTimedOut] = useState(isEnabled);
  const timeoutMsRef = useRef(CONTROLS_TIMEOUT_MS);
  const canHideControls = isEnabled && !isSheetOpen;

  useEffect(() => {
    if (canHideControls && !hasTimedOut) {
      return startIdleTimer(timeoutMsRef.current, () => setHasTimedOut(true));
    }
  }, [canHideControls, hasTimedOut]);

  return {
    isDark: canHideControls && (hasTimedOut || !hasSession),
    hideControls: () => setHasTimedOut(true),

    showControls({isScreenReader}) {
      timeoutMsRef.current = isScreenReader
        ? SCREEN_READER_TIMEOUT_MS
        : CONTROLS_TIMEOUT_MS;
      setHasTimedOut(false);
      dispatch(wakeScreen());
    },
  };
}
