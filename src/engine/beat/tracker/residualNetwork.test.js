import {createResidualNetwork} from './residualNetwork';

// The input layer is the identity. The residual layer's first unit reads the
// first element at lag 2, and its second unit the negative of that.
const WEIGHTS = {
  input: [
    [1, 0],
    [0, 1],
  ],
  residual: [
    [0, 0, 1, 0],
    [0, 0, -1, 0],
  ],
};
const LAYOUT = {
  inputName: 'input',
  layers: [{name: 'residual', lags: [0, 2]}],
  meanTimeConstant: 4,
};

function computeResults(values) {
  const computeEmbedding = createResidualNetwork(WEIGHTS, LAYOUT);
  return values.map(value => computeEmbedding([value, 0]));
}

const listResiduals = (results, unit) =>
  results.map(({activations}) => activations.residual.residuals[unit]);

test('delays the input of a layer by its lag', () => {
  expect(listResiduals(computeResults([5, 0, 0, 0]), 0)).toEqual([0, 0, 5, 0]);
});

test('rectifies a negative residual to 0', () => {
  expect(listResiduals(computeResults([5, 0, 0, 0]), 1)).toEqual([0, 0, 0, 0]);
});

test('embeds a constant input as 0', () => {
  const {embedding} = computeResults(new Array(50).fill(5)).at(-1);

  expect(embedding[0]).toBeCloseTo(0);
});
