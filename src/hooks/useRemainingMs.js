import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {selectIsAppActive} from '../stores/selectors/device';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time until the epoch time `endsAt`, or null if that is null.
 * Until then it re-renders the caller every second, so use it in a leaf
 * component.
 */
export function useRemainingMs(endsAt) {
  const isAppActive = useSelector(selectIsAppActive);
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);
  const remainingMs = endsAt === null ? null : endsAt - Date.now();
  const isTicking = isAppActive && remainingMs > 0;

  useEffect(() => {
    if (isTicking) {
      const intervalId = setInterval(forceRender, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [endsAt, isTicking]);

  return remainingMs;
}
