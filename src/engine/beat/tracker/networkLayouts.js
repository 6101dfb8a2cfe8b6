import {getSum} from '../../../utils/statistics';
import {HOPS_PER_STEP} from './resampler';
import {LONG_TIME_CONSTANT_HOPS} from './runningStatistics';

/** Runs once per hop. It identifies a sound from the three hops on either side. */
export const ONSET_NETWORK = {
  inputName: 'onsetInput',
  layers: [1, 2].map(lag => ({name: `onset${lag}`, lags: [lag, 0, 2 * lag]})),
  meanTimeConstant: LONG_TIME_CONSTANT_HOPS,
};

/** Runs once per step. It relates the step's sounds to those of the last 3 s. */
export const CONTEXT_NETWORK = {
  inputName: 'contextInput',
  layers: [1, 2, 4, 8, 16].map(lag => ({
    name: `context${lag}`,
    lags: [0, lag],
  })),
  meanTimeConstant: LONG_TIME_CONSTANT_HOPS / HOPS_PER_STEP,
};

/** A sound takes one hop to reach the features, and more to pass each layer. */
export const ONSET_DELAY_HOPS =
  1 + getSum(ONSET_NETWORK.layers.map(({lags}) => lags[0]));
