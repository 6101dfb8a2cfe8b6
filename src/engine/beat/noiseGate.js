import {interpolateLinear} from '../../utils/math';
import {convertToAmplitude} from './decibels';
import {createRollingWindow} from './rollingWindow';

export const NOISE_GATE_DBFS = -68;
export const NOISE_GATE_RMS = convertToAmplitude(NOISE_GATE_DBFS);
const WINDOW_MS = 2000;
// Smoothing removes the frame-to-frame ripple of noise and hum, but not a beat.
const SMOOTHING_MS = 60;
// Coefficients of variation. Brown noise, the least steady kind, reaches 0.054.
const MIN_SMOOTHED_VARIATION = 0.06;
const MIN_ISOLATED_SOUND_VARIATION = 1.2;

/** Rejects silence by its peak RMS, and steady noise by its RMS's variation. */
export function createNoiseGate(frameDurationMs) {
  const frameCount = Math.round(WINDOW_MS / frameDurationMs);
  const rmsWindow = createRollingWindow(frameCount);
  const smoothedWindow = createRollingWindow(frameCount);
  const smoothingRate = 1 - Math.exp(-frameDurationMs / SMOOTHING_MS);
  let smoothedRms = null;

  /** Call once per frame. Both results describe the last 2 seconds. */
  function classifyFrame(rms) {
    smoothedRms = interpolateLinear(smoothedRms ?? rms, rms, smoothingRate);
    rmsWindow.addValue(rms);
    smoothedWindow.addValue(smoothedRms);
    return {
      hasSignal:
        rmsWindow.getMax() >= NOISE_GATE_RMS &&
        smoothedWindow.getCoefficientOfVariation() > MIN_SMOOTHED_VARIATION,
      hasIsolatedSounds:
        rmsWindow.getCoefficientOfVariation() > MIN_ISOLATED_SOUND_VARIATION,
    };
  }

  return {classifyFrame};
}
