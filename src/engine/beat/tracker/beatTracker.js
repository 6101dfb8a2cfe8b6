import {createBeatModel} from './beatModel';
import {predictNextBeat} from './beatPrediction';
import {createMusicFeatures} from './musicFeatures';
import {createOnsetFeatures} from './onsetFeatures';
import {refinePeriod} from './periodRefinement';
import {HOP_MS} from './resampler';
import {getDotProduct} from './vectors';
import weights from './weights.json';

// Log-odds of music.
const MUSIC_THRESHOLDS = {on: 1, off: -2};
const BAR_PROBABILITY_THRESHOLDS = {on: 0.75, off: 0.5};

const applyHysteresis = (isOn, value, {on, off}) => value > (isOn ? off : on);

/** Predicts beats and bars. docs/beat-tracking.md describes the stages. */
export function createBeatTracker() {
  const {extractFeatures} = createOnsetFeatures();
  const {addFeatures, autocorrelations} = createBeatModel(weights, handleStep);
  const extractMusicFeatures = createMusicFeatures();
  let modelState = null;
  let isMusic = false;
  let isBarConfident = false;

  function handleStep(nextModelState) {
    modelState = nextModelState;
    const musicScore = getDotProduct(
      weights.music,
      extractMusicFeatures(modelState),
      0,
    );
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

  return {
    /** Call once per hop, with the result of `measureSpectra`. */
    addSpectra: spectra => addFeatures(extractFeatures(spectra)),
    predictBeat,
    isMusic: () => isMusic,
  };
}
