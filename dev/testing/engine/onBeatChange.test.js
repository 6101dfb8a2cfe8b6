import {getOnBeatChange} from './onBeatChange';
import {createLights} from './testEngine';

const createChange = (timeMs, brightnessDelta) => ({
  lightId: 'light-0',
  timeMs,
  brightnessDelta,
  fadeMs: 400,
});

test.each([
  ['counts a fall', [createChange(70, -80)], 80],
  ['ignores a change 71 ms from the beat', [createChange(71, 80)], 0],
  [
    'counts a fade until the next change',
    [createChange(0, 80), createChange(100, -20)],
    20,
  ],
])('%s', (title, changes, expectedChange) => {
  expect(getOnBeatChange(changes, [0], createLights(1))).toBe(expectedChange);
});

test('divides by two lights for each bridge', () => {
  const lights = createLights(5, {bridgeId: 'hue'});

  expect(getOnBeatChange([createChange(0, 80)], [0], lights)).toBe(40);
});
