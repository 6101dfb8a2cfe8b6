import {createProgram} from '../program';
import {selectMicrophoneStatus} from '../selectors/device';
import {selectModeById} from '../selectors/modes';
import {selectIsSessionActive} from '../selectors/session';
import {updateSettings} from '../slices/settings';

export const startSession =
  modeId =>
  (_dispatch, getState, {engine}) => {
    const mode = selectModeById(getState(), modeId);
    engine.startSession(
      createProgram(mode, selectMicrophoneStatus(getState())),
    );
  };

/** Stores the preference and applies it to the active session. */
export const setKeepScreenDark =
  keepScreenDark =>
  (dispatch, getState, {engine}) => {
    dispatch(updateSettings({keepScreenDark}));
    if (selectIsSessionActive(getState())) {
      engine.setKeepScreenDark(keepScreenDark);
    }
  };
