import {createDemoTrack} from '../../dev/demoTrack';
import {getSum} from '../../src/utils/statistics';
import {analyzeSamples, resampleSignal} from './examples';
import {drawExcerpt} from './excerpts';
import {computeGradients} from './gradients/modelGradient';
import {createSampler} from './sampling';
import {fitWeights} from './training';
import {createInitialWeights, mapWeights} from './weights';

const track = createDemoTrack({tempoBpm: 150});
const example = {
  spectra: analyzeSamples(resampleSignal(track)),
  beatTimesSeconds: track.beatTimesSeconds,
  barPositions: track.beatTimesSeconds.map((_, index) => index % 4),
};
const excerpt = drawExcerpt(example, createSampler(2));
const initialWeights = createInitialWeights(createSampler(3));

const computeLoss = weights => computeGradients(weights, excerpt).loss;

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

    const {gradients} = computeGradients(weights, excerpt);

    const products = mapWeights(
      (gradient, delta) => gradient * delta,
      gradients,
      direction,
    );
    expect(getSum(products[matrixName].flat()) / expected).toBeCloseTo(1, 3);
  },
);

test('lowers the loss on its training example', () => {
  const weights = fitWeights([example], {
    stepCount: 10,
    sampler: createSampler(3),
    onStep: () => {},
  });

  expect(computeGradients(weights, excerpt).posteriorLoss).toBeLessThan(
    0.8 * computeGradients(initialWeights, excerpt).posteriorLoss,
  );
});
