import {
  FRAME_MS,
  getIndexOfMax,
  listDifferences,
  recordScene,
} from '../../../../dev/testing/sceneRecording';
import {SPEED} from '../../../constants/limits';
import {SURF_ATTACK_MS} from '../../../constants/soundscapes';

function recordFirstSwell(speed) {
  const {events, getBrightnessSeries} = recordScene('ocean-waves', {
    speed,
    lightCount: 5,
    durationMs: 8000 / speed,
  });
  const crestTimesMs = getBrightnessSeries().map(
    series => getIndexOfMax(series) * FRAME_MS,
  );
  return {swell: events[0], crestTimesMs};
}

test('moves a crest from the first light to the last', () => {
  const {crestTimesMs} = recordFirstSwell(SPEED.default);

  expect(Math.min(...listDifferences(crestTimesMs))).toBeGreaterThan(0);
});

test.each([SPEED.min, SPEED.default, SPEED.max])(
  'aligns the surf with the middle light at speed %d',
  speed => {
    const {swell, crestTimesMs} = recordFirstSwell(speed);

    const surfPeakMs = swell.timeMs + swell.sounds[0].delayMs + SURF_ATTACK_MS;

    expect(swell.sounds[0].delayMs).toBeGreaterThanOrEqual(0);
    expect(Math.abs(surfPeakMs - crestTimesMs[2])).toBeLessThan(500 / speed);
  },
);
