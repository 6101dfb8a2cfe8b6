import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
  PERIODS_HOPS,
} from '../../../src/engine/beat/tracker/stateSpace';
import {clamp} from '../../../src/utils/math';

// Credit falls linearly from 1 at the `full` error to 0 at the `none` error.
const TEMPO_ERROR_OCTAVES = {full: 0.07, none: 0.13};
const TIMING_ERROR_HOPS = {full: 1, none: 3};
const OCTAVE_ERROR_CREDIT = 0.05;

const getErrorCredit = (error, {full, none}) =>
  clamp((none - Math.abs(error)) / (none - full), 0, 1);

/**
 * Lists the states that agree with `label` as `{tempoIndex, stateIndex, credit,
 * isBarCorrect}`. `credit` is above 0 and at most 1, and ignores the bar.
 */
export function listCreditedStates(label) {
  const states = [];
  PERIODS_HOPS.forEach((periodHops, tempoIndex) => {
    const logRatio = Math.log2(periodHops / label.periodHops);
    // 1 at half the annotated tempo, and -1 at double.
    const octave = clamp(Math.round(logRatio), -1, 1);
    const tempoCredit =
      (octave === 0 ? 1 : OCTAVE_ERROR_CREDIT) *
      getErrorCredit(logRatio - octave, TEMPO_ERROR_OCTAVES);
    if (tempoCredit === 0) {
      return;
    }
    // Positions are compared in cycles of the faster of the two tempos.
    const cycleHops = Math.min(periodHops, label.periodHops);
    const labelCycles = label.position * (octave < 0 ? 2 : 1);
    for (let bin = 0; bin < BINS_PER_BAR; bin++) {
      const cycles = (bin / BINS_PER_BEAT) * (octave > 0 ? 2 : 1) - labelCycles;
      const wholeCycles = Math.round(cycles);
      const errorHops = (cycles - wholeCycles) * cycleHops;
      const credit = tempoCredit * getErrorCredit(errorHops, TIMING_ERROR_HOPS);
      if (credit > 0) {
        states.push({
          tempoIndex,
          stateIndex: tempoIndex * BINS_PER_BAR + bin,
          credit,
          isBarCorrect: octave === 0 && wholeCycles % label.cycleLength === 0,
        });
      }
    }
  });
  return states;
}
