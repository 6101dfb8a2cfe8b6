import {getRange, recordScene} from '../../../../dev/testing/sceneRecording';

const brightnessSeries = recordScene('movie-night').getBrightnessSeries();

test('stays below 17% brightness', () => {
  expect(Math.max(...brightnessSeries.flat())).toBeLessThan(17);
});

test('changes each light by under 8 points in a minute', () => {
  expect(Math.max(...brightnessSeries.map(getRange))).toBeLessThan(8);
});
