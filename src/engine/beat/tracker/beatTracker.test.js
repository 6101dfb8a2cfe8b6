import {createDanceTrack} from '../../../../dev/testing/beat/danceTrack';
import {scorePredictions} from '../../../../dev/testing/beat/testSource';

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
