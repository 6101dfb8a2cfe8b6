import {createDemoTrack} from '../../dev/demoTrack';
import {repeatTrack} from '../../dev/testing/beat/signals';
import {getSum} from '../../src/utils/statistics';
import {createBeatGrid} from './beatGrid';
import {computeGradients} from './gradients/modelGradient';
import {createWhiteNoiseRecording, resampleSignal} from './recordings';
import {createSampler} from './sampling';
import {analyzeSamples} from './spectrograms';
import {drawExample, fitWeights} from './training';
import {createInitialWeights, mapWeights} from './weights';

const track = repeatTrack(createDemoTrack({tempoBpm: 150}), 3);
const recording = {
  weight: 1,
  spectrogram: analyzeSamples(resampleSignal(track)),
  beatGrid: createBeatGrid({
    beatTimesSeconds: track.beatTimesSeconds,
    barPositions: track.beatTimesSeconds.map((_, index) => index % 4),
  }),
};
const dataSet = {
  music: [recording],
  nonMusic: [],
  crowds: [],
  whiteNoise: createWhiteNoiseRecording(),
};
const {features, getLabel} = drawExample(dataSet, createSampler(2));
const example = {features: features.slice(0, 200), getLabel};
const initialWeights = createInitialWeights(
  features[0].inputs.length,
  createSampler(3),
);

const computeLoss = weights => computeGradients(weights, example).loss;

test.each(Object.keys(initialWeights))(
  'matches a finite difference in the gradient of the %s matrix',
  matrixName => {
    const {drawNoise} = createSampler(4);
    const weights = mapWeights(
      weight => weight + 0.025 * drawNoise(),
      initialWeights,
    );
    const direction = mapWeights(
      (weight, _, name) => (name === matrixName ? 1e-7 * drawNoise() : 0),
      weights,
    );
    const shiftWeights = sign =>
      mapWeights((weight, delta) => weight + sign * delta, weights, direction);
    const expected =
      (computeLoss(shiftWeights(1)) - computeLoss(shiftWeights(-1))) / 2;

    const {gradients} = computeGradients(weights, example);

    const products = mapWeights(
      (gradient, delta) => gradient * delta,
      gradients,
      direction,
    );
    expect(getSum(products[matrixName].flat()) / expected).toBeCloseTo(1, 3);
  },
);

test('lowers the loss on the music that it fits', () => {
  const weights = fitWeights(dataSet, {
    stepCount: 2,
    sampler: createSampler(3),
    onStep: () => {},
  });

  expect(computeLoss(weights)).toBeLessThan(computeLoss(initialWeights));
});
