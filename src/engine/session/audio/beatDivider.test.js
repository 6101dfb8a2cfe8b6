import {createBeatDivider} from './beatDivider';

test.each([
  ['every beat at 180 BPM', 60000 / 180, true, 12],
  ['every second beat at 190 BPM', 60000 / 190, true, 6],
  ['every second detector beat 200 ms apart', 200, false, 6],
])('keeps %s', (name, intervalMs, isPredicted, expectedCount) => {
  const divider = createBeatDivider();
  const beats = Array.from({length: 12}, (_, index) => ({
    timeMs: index * intervalMs,
    periodMs: isPredicted ? intervalMs : null,
  }));

  expect(beats.filter(divider.filterBeat)).toHaveLength(expectedCount);
});

test('never skips a drop', () => {
  const {filterBeat} = createBeatDivider();
  const drop = {timeMs: 200, periodMs: null, section: 'drop'};
  filterBeat({timeMs: 0, periodMs: null, section: 'build'});

  expect(filterBeat(drop)).toEqual(drop);
});
