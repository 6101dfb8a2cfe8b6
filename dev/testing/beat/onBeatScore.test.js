import {getOnBeatScore} from './onBeatScore';

test.each([
  ['pulses within 70 ms', [5.94, 7.06], 100],
  ['pulses beyond 70 ms', [5.92, 7.08], 0],
  ['two pulses on one beat', [5.98, 6.02], 50],
  ['pulses outside the range', [4, 6, 7, 11], 100],
  ['no pulses', [], 0],
])('scores %s', (_, pulseTimes, expected) => {
  expect(getOnBeatScore(pulseTimes, [3, 6, 7], {endSeconds: 10})).toBe(
    expected,
  );
});
