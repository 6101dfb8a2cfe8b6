import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {selectSessionStatus} from '../stores/selectors/session';
import {formatCountdown} from '../utils/countdown';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time until the sleep deadline ("28:41"), or null without one.
 * It renders its component every second, so call it from a small one.
 */
export function useSleepCountdown() {
  const sleepEndsAt = useSelector(
    state => selectSessionStatus(state).sleepEndsAt,
  );
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(() => {
    if (sleepEndsAt !== null) {
      const intervalId = setInterval(forceRender, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [sleepEndsAt]);

  return sleepEndsAt === null
    ? null
    : formatCountdown(sleepEndsAt - Date.now());
}
