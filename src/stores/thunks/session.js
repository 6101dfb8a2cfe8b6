import {createProgram} from '../program';
import {selectMicrophoneStatus} from '../selectors/device';
import {selectModeById} from '../selectors/modes';
import {selectHasSleepDeadline} from '../selectors/session';
import {setDarkDuringTimer} from '../slices/session';
import {updateSettings} from '../slices/settings';

export const startSession =
  modeId =>
  (_dispatch, getState, {engine}) => {
    const mode = selectModeById(getState(), modeId);
    engine.startSession(
      createProgram(mode, selectMicrophoneStatus(getState())),
    );
  };

/** Changes the setting, or during a sleep timer only its override. */
export const setKeepScreenDark = keepScreenDark => (dispatch, getState) =>
  dispatch(
    selectHasSleepDeadline(getState())
      ? setDarkDuringTimer(keepScreenDark)
      : updateSettings({keepScreenDark}),
  );
