import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {selectMicrophoneStatus} from '../stores/selectors/device';
import {selectModeLights} from '../stores/selectors/lights';
import {selectModeById} from '../stores/selectors/modes';
import {requestMicrophoneAccess} from '../stores/thunks/permissions';
import {startSession} from '../stores/thunks/session';
import {openLiveShow} from '../utils/navigation';
import {useStartFailure} from './useStartFailure';
import {useModeUnlockGate} from './useUnlockGate';

/**
 * Returns `startMode(modeId)`, the one entry point for screens and deep links.
 * It opens Live Show, or else the screen that resolves the unmet precondition.
 */
export function useStartMode() {
  const navigation = useNavigation();
  const {dispatch, getState} = useStore();
  const runWhenUnlocked = useModeUnlockGate();
  const reportFailure = useStartFailure();

  const startUnlockedMode = useCallback(
    async mode => {
      if (selectModeLights(getState(), mode.id).length === 0) {
        navigation.navigate(ROUTES.lightPicker, {
          modeId: mode.id,
          shouldStart: true,
        });
        return;
      }
      const usesMicrophone = mode.type === 'beat' || mode.beatReactive;
      if (
        usesMicrophone &&
        selectMicrophoneStatus(getState()) === 'undetermined'
      ) {
        await dispatch(requestMicrophoneAccess());
      }
      if (
        mode.type === 'beat' &&
        selectMicrophoneStatus(getState()) !== 'granted'
      ) {
        reportFailure("Couldn't start Beat Sync without the microphone.");
        return;
      }
      dispatch(startSession(mode.id));
      openLiveShow(navigation);
    },
    [dispatch, getState, navigation, reportFailure],
  );

  return useCallback(
    modeId => {
      const mode = selectModeById(getState(), modeId);
      if (!mode) {
        reportFailure("Couldn't find that scene. It may have been deleted.");
        return;
      }
      runWhenUnlocked(mode, unlockedModeId =>
        startUnlockedMode(selectModeById(getState(), unlockedModeId)),
      );
    },
    [getState, reportFailure, runWhenUnlocked, startUnlockedMode],
  );
}
