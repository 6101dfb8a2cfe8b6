import {SOUND_SAMPLE_RATE} from '../../../src/constants/soundscapes';
import {easeInOut} from '../../../src/engine/effects/sceneHelpers/curves';
import {interpolateLinear} from '../../../src/utils/math';
import {addSignal, createSignal} from './signal';

// `context` is `{random, durationSeconds}`, where `random()` is uniform in [0, 1).

export const getUniform = ({random}, min, max) =>
  interpolateLinear(min, max, random());

export const getLogUniform = ({random}, min, max) =>
  min * (max / min) ** random();

export const createNoise = context =>
  createSignal(context.durationSeconds, () => getUniform(context, -1, 1));

/**
 * Returns a smooth random function of time with values from `min` to `max`.
 * Its period is `context.durationSeconds`.
 */
export function createRandomCurve(context, pointsPerSecond, min, max) {
  const pointCount = Math.max(
    2,
    Math.round(context.durationSeconds * pointsPerSecond),
  );
  const points = Array.from({length: pointCount}, () =>
    getUniform(context, min, max),
  );
  return timeSeconds => {
    const position = (timeSeconds / context.durationSeconds) * pointCount;
    const index = Math.floor(position);
    return interpolateLinear(
      points[index % pointCount],
      points[(index + 1) % pointCount],
      easeInOut(position - index),
    );
  };
}

/** Creates a Poisson train of impulses, most of them weak. */
export const createImpulses = (context, getRateHz) =>
  createSignal(context.durationSeconds, timeSeconds =>
    context.random() < getRateHz(timeSeconds) / SOUND_SAMPLE_RATE
      ? getUniform(context, -1, 1) ** 3
      : 0,
  );

/**
 * Sums `count` results of `createGrain()`, with log-uniform gains from
 * `minGain` to 1. Their offsets are uniform unless `getOffsetSeconds` is given.
 */
export function scatterGrains(
  context,
  {
    count,
    minGain,
    createGrain,
    getOffsetSeconds = () => getUniform(context, 0, context.durationSeconds),
  },
) {
  const signal = createSignal(context.durationSeconds);
  for (let index = 0; index < count; index++) {
    addSignal(signal, createGrain(), {
      offsetSeconds: getOffsetSeconds(index),
      gain: getLogUniform(context, minGain, 1),
    });
  }
  return signal;
}

/** Returns a `getOffsetSeconds` that spreads `count` grains nearly evenly. */
export const createJitteredGrid = (context, count, jitter) => index =>
  ((index + jitter * context.random()) * context.durationSeconds) / count;
