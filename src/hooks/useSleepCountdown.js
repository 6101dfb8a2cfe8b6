import {useSelector} from 'react-redux';
import {
  selectEndsWithNightLight,
  selectSleepEndsAt,
} from '../stores/selectors/sleepTimer';
import {formatCountdown} from '../utils/countdown';
import {useRemainingMs} from './useRemainingMs';

/**
 * Returns the countdown to the sleep deadline ("Off in 28:41"), or null without
 * one. It re-renders the caller every second, so use it in a leaf component.
 */
export function useSleepCountdown() {
  const remainingMs = useRemainingMs(useSelector(selectSleepEndsAt));
  const label = useSelector(selectEndsWithNightLight) ? 'Night light' : 'Off';
  return remainingMs === null
    ? null
    : `${label} in ${formatCountdown(remainingMs)}`;
}
