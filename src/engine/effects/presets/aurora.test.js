import {
  getIndexOfMax,
  listDifferences,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const {frames, getBrightnessValues} = recordScene('aurora', {lightCount: 12});

test('moves its brightest point along the lights', () => {
  const lightIndices = [2000, 3000, 4000, 5000].map(timeMs =>
    getIndexOfMax(getBrightnessValues(timeMs).slice(0, 10)),
  );

  expect(Math.min(...listDifferences(lightIndices))).toBeGreaterThan(0);
});

test('shows green beside violet in over 70% of frames', () => {
  const twoColorFrames = frames.filter(
    frame =>
      frame.some(({hue}) => hue < 165) && frame.some(({hue}) => hue > 260),
  );

  expect(twoColorFrames.length / frames.length).toBeGreaterThan(0.7);
});
