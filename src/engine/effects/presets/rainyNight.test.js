import {
  getMaxBrightnessStep,
  getRange,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const recording = recordScene('rainy-night');

test('varies every light by over 10 points', () => {
  expect(
    Math.min(...recording.getBrightnessSeries().map(getRange)),
  ).toBeGreaterThan(10);
});

test('changes brightness by under 1 point per frame', () => {
  expect(getMaxBrightnessStep(recording)).toBeLessThan(1);
});
