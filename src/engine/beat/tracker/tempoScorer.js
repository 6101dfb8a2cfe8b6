import {getSum} from '../../../utils/statistics';
import {createAutocorrelation} from './autocorrelation';
import {PERIODS_HOPS, standardizeTempo, TEMPO_RATIO} from './stateSpace';
import {getDotProduct, multiplyMatrix} from './vectors';

const UPDATE_INTERVAL_HOPS = 16;
// In a step, hop 0 measures pitches, hop 1 filters and hop 3 scores positions.
const FIRST_UPDATE_HOP = 2;
/** A likelihood is applied on every step, so its score is scaled down. */
export const TEMPO_LIKELIHOOD_SCALE = 0.04;
const PERIOD_MULTIPLES = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 3 / 2, 2, 3, 4];
const PRIOR_TERM_COUNT = 2;

/** Returns a triangular window around `centerLag` that spans adjacent tempos. */
function createLagWindow(centerLag) {
  const radius = Math.max(1, centerLag * (TEMPO_RATIO - 1));
  const startLag = Math.ceil(centerLag - radius);
  const heights = [];
  for (let lag = startLag; lag < centerLag + radius; lag++) {
    heights.push(radius - Math.abs(lag - centerLag));
  }
  const area = getSum(heights);
  return {startLag, lagWeights: heights.map(height => height / area)};
}

/** For each tempo, one lag window per multiple of its period. */
export const LAG_WINDOWS = PERIODS_HOPS.map(periodHops =>
  PERIOD_MULTIPLES.map(multiple => createLagWindow(multiple * periodHops)),
);
export const LAG_COUNT = Math.max(
  ...LAG_WINDOWS.flat().map(
    ({startLag, lagWeights}) => startLag + lagWeights.length,
  ),
);

/**
 * Returns a tempo's features: each accent's autocorrelation at multiples of the
 * period, then the two terms of a quadratic prior in log tempo.
 */
function listTempoFeatures(autocorrelations, tempoIndex) {
  const features = [];
  autocorrelations.forEach(({correlations}) => {
    LAG_WINDOWS[tempoIndex].forEach(({startLag, lagWeights}) => {
      features.push(getDotProduct(lagWeights, correlations, startLag));
    });
  });
  const logTempo = standardizeTempo(tempoIndex);
  features.push(logTempo, logTempo ** 2);
  return features;
}

export const countTempoFeatures = accentCount =>
  accentCount * PERIOD_MULTIPLES.length + PRIOR_TERM_COUNT;

export const isTempoUpdateHop = hopIndex =>
  hopIndex % UPDATE_INTERVAL_HOPS === FIRST_UPDATE_HOP;

/**
 * Scores each tempo with two log-linear models of its features. The forward
 * filter accumulates `likelihood`; `salience` weights its result once.
 */
export function createTempoScorer(weights) {
  const autocorrelations = weights.accent.map(() =>
    createAutocorrelation(LAG_COUNT),
  );
  let hopIndex = 0;
  let tempoScores = null;

  function scoreTempo(tempoIndex) {
    const features = listTempoFeatures(autocorrelations, tempoIndex);
    const [likelihoodScore, salienceScore] = multiplyMatrix(
      weights.tempo,
      features,
    );
    return {
      features,
      likelihood: Math.exp(TEMPO_LIKELIHOOD_SCALE * likelihoodScore),
      salience: Math.exp(salienceScore),
    };
  }

  /** Call once per hop. Returns `{likelihood, salience}` per tempo. */
  function scoreTempos(accents) {
    accents.forEach((accent, index) =>
      autocorrelations[index].addValue(accent),
    );
    if (isTempoUpdateHop(hopIndex)) {
      tempoScores = PERIODS_HOPS.map((_, tempoIndex) => scoreTempo(tempoIndex));
    }
    hopIndex += 1;
    return tempoScores;
  }

  return {scoreTempos, autocorrelations};
}
