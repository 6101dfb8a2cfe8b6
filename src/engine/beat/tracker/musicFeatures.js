import {clamp} from '../../../utils/math';
import {getMean} from '../../../utils/statistics';
import {createPeriodicityMeter} from './periodicity';
import {HOPS_PER_STEP, STEP_MS} from './resampler';
import {createRunningMean} from './runningStatistics';
import {BINS_PER_BAR} from './stateSpace';
import {createTonalityMeter} from './tonality';

const FAST_TIME_CONSTANT_STEPS = 1000 / STEP_MS;
const SLOW_TIME_CONSTANT_STEPS = 3000 / STEP_MS;
const RHYTHM_SCALE = 0.3;
const DYNAMICS_SCALE = 0.5;
const MAX_LOG_LIKELIHOOD = 2;
const MAX_LEVEL_DEVIATION = 3;

// Evidence saturates, so that no one measure outweighs the rest, and the end of
// a clear song is noticed as soon as that of a faint one.
const saturateValues = (values, scale) =>
  values.map(value => Math.tanh(value / scale));

/** Returns how well the previous posterior predicted this step. */
const getLogLikelihood = ({totalMass}) =>
  clamp(Math.log(totalMass), -MAX_LOG_LIKELIHOOD, MAX_LOG_LIKELIHOOD);

/** Returns the probabilities of the best tempo, and of its best bin. */
function measureConfidence({masses, tempoMasses}, {tempoIndex, probability}) {
  const startIndex = tempoIndex * BINS_PER_BAR;
  const binMasses = masses.subarray(startIndex, startIndex + BINS_PER_BAR);
  return [
    probability,
    Math.max.apply(null, binMasses) / tempoMasses[tempoIndex],
  ];
}

/** Speech has pauses, so its levels vary more, and are mostly below their mean. */
function measureDynamics({features}) {
  const deviations = features.levels.map(level =>
    clamp(level, -MAX_LEVEL_DEVIATION, MAX_LEVEL_DEVIATION),
  );
  const meanDeviation = getMean(deviations);
  return [
    meanDeviation,
    Math.abs(meanDeviation),
    getMean(deviations.map(Math.abs)),
  ];
}

/**
 * Measures what tells music from other sound, averaged over two time scales.
 * Call the result once per step. Its last feature is 1, for the bias.
 */
export function createMusicFeatures() {
  const measureFlux = createPeriodicityMeter(FAST_TIME_CONSTANT_STEPS);
  const measureEmbeddings = createPeriodicityMeter(FAST_TIME_CONSTANT_STEPS);
  const measureTonality = createTonalityMeter();
  const smoothTonality = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const smoothLikelihood = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const smoothConfidence = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const smoothDynamics = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const updateSlowMeans = createRunningMean(SLOW_TIME_CONSTANT_STEPS);

  return function extractMusicFeatures({hops, posterior, tempoPeak}, pitches) {
    const fluxes = hops.map(hop => hop.features.flux);
    const embeddings = hops.map(hop => hop.embedding);
    const rhythm = measureFlux(fluxes, tempoPeak.periodHops).concat(
      measureEmbeddings(embeddings, tempoPeak.periodHops),
      smoothLikelihood([getLogLikelihood(posterior)]),
    );
    const dynamics = smoothDynamics(measureDynamics(hops[HOPS_PER_STEP - 1]));
    const fastMeans = saturateValues(rhythm, RHYTHM_SCALE).concat(
      smoothConfidence(measureConfidence(posterior, tempoPeak)),
      saturateValues(dynamics, DYNAMICS_SCALE),
      smoothTonality(measureTonality(pitches)),
    );
    return fastMeans.concat(updateSlowMeans(fastMeans), [1]);
  };
}
