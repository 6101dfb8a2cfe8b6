import {useCallback, useRef, useState} from 'react';
import {MIN_BRIGHTNESS} from '../constants/lightCalibration';
import {useEngine} from '../context/RuntimeContext';
import {showToast} from '../utils/toast';
import {useEngineEvent} from './useEngineEvent';

// A narrow brightness range would hide the blink.
const CALIBRATION = {minBrightness: MIN_BRIGHTNESS.default};

/**
 * Returns a stable `blinkLight(light)`, which blinks a light and restores it,
 * and `getBlinkPhase(lightId)`: 'connecting', 'blinking' or null.
 */
export function useLightBlink() {
  const engine = useEngine();
  const [blink, setBlink] = useState(null);
  // The engine publishes its status before React applies `blink`.
  const lightRef = useRef(null);

  const blinkLight = useCallback(
    light => {
      if (!light.supportsBrightness) {
        showToast(`${light.name} only switches on and off, so it can't blink.`);
        return;
      }
      lightRef.current = light;
      setBlink({lightId: light.id, phase: 'connecting'});
      engine.startPreview({
        type: 'identify',
        lightId: light.id,
        calibration: CALIBRATION,
      });
    },
    [engine],
  );

  useEngineEvent(
    'lights',
    lightStates => {
      if (lightStates[blink.lightId]) {
        setBlink({...blink, phase: 'blinking'});
      }
    },
    blink?.phase === 'connecting',
  );

  useEngineEvent('status', status => {
    const light = lightRef.current;
    const hasFailed =
      status.unresponsiveLightIds.includes(light?.id) ||
      (status.areWritesRefused && blink?.phase === 'blinking');
    if (status.previewType !== 'identify') {
      setBlink(null);
    } else if (hasFailed) {
      showToast(`${light.name} isn't responding. Check that it has power.`);
      engine.stopPreview();
    }
  });

  return {
    blinkLight,
    getBlinkPhase: lightId => (blink?.lightId === lightId ? blink.phase : null),
  };
}
