import {MINUTE_MS} from '../../utils/sleepMinutes';
import {selectHasSleepDeadline} from '../selectors/session';
import {selectSleepTimerMode} from '../selectors/sleepTimer';
import {updateModeSettings} from '../slices/modeSettings';
import {updateSettings} from '../slices/settings';

/** @param {?number} sleepMinutes The timer that each start of `modeId` sets. */
export const setModeSleepMinutes = (modeId, sleepMinutes) =>
  updateModeSettings({modeId, changes: {sleepMinutes}});

/**
 * Sets the sleep timer. `minutes` becomes the default duration, and that of the
 * current mode if it has a timer of its own.
 */
export const startSleepTimer =
  minutes =>
  (dispatch, getState, {engine}) => {
    const mode = selectSleepTimerMode(getState());
    if (mode?.sleepMinutes) {
      dispatch(setModeSleepMinutes(mode.id, minutes));
    }
    dispatch(updateSettings({lastSleepMinutes: minutes}));
    engine.setSleepTimer(minutes * MINUTE_MS);
  };

/**
 * Sets the `sleepMinutes` of `modeId`, and starts that timer if the mode is
 * playing. A running timer restarts only for a new duration.
 */
export const saveModeTimer = (modeId, sleepMinutes) => (dispatch, getState) => {
  const playingMode = selectSleepTimerMode(getState());
  dispatch(setModeSleepMinutes(modeId, sleepMinutes));
  if (playingMode?.id !== modeId || sleepMinutes === null) {
    return;
  }
  if (
    playingMode.sleepMinutes !== sleepMinutes ||
    !selectHasSleepDeadline(getState())
  ) {
    dispatch(startSleepTimer(sleepMinutes));
  }
};
