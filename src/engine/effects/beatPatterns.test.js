import {getAutoPattern, getPatternStep} from './beatPatterns';

const listIndices = count => [...Array(count).keys()];

const listPulsedLights = (pattern, lightCount) =>
  listIndices(4).map(beatIndex =>
    listIndices(lightCount)
      .filter(
        lightIndex =>
          getPatternStep(pattern, {beatIndex, lightIndex, lightCount}).isPulsed,
      )
      .join(' '),
  );

test.each([
  ['pulse', 3, ['0 1 2', '0 1 2', '0 1 2', '0 1 2']],
  ['chase', 3, ['0', '1', '2', '0']],
  ['chase', 12, ['0 4 8', '1 5 9', '2 6 10', '3 7 11']],
  ['alternate', 5, ['0 2 4', '1 3', '0 2 4', '1 3']],
])(
  '%s with %i lights pulses the lights %j',
  (pattern, lightCount, expectedLights) => {
    expect(listPulsedLights(pattern, lightCount)).toEqual(expectedLights);
  },
);

test.each([
  ['chase', 0.2],
  ['alternate', 0.5],
  ['pulse', 0.8],
])('Auto selects %s at loudness %d', (expectedPattern, loudness) => {
  expect(getAutoPattern('pulse', 16, loudness)).toBe(expectedPattern);
});

test('Auto changes only on every 16th beat', () => {
  const changeIndices = listIndices(40).filter(
    beatIndex => getAutoPattern('pulse', beatIndex, 0) !== 'pulse',
  );

  expect(changeIndices).toEqual([0, 16, 32]);
});
