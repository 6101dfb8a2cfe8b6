import {
  CONTEXT_NETWORK,
  ONSET_NETWORK,
} from '../../src/engine/beat/tracker/networkLayouts';
import {SIXTEENTHS_PER_BAR} from '../../src/engine/beat/tracker/positionScorer';
import {HOPS_PER_STEP} from '../../src/engine/beat/tracker/resampler';
import {BINS_PER_BEAT} from '../../src/engine/beat/tracker/stateSpace';
import {countTempoFeatures} from '../../src/engine/beat/tracker/tempoScorer';
import {createZeroVector} from '../../src/engine/beat/tracker/vectors';
import {AUXILIARY_OUTPUTS} from './losses/positionLoss';

const ONSET_UNIT_COUNT = 24;
const CONTEXT_UNIT_COUNT = 32;
const ACCENT_COUNT = 4;
// A likelihood and a salience.
const TEMPO_OUTPUT_COUNT = 2;

const createZeroMatrix = (rowCount, columnCount) =>
  Array.from({length: rowCount}, () => createZeroVector(columnCount));

/** Returns untrained weights: random inner layers, and outputs that are zero. */
export function createInitialWeights(inputCount, sampler) {
  const createRandomMatrix = (rowCount, columnCount) =>
    createZeroMatrix(rowCount, columnCount).map(row =>
      row.map(() => sampler.drawNoise() / Math.sqrt(columnCount)),
    );
  const createNetwork = ({inputName, layers}, unitCount, columnCount) => ({
    // The last column holds the biases.
    [inputName]: createRandomMatrix(unitCount, columnCount + 1),
    ...Object.fromEntries(
      layers.map(({name, lags}) => [
        name,
        createRandomMatrix(unitCount, lags.length * unitCount),
      ]),
    ),
  });
  const stepInputCount = HOPS_PER_STEP * ONSET_UNIT_COUNT;
  const tempoInputCount = countTempoFeatures(ACCENT_COUNT);
  const {hopPhase, stepPhase, stepBar} = AUXILIARY_OUTPUTS;
  return {
    ...createNetwork(ONSET_NETWORK, ONSET_UNIT_COUNT, inputCount),
    ...createNetwork(CONTEXT_NETWORK, CONTEXT_UNIT_COUNT, stepInputCount),
    accent: createRandomMatrix(ACCENT_COUNT, ONSET_UNIT_COUNT),
    tempo: createZeroMatrix(TEMPO_OUTPUT_COUNT, tempoInputCount),
    hopBeat: createZeroMatrix(BINS_PER_BEAT, ONSET_UNIT_COUNT),
    beat: createZeroMatrix(BINS_PER_BEAT, CONTEXT_UNIT_COUNT),
    beatSlope: createZeroMatrix(BINS_PER_BEAT, CONTEXT_UNIT_COUNT),
    bar: createZeroMatrix(SIXTEENTHS_PER_BAR, CONTEXT_UNIT_COUNT),
    barSlope: createZeroMatrix(SIXTEENTHS_PER_BAR, CONTEXT_UNIT_COUNT),
    hopPhase: createZeroMatrix(hopPhase.binCount, ONSET_UNIT_COUNT),
    stepPhase: createZeroMatrix(stepPhase.binCount, CONTEXT_UNIT_COUNT),
    stepBar: createZeroMatrix(stepBar.binCount, CONTEXT_UNIT_COUNT),
  };
}

export const omitMatrices = (weights, names) =>
  Object.fromEntries(
    Object.entries(weights).filter(([name]) => !names.includes(name)),
  );

/**
 * Maps one or two sets of weights element by element. `combine` receives one
 * value from each set, then the name of their matrix.
 */
export function mapWeights(combine, firstSet, secondSet = firstSet) {
  const result = {};
  for (const [name, matrix] of Object.entries(firstSet)) {
    result[name] = matrix.map((row, rowIndex) => {
      const secondRow = secondSet[name][rowIndex];
      return row.map((value, index) => combine(value, secondRow[index], name));
    });
  }
  return result;
}
