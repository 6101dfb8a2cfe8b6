import {formatRelativeDay} from './dates';

const TODAY_MS = Date.parse('2027-01-08T00:00');

test.each([
  ['2027-01-08T23:59', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-07T00:00', 'Yesterday'],
  ['2027-01-06T23:59', '6 Jan'],
  ['2026-12-28T12:00', '28 Dec'],
  ['2026-01-08T12:00', '8 Jan 2026'],
])('formats %s as "%s"', (localTime, expected) => {
  expect(formatRelativeDay(Date.parse(localTime), TODAY_MS)).toBe(expected);
});
