import {useSelector} from 'react-redux';
import {selectSessionStatus} from '../stores/selectors/session';
import {useRemainingMs} from './useRemainingMs';

/** @returns {'none'|'running'|'expired'} The resumable session's sleep timer. */
export function useResumeTimerState() {
  const remainingMs = useRemainingMs(
    useSelector(state => selectSessionStatus(state).resumeSleepEndsAt),
  );
  if (remainingMs === null) {
    return 'none';
  }
  return remainingMs > 0 ? 'running' : 'expired';
}
