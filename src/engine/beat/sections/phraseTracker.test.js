import {getSum} from '../../../utils/statistics';
import {STEP_MS} from '../tracker/resampler';
import {createPhraseTracker} from './phraseTracker';
import {SLOW_WINDOW_MS} from './registerLevels';

const PERIOD_MS = 500;
const BAR_MS = 4 * PERIOD_MS;

/** Returns the part of a change that the slow window shows at `timeMs`. */
function getVisibleRiseDb({bar, riseDb}, timeMs) {
  const delayMs = riseDb < 0 ? SLOW_WINDOW_MS : 0;
  return timeMs >= bar * BAR_MS + delayMs ? riseDb : 0;
}

/** Plays `barCount` bars, and returns the phrase starts among the next eight. */
function listNextPhraseStarts(barCount, changes) {
  const tracker = createPhraseTracker(getSum);
  for (let timeMs = 0; timeMs < barCount * BAR_MS; timeMs += STEP_MS) {
    tracker.addLevels(
      changes.map(change => getVisibleRiseDb(change, timeMs)),
      timeMs,
    );
  }
  return Array.from({length: 8}, (_, index) => barCount + index).filter(bar =>
    tracker.isPhraseStart({timeMs: bar * BAR_MS, periodMs: PERIOD_MS}),
  );
}

test('counts phrases from a rise', () => {
  expect(listNextPhraseStarts(6, [{bar: 3, riseDb: 6}])).toEqual([7, 11]);
});

test('counts phrases from a fall', () => {
  expect(listNextPhraseStarts(6, [{bar: 2, riseDb: -6}])).toEqual([6, 10]);
});

test('counts phrases from the end of a one-bar gap, not from its start', () => {
  const changes = [
    {bar: 2, riseDb: -9},
    {bar: 3, riseDb: 9},
  ];

  expect(listNextPhraseStarts(6, changes)).toEqual([7, 11]);
});

test('ignores a change that is more than 60 s old', () => {
  const changes = [
    {bar: 3, riseDb: 12},
    {bar: 30, riseDb: 3},
  ];

  expect(listNextPhraseStarts(36, changes)).toEqual([38, 42]);
});

test('finds no phrase in a constant intensity', () => {
  expect(listNextPhraseStarts(6, [])).toEqual([]);
});
