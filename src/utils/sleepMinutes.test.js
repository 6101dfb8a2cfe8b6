import {parseSleepMinutes, stepSleepMinutes} from './sleepMinutes';

test.each([
  ['5', 5],
  ['240', 240],
  [' 045 ', 45],
  ['٤٥', 45],
  ['۱۲۰', 120],
  ['९०', 90],
  ['３０', 30],
])('parses "%s" as %i minutes', (text, expected) => {
  expect(parseSleepMinutes(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '4',
  '241',
  '-30',
  '7.5',
  '7,5',
  '1e2',
  '0x10',
  '1 0',
  'ten',
])('rejects "%s"', text => {
  expect(parseSleepMinutes(text)).toBeNull();
});

test.each([
  ['30', 1, 35],
  ['30', -1, 25],
  ['32', 1, 35],
  ['32', -1, 30],
  ['5', -1, 5],
  ['999', -1, 240],
  ['', 1, 5],
  ['ten', 1, 30],
])('steps "%s" in direction %i to %i', (text, direction, expected) => {
  expect(stepSleepMinutes(text, direction)).toBe(expected);
});
