// These pass register levels directly, so they do not depend on the beat tracker.
import {STEP_MS} from '../tracker/resampler';
import {createSectionTracker} from './sectionTracker';

const FULL_DB = [0, 0, 0, 0];
const MELODY_DB = [-15, -10, -3, -10];
const ROOM_NOISE_DB = [-20, -25, -30, -30];

/** Plays each `[durationMs, levelsDb, isMusic]`, and labels a downbeat after them. */
function getFinalSection(segments) {
  const tracker = createSectionTracker();
  let timeMs = 0;
  for (const [durationMs, levelsDb, isMusic] of segments) {
    const levels = {fastDb: levelsDb, slowDb: levelsDb, percussionDb: -15};
    const endMs = timeMs + durationMs;
    for (; timeMs < endMs; timeMs += STEP_MS) {
      tracker.updateSection(levels, timeMs, isMusic);
    }
  }
  return tracker.labelBeat({timeMs, periodMs: 500, barPosition: 0}).section;
}

describe('after a song and 6 s of silence', () => {
  const SEGMENTS = [
    [10000, FULL_DB, true],
    [1000, ROOM_NOISE_DB, true],
    [5000, ROOM_NOISE_DB, false],
  ];

  test('a sound at the level of the song is not a drop', () => {
    expect(getFinalSection([...SEGMENTS, [200, FULL_DB, false]])).toBe('full');
  });

  test('the start of the next song is not a build', () => {
    const section = getFinalSection([
      ...SEGMENTS,
      [2000, MELODY_DB, false],
      [2000, MELODY_DB, true],
    ]);

    expect(section).toBe('full');
  });
});

test('a breakdown that ends with a silent bar has a drop', () => {
  const section = getFinalSection([
    [10000, FULL_DB, true],
    [1000, MELODY_DB, true],
    [7000, MELODY_DB, false],
    [2000, ROOM_NOISE_DB, false],
    [200, FULL_DB, false],
  ]);

  expect(section).toBe('drop');
});

test('a downbeat in the first half bar of a breakdown is not a drop', () => {
  const section = getFinalSection([
    [10000, FULL_DB, true],
    [100, MELODY_DB, true],
    [400, [-15, -10, 0, 0], true],
  ]);

  expect(section).not.toBe('drop');
});
