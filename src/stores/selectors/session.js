import {selectModeById} from './modes';

/** @returns {Status} */
export const selectSessionStatus = state => state.session.status;

export const selectIsSessionRunning = state =>
  selectSessionStatus(state).state === 'running';

/** True while a session is running or paused, so while it accepts live changes. */
export const selectIsSessionActive = state =>
  ['running', 'paused'].includes(selectSessionStatus(state).state);

/** True while a session is active or restoring. */
export const selectHasSession = state =>
  selectIsSessionActive(state) ||
  selectSessionStatus(state).state === 'restoring';

export const selectHasSleepDeadline = state =>
  selectSessionStatus(state).sleepEndsAt !== null;

/** The position of the Keep Screen Dark switch. A sleep timer overrides the setting. */
export const selectKeepScreenDark = state =>
  selectHasSleepDeadline(state)
    ? state.session.isDarkDuringTimer
    : state.settings.keepScreenDark;

/** The mode of the current or most recent session, if it still exists. */
export const selectLatestMode = state =>
  selectModeById(state, selectSessionStatus(state).modeId);

export const selectCurrentMode = state =>
  selectHasSession(state) ? selectLatestMode(state) : undefined;

export const selectResumableMode = state =>
  selectSessionStatus(state).isResumable ? selectLatestMode(state) : undefined;

export const selectIsResumable = state =>
  selectResumableMode(state) !== undefined;

export const selectPreviewType = state =>
  selectSessionStatus(state).previewType;
