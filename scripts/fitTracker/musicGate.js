import {HOPS_PER_STEP, STEP_MS} from '../../src/engine/beat/tracker/resampler';
import {createStepAnalyzer} from '../../src/engine/beat/tracker/stepAnalyzer';
import {countSteps, getHopSpectra} from './examples';
import {fitLogisticRegression} from './logisticRegression';

const EXAMPLES_PER_CLASS = 300;
// Music does not repeat until it has played for a bar or so.
const FIRST_MUSIC_STEP = Math.round(2500 / STEP_MS);

function listFeatureRows(weights, example) {
  const rows = [];
  const {addSpectra} = createStepAnalyzer(weights, (_, row) => rows.push(row));
  for (let hop = 0; hop < HOPS_PER_STEP * countSteps(example); hop++) {
    addSpectra(getHopSpectra(example.spectra, hop));
  }
  return rows;
}

/** Returns the weights of `musicFeatures.js`, given the beat model's `weights`. */
export function fitMusicWeights(
  weights,
  {musicExamples, nonMusicExamples, sampler},
) {
  const drawRows = (examples, firstStep) =>
    Array.from({length: EXAMPLES_PER_CLASS}, () =>
      listFeatureRows(weights, sampler.drawItem(examples)).slice(firstStep),
    ).flat();
  return fitLogisticRegression(
    drawRows(musicExamples, FIRST_MUSIC_STEP),
    drawRows(nonMusicExamples, 0),
    sampler,
  );
}
