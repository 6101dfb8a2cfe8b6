import {selectSessionStatus} from './session';
import {selectSettings} from './settings';

export const selectSleepEndsAt = state =>
  selectSessionStatus(state).sleepEndsAt;

export const selectPendingSleepTimer = state =>
  selectSessionStatus(state).pendingSleepTimer;

export const selectIsSleepFading = state =>
  selectSessionStatus(state).isSleepFading;

export const selectEndsWithNightLight = state =>
  selectSettings(state).endsWithNightLight;

export const selectLastSleepMinutes = state =>
  selectSettings(state).lastSleepMinutes;
