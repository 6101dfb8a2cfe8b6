import {createBeatDetector, getBeatThreshold} from './beatDetector';

const FRAME_DURATION_MS = 20;

/** Returns the indices in `rmsValues` that are beats, after 1 s at `baseRms`. */
function listBeatIndices(rmsValues, {baseRms = 0.01, sensitivity = 6} = {}) {
  const {detectBeat} = createBeatDetector(FRAME_DURATION_MS);
  Array(50)
    .fill(baseRms)
    .forEach(rms => detectBeat(rms, sensitivity));
  return rmsValues.flatMap((rms, index) =>
    detectBeat(rms, sensitivity) ? index : [],
  );
}

test.each([
  [1, 2.2],
  [6, 1.7],
  [10, 1.3],
])('maps sensitivity %i to a threshold of %d', (sensitivity, expected) => {
  expect(getBeatThreshold(sensitivity)).toBeCloseTo(expected);
});

test('fires above the threshold', () => {
  expect(listBeatIndices([0.018])).toEqual([0]);
});

test('does not fire below the threshold', () => {
  expect(listBeatIndices([0.016])).toEqual([]);
});

test('keeps beats 200 ms apart', () => {
  expect(listBeatIndices(Array(12).fill(1))).toEqual([0, 10]);
});

test('ignores a frame below the noise gate', () => {
  expect(listBeatIndices([0.0003], {baseRms: 0.00001})).toEqual([]);
});
