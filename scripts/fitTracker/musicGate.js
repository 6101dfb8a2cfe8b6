import {STEP_MS} from '../../src/engine/beat/tracker/resampler';
import {createStepAnalyzer} from '../../src/engine/beat/tracker/stepAnalyzer';
import {drawSpectra} from './excerpts';
import {fitLogisticRegression} from './logisticRegression';

const EXCERPTS_PER_CLASS = 600;
// Music does not repeat until it has played for a bar or so.
const FIRST_MUSIC_STEP = Math.round(2500 / STEP_MS);

function listFeatureRows(weights, spectra) {
  const rows = [];
  const {addSpectra} = createStepAnalyzer(weights, (_, row) => rows.push(row));
  spectra.forEach(addSpectra);
  return rows;
}

/** Returns the weights of `musicFeatures.js`, given the beat model's `weights`. */
export function fitMusicWeights(weights, dataSet, sampler) {
  const drawRows = (recordings, firstStep) =>
    Array.from({length: EXCERPTS_PER_CLASS}, () => {
      const spectra = drawSpectra(recordings, dataSet, sampler);
      return listFeatureRows(weights, spectra).slice(firstStep);
    }).flat();
  return fitLogisticRegression(
    drawRows(dataSet.music, FIRST_MUSIC_STEP),
    drawRows(dataSet.nonMusic, 0),
    sampler,
  );
}
