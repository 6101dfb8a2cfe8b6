import {PATTERNS} from './beatPatterns';

const listIndices = count => [...Array(count).keys()];

const listPeakLights = (pattern, lightCount) =>
  listIndices(4).map(stepIndex =>
    listIndices(lightCount)
      .filter(
        lightIndex =>
          PATTERNS[pattern].getLevel({
            stepIndex,
            lightIndex,
            lightCount,
            canPulse: true,
          }) === 1,
      )
      .join(' '),
  );

test.each([
  ['pulse', 3, ['0 1 2', '0 1 2', '0 1 2', '0 1 2']],
  ['chase', 3, ['0', '1', '2', '0']],
  ['chase', 12, ['0 4 8', '1 5 9', '2 6 10', '3 7 11']],
  ['alternate', 5, ['0 2 4', '1 3', '0 2 4', '1 3']],
  ['wave', 5, ['0', '1', '2', '3']],
  ['sparkle', 5, ['0 4', '2', '0 4', '3']],
])(
  '%s with %i lights peaks on the lights %j',
  (pattern, lightCount, expectedLights) => {
    expect(listPeakLights(pattern, lightCount)).toEqual(expectedLights);
  },
);

test('gives the neighbors of the crest of Wave an intermediate level', () => {
  const levels = listIndices(4).map(lightIndex =>
    PATTERNS.wave.getLevel({stepIndex: 1, lightIndex, lightCount: 4}),
  );

  expect(levels).toEqual([0.5, 1, 0.5, 0]);
});
