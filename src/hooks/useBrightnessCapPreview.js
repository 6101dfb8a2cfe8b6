import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useEngine} from '../context/RuntimeContext';
import {createRestartableTimer} from '../utils/timers';

// Lets a slow light show the final value before it is restored.
const RESTORE_DELAY_MS = 1500;

function createBrightnessCapPreview(engine) {
  const restoreTimer = createRestartableTimer(restoreLight);

  function showCap(lightId, brightnessCap) {
    restoreTimer.cancelTimeout();
    engine.startPreview({
      type: 'brightnessCap',
      lightId,
      calibration: {brightnessCap},
    });
  }

  function restoreLight() {
    restoreTimer.cancelTimeout();
    // The latency test may have replaced this preview during the delay.
    if (engine.getStatus().previewType === 'brightnessCap') {
      engine.stopPreview();
    }
  }

  return {
    showCap,
    restoreLight,
    scheduleRestore: () => restoreTimer.startTimeout(RESTORE_DELAY_MS),
  };
}

/**
 * Returns a stable object whose `showCap(lightId, brightnessCap)` holds a light
 * at that brightness, until `scheduleRestore()` or the screen's loss of focus.
 */
export function useBrightnessCapPreview() {
  const engine = useEngine();
  const preview = useMemo(() => createBrightnessCapPreview(engine), [engine]);
  useFocusEffect(useCallback(() => preview.restoreLight, [preview]));
  return preview;
}
