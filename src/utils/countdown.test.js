import {formatCountdown} from './countdown';

test.each([
  [-500, '0:00'],
  [1, '0:01'],
  [1721000, '28:41'],
  [3600000, '1:00:00'],
])('formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
