import {predictNextBeat} from './beatPrediction';
import {refinePeriod} from './periodRefinement';
import {HOP_MS} from './resampler';
import {createStepAnalyzer} from './stepAnalyzer';
import {getDotProduct} from './vectors';
import weights from './weights.json';

// Log-odds of music.
const MUSIC_THRESHOLDS = {on: 1.5, off: -2};
const BAR_PROBABILITY_THRESHOLDS = {on: 0.75, off: 0.5};

const applyHysteresis = (isOn, value, {on, off}) => value > (isOn ? off : on);

/** Predicts beats and bars. docs/beat-tracking.md describes the stages. */
export function createBeatTracker() {
  const {addSpectra, autocorrelations} = createStepAnalyzer(
    weights,
    handleStep,
  );
  let modelState = null;
  let isMusic = false;
  let isBarConfident = false;

  function handleStep(nextModelState, musicFeatures) {
    modelState = nextModelState;
    const musicScore = getDotProduct(weights.music, musicFeatures, 0);
    isMusic = applyHysteresis(isMusic, musicScore, MUSIC_THRESHOLDS);
  }

  /**
   * Returns the most probable first beat after `earliestMs`. At least one step
   * must have been analyzed, and `stepEndMs` is the end of the last.
   * @returns {{timeMs: number, periodMs: number, probability: number,
   *   barPosition: number, isBarConfident: boolean}}
   */
  function predictBeat(earliestMs, stepEndMs) {
    const beat = predictNextBeat(modelState, (earliestMs - stepEndMs) / HOP_MS);
    isBarConfident = applyHysteresis(
      isBarConfident,
      beat.barProbability,
      BAR_PROBABILITY_THRESHOLDS,
    );
    return {
      timeMs: stepEndMs + beat.timeHops * HOP_MS,
      periodMs: refinePeriod(beat.periodHops, autocorrelations) * HOP_MS,
      probability: beat.probability,
      barPosition: beat.barPosition,
      isBarConfident,
    };
  }

  return {addSpectra, predictBeat, isMusic: () => isMusic};
}
