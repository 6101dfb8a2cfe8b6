import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsDarkScreenEnabled} from '../stores/selectors/liveShow';
import {createRestartableTimer} from '../utils/timers';

const CONTROLS_TIMEOUT_MS = 5000;
// A screen reader visits controls one at a time, and its gestures are not touches.
const SCREEN_READER_TIMEOUT_MS = 60000;

/**
 * Keep Screen Dark's state. While it is enabled, the controls hide after a
 * timeout that `restartTimeout` restarts and that `isSheetOpen` suspends.
 */
export function useDarkScreen(isSheetOpen) {
  const isEnabled = useSelector(selectIsDarkScreenEnabled);
  const [hasTimedOut, setHasTimedOut] = useState(isEnabled);
  const [timer] = useState(() =>
    createRestartableTimer(() => setHasTimedOut(true)),
  );
  const timeoutMsRef = useRef(CONTROLS_TIMEOUT_MS);
  const canHideControls = isEnabled && !isSheetOpen;

  useEffect(() => {
    if (canHideControls && !hasTimedOut) {
      timer.startTimeout(timeoutMsRef.current);
      return timer.cancelTimeout;
    }
  }, [canHideControls, hasTimedOut, timer]);

  return {
    isDark: canHideControls && hasTimedOut,
    hideControls: () => setHasTimedOut(true),

    showControls({isScreenReader}) {
      timeoutMsRef.current = isScreenReader
        ? SCREEN_READER_TIMEOUT_MS
        : CONTROLS_TIMEOUT_MS;
      setHasTimedOut(false);
    },

    restartTimeout() {
      if (timer.isPending()) {
        timer.startTimeout(timeoutMsRef.current);
      }
    },
  };
}
