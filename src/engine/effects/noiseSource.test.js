import {createNoiseSource} from './noiseSource';

const listRandomValues = (noise, streamName) =>
  Array.from({length: 5000}, (_, index) => noise.getRandom(streamName, index));

test('returns values that do not depend on the order of calls', () => {
  const usedNoise = createNoiseSource(1);
  usedNoise.getRandom('other', 3);
  usedNoise.getRandom('stream', 9);

  expect(usedNoise.getRandom('stream', 5)).toBe(
    createNoiseSource(1).getRandom('stream', 5),
  );
});

test.each([
  ['seed', 2, 'stream'],
  ['stream name', 1, 'other'],
])('returns other values for another %s', (_, seed, streamName) => {
  expect(listRandomValues(createNoiseSource(seed), streamName)).not.toEqual(
    listRandomValues(createNoiseSource(1), 'stream'),
  );
});

test.each([0, 0.25, 0.5, 0.75, 1])(
  'has a uniform distribution at the quantile %d',
  quantile => {
    const values = listRandomValues(createNoiseSource(1), 'stream');

    expect(
      values.filter(value => value < quantile).length / values.length,
    ).toBeCloseTo(quantile, 1);
  },
);

test('returns smooth noise that is continuous in position', () => {
  const noise = createNoiseSource(1);

  expect(noise.getSmooth('stream', 4.001)).toBeCloseTo(
    noise.getSmooth('stream', 3.999),
    1,
  );
});

test('returns a different curve for each channel', () => {
  const noise = createNoiseSource(1);

  expect(noise.getSmooth('stream', 4, 0)).not.toBe(
    noise.getSmooth('stream', 4, 1),
  );
});
