import {createTempoSmoother} from './tempoSmoother';

test.each([
  ['ignores jitter', [120.2, 121.1, 119.2], [120, 120, 120]],
  ['follows a new tempo', [120.2, 127.8], [120, 128]],
  ['reports a lost tempo', [120.2, null], [120, null]],
])('%s', (name, estimates, expectedTempos) => {
  const smoother = createTempoSmoother();

  const tempos = estimates.map((estimate, index) =>
    smoother.addEstimate(estimate, performance.now() + 1000 * (index + 1)),
  );

  expect(tempos).toEqual(expectedTempos);
});
