import {applyHysteresis} from '../hysteresis';
import {FILTER_DELAY_HOPS} from './beatModel';
import {predictNextBeat} from './beatPrediction';
import {refinePeriod} from './periodRefinement';
import {HOP_MS} from './resampler';
import {createStepAnalyzer} from './stepAnalyzer';
import {getDotProduct} from './vectors';
import weights from './weights.json';

// Log-odds of music.
const MUSIC_THRESHOLDS = {on: 1.25, off: -2.5};
const BAR_PROBABILITY_THRESHOLDS = {on: 0.75, off: 0.5};

/**
 * Predicts beats and bars. docs/beat-tracking.md describes the stages.
 * @param {() => void} onUpdate Called once per step, when the prediction changes.
 */
export function createBeatTracker(onUpdate) {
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
    onUpdate();
  }

  /**
   * Returns the most probable first beat after `earliestMs`. `updateMs` is the
   * time in the audio of the last `onUpdate`, which must have been called.
   * @returns {{timeMs: number, periodMs: number, probability: number,
   *   barPosition: number, isBarConfident: boolean}}
   */
  function predictBeat(earliestMs, updateMs) {
    const stepEndMs = updateMs - FILTER_DELAY_HOPS * HOP_MS;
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
