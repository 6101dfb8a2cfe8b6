import {clamp, interpolateLinear} from '../../utils/math';
import {convertToDecibels} from './decibels';
import {NOISE_GATE_DBFS, NOISE_GATE_RMS} from './noiseGate';

const FULL_LEVEL_DBFS = -15;
const SHORT_TERM_MS = 2000;
const LONG_TERM_MS = 30000;
const LOUDNESS_RANGE_DB = 12;
const TYPICAL_LOUDNESS = 0.5;

/**
 * Measures `level` (0-1 on a decibel scale that starts at the noise gate) and
 * `loudness` (0-1, the short-term average RMS against the long-term one).
 */
export function createLevelMeter(frameDurationMs) {
  let elapsedMs = 0;
  let shortTermRms = 0;
  let longTermRms = 0;

  const updateAverage = (average, rms, timeConstantMs) =>
    interpolateLinear(
      average,
      rms,
      frameDurationMs / Math.min(elapsedMs, timeConstantMs),
    );

  function measureFrame(rms) {
    elapsedMs += frameDurationMs;
    const flooredRms = Math.max(rms, NOISE_GATE_RMS);
    shortTermRms = updateAverage(shortTermRms, flooredRms, SHORT_TERM_MS);
    longTermRms = updateAverage(longTermRms, flooredRms, LONG_TERM_MS);

    const aboveGateDb = convertToDecibels(rms) - NOISE_GATE_DBFS;
    const relativeDb = convertToDecibels(shortTermRms / longTermRms);
    return {
      level: clamp(aboveGateDb / (FULL_LEVEL_DBFS - NOISE_GATE_DBFS), 0, 1),
      loudness: clamp(TYPICAL_LOUDNESS + relativeDb / LOUDNESS_RANGE_DB, 0, 1),
    };
  }

  return {measureFrame};
}
