import {
  getMaxBrightnessStep,
  getRange,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const recording = recordScene('rainy-night');

test('shimmers visibly on every light', () => {
  expect(
    Math.min(...recording.getBrightnessSeries().map(getRange)),
  ).toBeGreaterThan(10);
});

test('changes too slowly to flash', () => {
  expect(getMaxBrightnessStep(recording)).toBeLessThan(1);
});
