import {createBeatGrid} from './beatGrid';

const beatTimesSeconds = [1, 1.5, 2, 3, 4];
const grid = createBeatGrid({beatTimesSeconds, barPositions: [2, 3, 0, 1, 2]});

test('counts positions from the downbeat before the first annotation', () => {
  expect(grid.getPosition(2.25)).toBe(4.25);
});

test.each([
  [0.5, 1],
  [6, 8],
])('extrapolates %f s to position %i', (seconds, position) => {
  expect(grid.getPosition(seconds)).toBe(position);
});

test.each([0, 1.2, 2.75, 5])('converts %f s to a position and back', time => {
  expect(grid.getSeconds(grid.getPosition(time))).toBeCloseTo(time);
});

test.each([
  ['four-beat bars', [2, 3, 0, 1, 2], 4],
  ['two-beat bars', [0, 1, 0, 1, 0], 2],
  ['three-beat bars', [0, 1, 2, 0, 1], 1],
  ['no bars', null, 1],
])('finds the cycleLength of a clip with %s', (_, barPositions, expected) => {
  const {cycleLength} = createBeatGrid({beatTimesSeconds, barPositions});

  expect(cycleLength).toBe(expected);
});
