import {getMean} from '../../../utils/statistics';
import {PITCH_COUNT, SEMITONES_PER_OCTAVE} from './spectra';
import {getCosineSimilarity} from './vectors';

// Below 220 Hz, adjacent semitones are not resolved.
const FIRST_PITCH = 2 * SEMITONES_PER_OCTAVE;
const FLOOR_TO_MEAN_RATIO = 0.3;
// A note lasts for the first lag, 186 ms. A machine's hum also lasts for the second.
const LAGS_STEPS = [2, 12];

/** Returns each pitch's log magnitude relative to its two neighbors. */
function listContrasts(pitches) {
  const floor = FLOOR_TO_MEAN_RATIO * getMean(pitches);
  const logs = pitches.map(magnitude => Math.log(magnitude + floor));
  const contrasts = [];
  for (let pitch = FIRST_PITCH; pitch < PITCH_COUNT - 1; pitch++) {
    contrasts.push(logs[pitch] - (logs[pitch - 1] + logs[pitch + 1]) / 2);
  }
  return contrasts;
}

/**
 * Measures how long spectral peaks hold their pitch: notes do, and speech glides.
 * Call the result once per step, with the semitone magnitudes.
 */
export function createTonalityMeter() {
  // The newest step comes first.
  const history = [];

  return function measureTonality(pitches) {
    history.unshift(listContrasts(pitches));
    history.splice(Math.max(...LAGS_STEPS) + 1);
    return LAGS_STEPS.map(lag =>
      history[lag] ? getCosineSimilarity(history[0], history[lag]) : 0,
    );
  };
}
