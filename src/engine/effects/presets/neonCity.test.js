import {
  FRAME_MS,
  getPaletteColors,
  listDifferences,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const listPulseTimesMs = recording =>
  listDifferences(recording.getBrightnessSeries()[0]).flatMap((step, index) =>
    step > 30 ? [(index + 1) * FRAME_MS] : [],
  );

test('shows only exact palette hues', () => {
  const hues = recordScene('neon-city')
    .frames.flat()
    .map(state => Math.round(state.hue));

  expect(new Set(hues)).toEqual(
    new Set(getPaletteColors('neon').map(color => color.hue)),
  );
});

test('pulses on each beat', () => {
  const recording = recordScene('neon-city', {
    lightCount: 1,
    beatPeriodMs: 450,
    durationMs: 2000,
  });

  expect(listPulseTimesMs(recording)).toEqual([450, 900, 1350, 1800]);
});

test('falls back to timed pulses without beats', () => {
  const recording = recordScene('neon-city', {lightCount: 1, durationMs: 5000});

  expect(listPulseTimesMs(recording)).toEqual([700, 2450, 4200]);
});
