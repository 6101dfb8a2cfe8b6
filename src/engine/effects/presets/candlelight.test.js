import {getRange, recordScene} from '../../../../dev/testing/sceneRecording';

const {frames, getBrightnessSeries} = recordScene('candlelight');

test('keeps a light on one amber hue', () => {
  const hues = frames.map(frame => frame[0].hue);

  expect(getRange(hues)).toBe(0);
  expect(Math.abs(hues[0] - 33)).toBeLessThan(6);
});

test('varies each light by 8 to 25 points', () => {
  const ranges = getBrightnessSeries().map(getRange);

  expect(Math.min(...ranges)).toBeGreaterThan(8);
  expect(Math.max(...ranges)).toBeLessThan(25);
});
