import {FEATURE_COUNT} from '../../src/engine/beat/tracker/onsetFeatures';
import {PHASE_BIN_COUNT} from '../../src/engine/beat/tracker/stateSpace';
import {countTempoFeatures} from '../../src/engine/beat/tracker/tempoScorer';
import {createZeroVector} from '../../src/engine/beat/tracker/vectors';

const HIDDEN_UNIT_COUNT = 16;
const ACCENT_COUNT = 3;
// A likelihood and a salience.
const TEMPO_OUTPUT_COUNT = 2;

const createZeroMatrix = (rowCount, columnCount) =>
  Array.from({length: rowCount}, () => createZeroVector(columnCount));

/** Returns untrained weights: random inner layers, and outputs that are zero. */
export function createInitialWeights(random) {
  const createRandomMatrix = (rowCount, columnCount) =>
    createZeroMatrix(rowCount, columnCount).map(row =>
      row.map(() => (2 * random() - 1) / Math.sqrt(columnCount)),
    );
  return {
    hidden: createRandomMatrix(HIDDEN_UNIT_COUNT, FEATURE_COUNT),
    residual: createRandomMatrix(HIDDEN_UNIT_COUNT, 2 * HIDDEN_UNIT_COUNT),
    accent: createRandomMatrix(ACCENT_COUNT, HIDDEN_UNIT_COUNT),
    phase: createZeroMatrix(PHASE_BIN_COUNT, HIDDEN_UNIT_COUNT),
    tempo: createZeroMatrix(
      TEMPO_OUTPUT_COUNT,
      countTempoFeatures(ACCENT_COUNT),
    ),
  };
}

/**
 * Maps one or more sets of weights element by element. `combine` receives one
 * value from each set, then the name of their matrix.
 */
export function mapWeights(combine, ...weightSets) {
  const result = {};
  for (const [name, matrix] of Object.entries(weightSets[0])) {
    result[name] = matrix.map((row, rowIndex) =>
      row.map((_, columnIndex) =>
        combine(
          ...weightSets.map(set => set[name][rowIndex][columnIndex]),
          name,
        ),
      ),
    );
  }
  return result;
}
