import {createSelector} from '@reduxjs/toolkit';
import {BEAT_SYNC_MODE_ID} from '../../constants/modes';
import {selectModeById} from './modes';
import {selectPalettes} from './palettes';

const ACTIVE_STATES = ['running', 'paused', 'restoring'];

export const selectSessionStatus = state => state.session.status;

export const selectIsSessionActive = state =>
  ACTIVE_STATES.includes(selectSessionStatus(state).state);

/** The active session's value, which the sleep timer can set, or else the preference. */
export const selectKeepScreenDark = state =>
  selectIsSessionActive(state)
    ? selectSessionStatus(state).keepScreenDark
    : state.settings.keepScreenDark;

export const selectSnapshots = state => state.snapshots.byLightId;

function selectSessionModeId(state) {
  const {mode, sceneId} = selectSessionStatus(state);
  return mode === 'beat' ? BEAT_SYNC_MODE_ID : sceneId;
}

/** The mode of the current or most recent session, if it still exists. */
export const selectSessionMode = createSelector(
  [
    state => selectModeById(state, selectSessionModeId(state)),
    state => state.session.paletteOverrideId,
    selectPalettes,
  ],
  (mode, paletteOverrideId, palettes) => {
    const palette = palettes.find(({id}) => id === paletteOverrideId);
    return mode && palette ? {...mode, palette} : mode;
  },
);

export const selectActiveMode = state =>
  selectIsSessionActive(state) ? selectSessionMode(state) : undefined;

/** The mode that ended because the app left the foreground, until dismissed. */
export function selectResumableMode(state) {
  const status = selectSessionStatus(state);
  const hasEndedInBackground =
    status.state === 'ended' && status.endReason === 'background';
  if (!hasEndedInBackground || state.session.isResumeDismissed) {
    return undefined;
  }
  return selectSessionMode(state);
}

/** The resumable session's sleep deadline, or null. A timer set since replaces it. */
export const selectResumeSleepEndsAt = state =>
  selectSessionStatus(state).pendingSleepDurationMs === null
    ? state.session.resumeSleepEndsAt
    : null;

/** The ids of the snapshots that remain after a crash or a failed restore. */
export const selectUnrestoredLightIds = createSelector(
  [state => selectSessionStatus(state).areLightsHeld, selectSnapshots],
  (areLightsHeld, snapshots) => (areLightsHeld ? [] : Object.keys(snapshots)),
);
