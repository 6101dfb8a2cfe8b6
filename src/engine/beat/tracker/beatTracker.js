import {createBandSpectrum} from './bandSpectrum';
import {createBeatModel} from './beatModel';
import {predictNextBeat} from './beatPrediction';
import {createOnsetFeatures} from './onsetFeatures';
import {refinePeriod} from './periodRefinement';
import {createResampler, HOP_MS} from './resampler';
import weights from './weights.json';

/** Predicts beats from audio. docs/beat-tracking.md describes the steps. */
export function createBeatTracker(sampleRate) {
  const {measureBands} = createBandSpectrum();
  const {extractFeatures} = createOnsetFeatures();
  const {processFeatures, autocorrelations} = createBeatModel(weights);
  let modelState = null;
  let hopEndMs = 0;

  const resampler = createResampler(sampleRate, hop => {
    modelState = processFeatures(extractFeatures(measureBands(hop)));
  });

  /** Analyzes the next consecutive `samples`, whose last one was at `endMs`. */
  function addSamples(samples, endMs) {
    resampler.addSamples(samples);
    hopEndMs = endMs - resampler.getPendingMs();
  }

  /**
   * Returns the most probable first beat after `earliestMs`. At least one hop
   * must have been analyzed.
   * @returns {{timeMs: number, periodMs: number, probability: number}}
   */
  function predictBeat(earliestMs) {
    const beat = predictNextBeat(modelState, (earliestMs - hopEndMs) / HOP_MS);
    return {
      timeMs: hopEndMs + beat.timeHops * HOP_MS,
      periodMs: refinePeriod(beat.periodHops, autocorrelations) * HOP_MS,
      probability: beat.probability,
    };
  }

  return {addSamples, predictBeat};
}
