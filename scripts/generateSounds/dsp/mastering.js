import {easeInOut} from '../../../src/engine/effects/sceneHelpers/curves';
import {applyHighPass} from './filter';
import {getMaxMomentaryLoudness, getMeanLoudness} from './loudness';
import {applyEnvelope, convertToSeconds} from './signal';

// Playback sums a loop and one-shots with no limiter, so each leaves headroom.
const LOOP_CEILING = 0.3;
const ONE_SHOT_CEILING = 0.62;
// Lower frequencies use headroom but are inaudible on small speakers.
const LOW_CUT_HZ = 55;
const LIMITER_PASS_COUNT = 12;
const FADE_IN_SECONDS = 0.002;
const FADE_OUT_FRACTION = 0.2;

/** Finds the gain at which the tanh-limited signal measures `targetLufs`. */
function normalizeLoudness(signal, targetLufs, ceiling, getLoudness) {
  let gain = 1;
  let output = signal;
  for (let pass = 0; pass < LIMITER_PASS_COUNT; pass++) {
    gain *= 10 ** ((targetLufs - getLoudness(output)) / 20);
    const drive = gain / ceiling;
    output = signal.map(sample => ceiling * Math.tanh(sample * drive));
  }
  return output;
}

export const masterLoop = (signal, targetLufs) =>
  normalizeLoudness(
    applyHighPass(signal, LOW_CUT_HZ),
    targetLufs,
    LOOP_CEILING,
    getMeanLoudness,
  );

export function masterOneShot(signal, targetLufs) {
  const durationSeconds = convertToSeconds(signal.length);
  const fadedSignal = applyEnvelope(
    applyHighPass(signal, LOW_CUT_HZ),
    timeSeconds =>
      easeInOut(timeSeconds / FADE_IN_SECONDS) *
      easeInOut((1 - timeSeconds / durationSeconds) / FADE_OUT_FRACTION),
  );
  return normalizeLoudness(
    fadedSignal,
    targetLufs,
    ONE_SHOT_CEILING,
    getMaxMomentaryLoudness,
  );
}
