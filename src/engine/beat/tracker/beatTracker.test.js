import {createDemoTrack} from '../../../../dev/demoTrack';
import {createDanceTrack} from '../../../../dev/testing/beat/danceTrack';
import {repeatTrack} from '../../../../dev/testing/beat/signals';
import {
  playSignal,
  scorePredictions,
} from '../../../../dev/testing/beat/testSource';

test.each([
  ['house', 124],
  ['techno', 105],
  ['techno', 175],
  ['trance', 138],
  ['psytrance', 145],
])('stays on the kick of %s at %i BPM', (style, tempoBpm) => {
  const track = createDanceTrack({style, tempoBpm, durationSeconds: 12});

  expect(scorePredictions(track)).toBeGreaterThan(90);
});

test('tracks music above 185 BPM at half its tempo', () => {
  const track = createDanceTrack({
    style: 'house',
    tempoBpm: 210,
    durationSeconds: 10,
  });

  expect(playSignal(track).analyses.at(-1).tempoBpm).toBeCloseTo(105, 0);
});

test('holds a slow tempo through a long loop', () => {
  const {analyses} = playSignal(
    repeatTrack(createDemoTrack({tempoBpm: 90}), 8),
  );

  const laterTempos = analyses.slice(500).map(({tempoBpm}) => tempoBpm);
  expect(Math.max(...laterTempos)).toBeLessThan(93);
});
