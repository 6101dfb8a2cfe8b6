import {renderSignal} from '../../../dev/testing/beat/signals';
import {convertToDecibels} from './decibels';
import {createHighPassFilter} from './highPassFilter';

test.each([
  [75, -24],
  [300, -3],
  [3000, 0],
])('passes %i Hz at %i dB', (frequencyHz, expectedDb) => {
  const {samples, sampleRate} = renderSignal(
    1,
    seconds => Math.SQRT2 * Math.sin(2 * Math.PI * frequencyHz * seconds),
  );

  const rms = createHighPassFilter(sampleRate, 300).measureRms(samples);

  expect(convertToDecibels(rms)).toBeCloseTo(expectedDb, 0);
});
