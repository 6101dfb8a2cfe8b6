import {convertToAmplitude} from './decibels';
import {createRollingWindow} from './rollingWindow';

export const NOISE_GATE_DBFS = -68;
export const NOISE_GATE_RMS = convertToAmplitude(NOISE_GATE_DBFS);
const WINDOW_MS = 2000;
const MIN_SIGNAL_VARIATION = 0.13;
const MIN_ISOLATED_SOUND_VARIATION = 1.2;

/** Rejects silence by peak RMS and steady noise by the RMS's variation. */
export function createNoiseGate(frameDurationMs) {
  const rmsWindow = createRollingWindow(
    Math.round(WINDOW_MS / frameDurationMs),
  );

  function classifyFrame(rms) {
    rmsWindow.addValue(rms);
    const variation = rmsWindow.getCoefficientOfVariation();
    return {
      hasSignal:
        rmsWindow.getMax() >= NOISE_GATE_RMS &&
        variation > MIN_SIGNAL_VARIATION,
      hasIsolatedSounds: variation > MIN_ISOLATED_SOUND_VARIATION,
    };
  }

  return {classifyFrame};
}
