import {
  getIndexOfMax,
  getRange,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const {events, getFrame, getBrightnessValues} = recordScene('fireworks');
const [launch, burst] = events;
const centerIndex = getIndexOfMax(getBrightnessValues(burst.timeMs));
const getCenterBrightness = burstAgeMs =>
  getBrightnessValues(burst.timeMs + burstAgeMs)[centerIndex];

test('is dark before the first launch', () => {
  expect(Math.max(...getBrightnessValues(launch.timeMs))).toBeLessThan(5);
});

test('rises gradually before a burst', () => {
  expect(getCenterBrightness(-600)).toBeGreaterThan(
    getCenterBrightness(-1100) + 5,
  );
  expect(getCenterBrightness(-100)).toBeGreaterThan(
    getCenterBrightness(-600) + 5,
  );
});

test('bursts in one frame', () => {
  expect(getCenterBrightness(0)).toBeGreaterThan(getCenterBrightness(-50) + 40);
});

test('decays over more than a second', () => {
  expect(getCenterBrightness(900)).toBeGreaterThan(25);
  expect(getCenterBrightness(1800)).toBeLessThan(20);
});

test('spreads one color to adjacent lights', () => {
  const litStates = getFrame(burst.timeMs + 300).filter(
    state => state.brightness > 20,
  );

  expect(litStates.length).toBeGreaterThan(1);
  expect(getRange(litStates.map(state => state.hue))).toBeCloseTo(0);
});

test.each([
  ['launch', ['whistle']],
  ['burst', ['bang', 'sparkle']],
])('accompanies a %s with %j', (type, expectedNames) => {
  const sounds = events
    .filter(event => event.type === type)
    .flatMap(event => event.sounds);

  expect(new Set(sounds.map(({soundKey}) => soundKey.split('_')[0]))).toEqual(
    new Set(expectedNames),
  );
});
