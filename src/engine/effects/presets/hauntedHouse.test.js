import {
  getRange,
  listDifferences,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const {events, getFrame, getBrightnessSeries} = recordScene('haunted-house');
const [flicker, shadow] = events;

test('shows green beside violet', () => {
  const hues = getFrame(0).map(state => state.hue);

  expect(Math.min(...hues)).toBeLessThan(145);
  expect(Math.max(...hues)).toBeGreaterThan(260);
});

test('flickers exactly one light', () => {
  const countDrops = series =>
    listDifferences(series).filter(step => step < -10).length;

  const dropCounts = getBrightnessSeries(
    flicker.timeMs,
    flicker.timeMs + 2500,
  ).map(countDrops);

  expect(dropCounts.filter(count => count > 0)).toHaveLength(1);
  expect(Math.max(...dropCounts)).toBeGreaterThanOrEqual(3);
});

test('holds the other lights constant during a flicker', () => {
  const {timeMs} = events.findLast(event => event.type === 'flicker');

  const ranges = getBrightnessSeries(timeMs, timeMs + 2000).map(getRange);

  expect(ranges.filter(range => range > 0.001)).toHaveLength(1);
});

test('plays a creak with a flicker', () => {
  expect(flicker.sounds[0].soundKey).toMatch(/^creak_/);
});

test('moves a shadow across the lights in order', () => {
  const darkestIndices = getBrightnessSeries(
    shadow.timeMs,
    shadow.timeMs + 4000,
  ).map(series => series.indexOf(Math.min(...series)));

  const directions = new Set(listDifferences(darkestIndices).map(Math.sign));

  expect([...directions].map(Math.abs)).toEqual([1]);
});
