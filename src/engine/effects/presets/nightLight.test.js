import {recordScene} from '../../../../dev/testing/sceneRecording';

const {frames, getBrightnessSeries} = recordScene('night-light');

test('stays under 10% brightness', () => {
  expect(Math.max(...getBrightnessSeries().flat())).toBeLessThan(10);
});

test('peaks six times a minute', () => {
  const [series] = getBrightnessSeries();

  const peaks = series.filter(
    (value, index) => value > series[index - 1] && value >= series[index + 1],
  );

  expect(peaks).toHaveLength(6);
});

test('shows only amber hues', () => {
  const hues = frames.flat().map(state => state.hue);

  expect(Math.min(...hues)).toBeGreaterThan(20);
  expect(Math.max(...hues)).toBeLessThan(40);
});
