import {
  getMaxBrightnessStep,
  getRange,
  recordScene,
} from '../../../../dev/testing/sceneRecording';
import {MOTIONS} from '../../../constants/modes';
import {ONE_SHOT_KEYS} from '../../../constants/soundscapes';

describe.each(MOTIONS)('%s with beats', motion => {
  test('brightens on every beat', () => {
    const {getFrame} = recordScene(motion, {lightCount: 1, beatPeriodMs: 500});

    for (let timeMs = 500; timeMs < 20000; timeMs += 500) {
      expect(getFrame(timeMs)[0].brightness).toBeGreaterThan(
        getFrame(timeMs - 50)[0].brightness + 10,
      );
    }
  });

  test('swells instead when reduceFlashing is set', () => {
    const recording = recordScene(motion, {
      beatPeriodMs: 500,
      reduceFlashing: true,
    });

    expect(getMaxBrightnessStep(recording)).toBeLessThan(5);
    expect(getRange(recording.getBrightnessSeries()[0])).toBeGreaterThan(20);
  });
});

test('pulse brightens 2 of 12 lights per beat', () => {
  const {getBrightnessValues} = recordScene('pulse', {
    lightCount: 12,
    beatPeriodMs: 500,
  });

  expect(getBrightnessValues(1500).filter(value => value > 50)).toHaveLength(2);
});

test('pulse peaks at each of its events', () => {
  const {events, getFrame, getBrightnessSeries} = recordScene('pulse');
  const maxBrightness = Math.max(...getBrightnessSeries()[0]);

  expect(events.length).toBeGreaterThan(10);
  for (const {timeMs} of events) {
    expect(getFrame(timeMs)[0].brightness).toBeCloseTo(maxBrightness);
  }
});

test('static never changes at the default speed without beats', () => {
  const {frames} = recordScene('static');

  expect(new Set(frames.map(frame => JSON.stringify(frame))).size).toBe(1);
});

test('drift changes brightness by under 2 points per frame', () => {
  expect(getMaxBrightnessStep(recordScene('drift'))).toBeLessThan(2);
});

test('flicker varies every light by over 10 points within 2 s', () => {
  const ranges = recordScene('flicker')
    .getBrightnessSeries(0, 2000)
    .map(getRange);

  expect(Math.min(...ranges)).toBeGreaterThan(10);
});

test('flash brightens two lights per event', () => {
  const {events, getBrightnessValues} = recordScene('flash');

  const lightCounts = events.map(
    ({timeMs}) =>
      getBrightnessValues(timeMs).filter(value => value > 50).length,
  );

  expect(new Set(lightCounts)).toEqual(new Set([2]));
});

test('flash plays thunder with the storm soundscape', () => {
  const {events} = recordScene('flash', {soundscape: 'storm'});

  const [sound] = events.flatMap(event => event.sounds);

  expect(ONE_SHOT_KEYS.nearThunder).toContain(sound.soundKey);
});

test.each(['pulse', 'flash'])(
  '%s has no timed events while beats arrive',
  motion => {
    expect(recordScene(motion, {beatPeriodMs: 500}).events).toEqual([]);
  },
);
