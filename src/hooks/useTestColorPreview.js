import {useEffect, useMemo} from 'react';
import {useEngine} from '../context/RuntimeContext';
import {createRestartableTimer} from '../utils/timers';

// Exceeds the maximum latency, so the last write is visible before the restore.
const RESTORE_DELAY_MS = 1500;

function createTestColorPreview(engine, lightId) {
  const restoreTimer = createRestartableTimer(restoreLights);

  function showColor(fields) {
    restoreTimer.cancelTimeout();
    engine.startPreview({type: 'testColor', lightId, ...fields});
  }

  function restoreLights() {
    restoreTimer.cancelTimeout();
    // The latency test may have replaced this preview during the delay.
    if (engine.getStatus().previewType === 'testColor') {
      engine.stopPreview();
    }
  }

  return {
    showColor,
    restoreLights,
    scheduleRestore: () => restoreTimer.startTimeout(RESTORE_DELAY_MS),
  };
}

/**
 * Returns a stable object whose `showColor({color, calibration, lightIds})`
 * holds a 'testColor' Preview of `lightId`, until `restoreLights()`,
 * `scheduleRestore()` or the caller's unmount.
 */
export function useTestColorPreview(lightId) {
  const engine = useEngine();
  const preview = useMemo(
    () => createTestColorPreview(engine, lightId),
    [engine, lightId],
  );
  useEffect(() => preview.restoreLights, [preview]);
  return preview;
}
