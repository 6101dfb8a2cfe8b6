import {createBeatModel} from './beatModel';
import {createMusicFeatures} from './musicFeatures';
import {createOnsetFeatures} from './onsetFeatures';

/**
 * Runs the stages that the app shares with the fit of the music gate.
 * @param {(modelState: object, musicFeatures: number[]) => void} onStep
 */
export function createStepAnalyzer(weights, onStep) {
  const extractFeatures = createOnsetFeatures();
  const extractMusicFeatures = createMusicFeatures();
  let pitches = null;
  const {addFeatures, autocorrelations} = createBeatModel(weights, modelState =>
    onStep(modelState, extractMusicFeatures(modelState, pitches)),
  );

  /** Call once per hop, with the result of `measureSpectra`. */
  function addSpectra(spectra) {
    pitches = spectra.pitches ?? pitches;
    addFeatures(extractFeatures(spectra));
  }

  return {addSpectra, autocorrelations};
}
