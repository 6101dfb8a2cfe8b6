import {getRange, recordScene} from '../../../../dev/testing/sceneRecording';

const {frames, events, getBrightnessSeries, getBrightnessValues} =
  recordScene('campfire');

test('keeps every hue under 40', () => {
  expect(Math.max(...frames.flat().map(state => state.hue))).toBeLessThan(40);
});

test('varies every light by over 15 points in 5 s', () => {
  expect(
    Math.min(...getBrightnessSeries(0, 5000).map(getRange)),
  ).toBeGreaterThan(15);
});

test('brightens a light at each flare', () => {
  const peaks = events
    .slice(0, 10)
    .map(({timeMs}) => Math.max(...getBrightnessValues(timeMs + 150)));

  expect(peaks.filter(peak => peak > 65)).toHaveLength(10);
});

test('plays a crackle with each flare', () => {
  expect(events.length).toBeGreaterThan(10);
  for (const {sounds} of events) {
    expect(sounds).toMatchObject([
      {soundKey: expect.stringMatching(/^crackle_/), delayMs: 0},
    ]);
  }
});
