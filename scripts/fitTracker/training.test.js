import Alea from 'alea';
import {createDemoTrack} from '../../dev/demoTrack';
import {getSum} from '../../src/utils/statistics';
import {createExample, sampleExcerpt} from './examples';
import {computeGradients} from './gradients/modelGradient';
import {fitWeights} from './training';
import {createInitialWeights, mapWeights} from './weights';

const example = createExample(createDemoTrack({tempoBpm: 150}), 1, new Alea(1));
const excerpt = sampleExcerpt([example], new Alea(2));
const initialWeights = createInitialWeights(new Alea(3));

const computeLoss = weights => computeGradients(weights, excerpt).loss;

test.each(Object.keys(initialWeights))(
  'matches a finite difference in the gradient of the %s matrix',
  matrixName => {
    const random = new Alea(4);
    const weights = mapWeights(
      weight => weight + 0.05 * (random() - 0.5),
      initialWeights,
    );
    const direction = mapWeights(
      (_, name) => (name === matrixName ? 1e-7 * (random() - 0.5) : 0),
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
    random: new Alea(3),
    onStep: () => {},
  });

  expect(computeLoss(weights)).toBeLessThan(0.8 * computeLoss(initialWeights));
});
