import {createLights} from './testEngine';
import {getMaxFlashCount} from './writeAnalysis';

const createAlternatingWrites = (intervalMs, attributePair) =>
  Array.from({length: 20}, (_, index) => ({
    timeMs: index * intervalMs,
    lightId: 'light-0',
    attributes: attributePair[index % 2],
  }));

test.each([
  ['a 5 Hz strobe', 5, 100, [{brightness: 90}, {brightness: 40}]],
  ['a 2 Hz pulse', 2, 250, [{brightness: 90}, {brightness: 40}]],
  ['a ripple of 9%', 0, 100, [{brightness: 49}, {brightness: 40}]],
  [
    'a dim red strobe',
    5,
    100,
    [{brightness: 5, hue: 0, saturation: 100}, {hue: 240}],
  ],
])(
  'counts %s as %i flashes a second',
  (name, expectedCount, intervalMs, attributePair) => {
    const writes = createAlternatingWrites(intervalMs, attributePair);

    expect(getMaxFlashCount(writes, createLights(1))).toBe(expectedCount);
  },
);
