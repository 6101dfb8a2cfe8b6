import {clamp} from '../../utils/math';

const MIN_PROBABILITY = 0.25;
const MIN_ISOLATED_SOUND_PROBABILITY = 0.7;
// Longer than a single sound holds the noise gate open.
const MIN_SIGNAL_MS = 2600;
// The excess over MIN_SIGNAL_MS bridges a short closure of the noise gate.
const MAX_SIGNAL_MS = 5000;
// A run is a series of detected beats with no long interval.
const MIN_RUN_LENGTH = 4;
const MAX_RUN_INTERVAL_MS = 1100;

/**
 * Accepts predictions only after sustained music or a run of detected beats,
 * since the tracker finds a tempo in any sound, even in one clap.
 */
export function createPredictionGate(frameDurationMs) {
  let signalMs = 0;
  let runLength = 0;
  let elapsedSinceBeatMs = Infinity;

  function updateRun(isDetectedBeat) {
    elapsedSinceBeatMs += frameDurationMs;
    if (elapsedSinceBeatMs > MAX_RUN_INTERVAL_MS) {
      runLength = 0;
    }
    if (isDetectedBeat) {
      runLength += 1;
      elapsedSinceBeatMs = 0;
    }
  }

  /**
   * Call once per frame. Returns the probability that a predicted beat needs, or
   * null if no prediction is accepted.
   */
  function updateThreshold({
    hasSignal,
    hasIsolatedSounds,
    isMusic,
    isDetectedBeat,
  }) {
    updateRun(isDetectedBeat);
    const hasRun = runLength >= MIN_RUN_LENGTH;
    const isContinuous = hasSignal && (!hasIsolatedSounds || hasRun);
    const changeMs = isContinuous ? frameDurationMs : -frameDurationMs;
    signalMs = clamp(signalMs + changeMs, 0, MAX_SIGNAL_MS);

    if (!hasSignal) {
      return null;
    }
    if (isMusic && isContinuous && signalMs >= MIN_SIGNAL_MS) {
      return MIN_PROBABILITY;
    }
    return hasRun ? MIN_ISOLATED_SOUND_PROBABILITY : null;
  }

  return {updateThreshold};
}
