import {createFrameClock} from './frameClock';

const FRAME_DURATION_MS = 20;

function timestampArrivals(arrivalTimesMs) {
  const startedAt = performance.now();
  const {timestampFrame} = createFrameClock(FRAME_DURATION_MS);
  return arrivalTimesMs.map((arrivalMs, index) => {
    jest.advanceTimersByTime(startedAt + arrivalMs - performance.now());
    return Math.round(
      timestampFrame({timeSeconds: (index * FRAME_DURATION_MS) / 1000}) -
        startedAt,
    );
  });
}

test('spaces the frames of a burst by their audio times', () => {
  expect(timestampArrivals([1020, 1080, 1080, 1080])).toEqual([
    1020, 1040, 1060, 1080,
  ]);
});

test('follows a lasting shift between the clocks within 2 seconds', () => {
  const shiftedTimesMs = Array.from(
    {length: 100},
    (_, index) => 1540 + index * FRAME_DURATION_MS,
  );

  expect(timestampArrivals([1020, ...shiftedTimesMs]).at(-1)).toBe(
    shiftedTimesMs.at(-1),
  );
});
