import {convertToSleepMinutes} from '../../utils/sleepMinutes';
import {
  selectIsSessionActive,
  selectLatestMode,
  selectSessionStatus,
} from './session';
import {selectSettings} from './settings';

export const selectSleepEndsAt = state =>
  selectSessionStatus(state).sleepEndsAt;

export const selectPendingSleepTimer = state =>
  selectSessionStatus(state).pendingSleepTimer;

export const selectIsSleepFading = state =>
  selectSessionStatus(state).isSleepFading;

/** True if an earlier launch ended during its sleep timer, until a session starts. */
export const selectWasSleepTimerAborted = state =>
  selectSettings(state).hasUnfinishedSleepTimer &&
  selectSessionStatus(state).state === 'idle';

export const selectEndsWithNightLight = state =>
  selectSettings(state).endsWithNightLight;

export const selectLastSleepMinutes = state =>
  selectSettings(state).lastSleepMinutes;

/** The mode that a new timer would end, or undefined if it would be pending. */
export const selectSleepTimerMode = state =>
  selectIsSessionActive(state) || selectIsSleepFading(state)
    ? selectLatestMode(state)
    : undefined;

/** The duration of the pending timer, the current mode's own, or the last one set. */
export function selectSleepMinutes(state) {
  const pendingTimer = selectPendingSleepTimer(state);
  if (pendingTimer) {
    return convertToSleepMinutes(pendingTimer.durationMs);
  }
  return (
    selectSleepTimerMode(state)?.sleepMinutes ?? selectLastSleepMinutes(state)
  );
}
