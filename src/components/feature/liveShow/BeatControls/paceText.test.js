import {describePaces} from './paceText';

test.each([
  ['double', [], 'Up to two changes a beat'],
  ['double', [0.5, 0.5], 'Up to two changes a beat'],
  ['double', [0.5, 1], 'Up to two changes a beat, on your faster lights'],
  ['double', [1, 4], "Your lights can't go any faster"],
  ['normal', [0.5, 1], 'One change on every beat'],
  ['normal', [4, 4], 'One change every 4 beats'],
  ['half', [1, 1], 'One change every two beats'],
  ['half', [4, 4], 'One change every 8 beats'],
])(
  'describes %s with minStepBeatCounts %j as "%s"',
  (pace, minStepBeatCounts, expectedText) => {
    expect(describePaces(minStepBeatCounts)[pace]).toBe(expectedText);
  },
);
