import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {TRIAL_DURATION_MS} from '../constants/billing';
import {useEngine, useServices} from '../context/RuntimeContext';
import {createProgram} from '../stores/program';
import {selectMicrophoneStatus} from '../stores/selectors/device';
import {usePreviewToggle} from './usePreviewToggle';

/**
 * Plays `mode` for TRIAL_DURATION_MS. A trial is an engine preview and never a
 * session, so it always restores, and neither Resume nor the sleep timer can
 * extend it.
 */
export function useTrial(mode) {
  const engine = useEngine();
  const {audioSession, lights, logger} = useServices();
  const microphoneStatus = useSelector(selectMicrophoneStatus);
  const preview = useMemo(
    () => ({type: 'trial', program: createProgram(mode, microphoneStatus)}),
    [microphoneStatus, mode],
  );

  // Runs before usePreviewToggle would apply another scene to the same trial.
  useEffect(
    () => () => {
      engine.stopPreview();
    },
    [engine, mode.id],
  );

  const {isPreviewing, togglePreview} = usePreviewToggle(preview);

  useEffect(() => {
    if (!isPreviewing) {
      return undefined;
    }
    let isCanceled = false;
    // A native delay, since Android stops timers behind the store's sheet.
    lights
      .waitForDuration(TRIAL_DURATION_MS)
      .catch(error => logger.logError('lights.waitForDuration', error))
      .then(() => {
        if (!isCanceled) {
          engine.stopPreview();
        }
      });
    const removeListener = audioSession.addInterruptionListener(
      isInterrupted => {
        if (isInterrupted) {
          engine.stopPreview();
        }
      },
    );
    return () => {
      isCanceled = true;
      removeListener();
    };
  }, [audioSession, engine, isPreviewing, lights, logger]);

  return {isTrialActive: isPreviewing, toggleTrial: togglePreview};
}
