import {
  STATE_COUNT,
  STATE_PHASES,
  TEMPOS,
} from '../../src/engine/beat/tracker/stateSpace';
import {clamp} from '../../src/utils/math';

// Credit falls linearly from 1 at the `full` error to 0 at the `none` error.
const TEMPO_ERROR_OCTAVES = {full: 0.07, none: 0.13};
const TIMING_ERROR_HOPS = {full: 1, none: 3};
const OCTAVE_ERROR_CREDIT = 0.05;
// The lights pulse on every second beat of a shorter period (185 BPM), so there
// half the tempo is as good as the annotated one.
const MIN_PULSED_PERIOD_HOPS = 14;
// Bounds the loss, so that an ambiguous annotation cannot dominate the fit.
const MIN_CREDIT = 0.01;

const getErrorCredit = (error, {full, none}) =>
  clamp((none - Math.abs(error)) / (none - full), 0, 1);

/** `octave` is 1 at half the annotated tempo, and -1 at double. */
function getOctaveCredit(octave, label) {
  const isAcceptedHalfTempo =
    octave === 1 && label.periodHops < MIN_PULSED_PERIOD_HOPS;
  if (octave === 0 || isAcceptedHalfTempo) {
    return 1;
  }
  return Math.abs(octave) === 1 ? OCTAVE_ERROR_CREDIT : 0;
}

/** Returns how well each state agrees with `label`, from 0 to 1. */
function listStateCredits(label) {
  const credits = new Float64Array(STATE_COUNT);
  for (const {periodHops, startIndex, endIndex} of TEMPOS) {
    const logRatio = Math.log2(periodHops / label.periodHops);
    const octave = Math.round(logRatio);
    const tempoCredit =
      getOctaveCredit(octave, label) *
      getErrorCredit(logRatio - octave, TEMPO_ERROR_OCTAVES);
    if (tempoCredit === 0) {
      continue;
    }
    // Phases are compared in cycles of the faster of the two tempos.
    const cycleHops = Math.min(periodHops, label.periodHops);
    const labelCycles = label.phase * (octave < 0 ? 2 : 1);
    for (let index = startIndex; index < endIndex; index++) {
      const cycles = STATE_PHASES[index] * (octave > 0 ? 2 : 1) - labelCycles;
      const errorHops = (cycles - Math.round(cycles)) * cycleHops;
      credits[index] =
        tempoCredit * getErrorCredit(errorHops, TIMING_ERROR_HOPS);
    }
  }
  return credits;
}

/**
 * Returns one hop's loss, the negative log of the expected credit under the
 * salience-weighted posterior, with its gradient for each state's mass and for
 * each tempo's log salience.
 */
export function computeHopLoss({posterior: {masses}, tempoScores}, label) {
  const credits = listStateCredits(label);
  let totalMass = 0;
  let creditedMass = 0;
  TEMPOS.forEach(({startIndex, endIndex}, tempoIndex) => {
    const {salience} = tempoScores[tempoIndex];
    for (let index = startIndex; index < endIndex; index++) {
      totalMass += salience * masses[index];
      creditedMass += salience * masses[index] * credits[index];
    }
  });
  const expectedCredit = creditedMass / totalMass;

  const massGradients = new Float64Array(STATE_COUNT);
  const salienceGradients = TEMPOS.map(({startIndex, endIndex}, tempoIndex) => {
    const scale =
      tempoScores[tempoIndex].salience /
      totalMass /
      (expectedCredit + MIN_CREDIT);
    let salienceGradient = 0;
    for (let index = startIndex; index < endIndex; index++) {
      massGradients[index] = scale * (expectedCredit - credits[index]);
      salienceGradient += massGradients[index] * masses[index];
    }
    return salienceGradient;
  });
  return {
    loss: -Math.log(expectedCredit + MIN_CREDIT),
    massGradients,
    salienceGradients,
  };
}
