import {convertToAmplitude} from './decibels';
import {createLevelMeter} from './levelMeter';

const FRAME_DURATION_MS = 100;

const measureFrames = levelsDbfs =>
  levelsDbfs
    .map(convertToAmplitude)
    .map(createLevelMeter(FRAME_DURATION_MS).measureFrame)
    .at(-1);

test.each([
  [-80, 0],
  [-41.5, 0.5],
  [0, 1],
])('maps %d dBFS to level %d', (levelDbfs, expected) => {
  expect(measureFrames([levelDbfs]).level).toBeCloseTo(expected);
});

test.each([-60, -20])(
  'reports loudness 0.5 for a steady %i dBFS',
  levelDbfs => {
    expect(measureFrames(Array(300).fill(levelDbfs)).loudness).toBeCloseTo(0.5);
  },
);

test('raises loudness for a passage louder than the recent past', () => {
  const {loudness} = measureFrames([
    ...Array(300).fill(-40),
    ...Array(40).fill(-34),
  ]);

  expect(loudness).toBeGreaterThan(0.75);
});
