import {recordScene} from '../../../../dev/testing/sceneRecording';
import {SPEED} from '../../../constants/limits';

const {events, getFrame, getBrightnessSeries} = recordScene('storm', {
  lightCount: 12,
  durationMs: 300000,
});
const thunders = events
  .map(event => event.sounds[0])
  .sort((first, second) => first.delayMs - second.delayMs);

test('is dim blue before each strike', () => {
  for (const {hue, brightness} of events.flatMap(({timeMs}) =>
    getFrame(timeMs - 50),
  )) {
    expect(brightness).toBeLessThan(22);
    expect(Math.abs(hue - 235)).toBeLessThan(10);
  }
});

test('strikes one to three lights', () => {
  const lightCounts = events.map(
    ({timeMs}) =>
      getBrightnessSeries(timeMs, timeMs + 300).filter(
        series => Math.max(...series) > 40,
      ).length,
  );

  expect(new Set(lightCounts)).toEqual(new Set([1, 2, 3]));
});

test.each([SPEED.min, SPEED.max])(
  'holds a stroke for 100 ms at speed %d',
  speed => {
    const recording = recordScene('storm', {speed, durationMs: 4000});
    const [{timeMs}] = recording.events;

    expect(
      Math.max(...recording.getBrightnessValues(timeMs + 100)),
    ).toBeGreaterThan(90);
  },
);

test('delays thunder by 0.3 to 5 s', () => {
  expect(thunders[0].delayMs).toBe(300);
  expect(thunders.at(-1).delayMs).toBeGreaterThan(4000);
  expect(thunders.at(-1).delayMs).toBeLessThanOrEqual(5000);
});

test('plays later thunder at a lower volume', () => {
  thunders.slice(1).forEach((thunder, index) => {
    expect(thunder.volume).toBeLessThan(thunders[index].volume);
  });
});
