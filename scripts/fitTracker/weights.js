import {FEATURE_COUNT} from '../../src/engine/beat/tracker/onsetFeatures';
import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
} from '../../src/engine/beat/tracker/stateSpace';
import {countTempoFeatures} from '../../src/engine/beat/tracker/tempoScorer';
import {createZeroVector} from '../../src/engine/beat/tracker/vectors';

const UNIT_COUNT = 24;
const ACCENT_COUNT = 3;
const TEMPO_FEATURE_COUNT = countTempoFeatures(ACCENT_COUNT);
// A likelihood and a salience.
const TEMPO_OUTPUT_COUNT = 2;

const createZeroMatrix = (rowCount, columnCount) =>
  Array.from({length: rowCount}, () => createZeroVector(columnCount));

/** Returns untrained weights: random inner layers, and outputs that are zero. */
export function createInitialWeights(sampler) {
  const createRandomMatrix = (rowCount, columnCount) =>
    createZeroMatrix(rowCount, columnCount).map(row =>
      row.map(() => sampler.drawNoise() / Math.sqrt(columnCount)),
    );
  return {
    hidden: createRandomMatrix(UNIT_COUNT, FEATURE_COUNT),
    residual: createRandomMatrix(UNIT_COUNT, 2 * UNIT_COUNT),
    accent: createRandomMatrix(ACCENT_COUNT, UNIT_COUNT),
    beat: createZeroMatrix(BINS_PER_BEAT, UNIT_COUNT),
    bar: createZeroMatrix(BINS_PER_BAR, UNIT_COUNT),
    tempo: createZeroMatrix(TEMPO_OUTPUT_COUNT, TEMPO_FEATURE_COUNT),
    // Only `phaseLoss.js` uses this matrix.
    phase: createZeroMatrix(BINS_PER_BEAT, UNIT_COUNT),
  };
}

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
