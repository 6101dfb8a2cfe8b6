import {
  FRAME_MS,
  getPaletteColors,
  recordScene,
} from '../../../../dev/testing/sceneRecording';

const PALETTE_HUES = getPaletteColors('holly').map(color => color.hue);
const {frames, events, getBrightnessValues} = recordScene('christmas');

const listHues = states => states.map(state => Math.round(state.hue) % 360);

test('shows at least two palette colors in every frame', () => {
  const colorCounts = frames.map(
    frame => PALETTE_HUES.filter(hue => listHues(frame).includes(hue)).length,
  );

  expect(Math.min(...colorCounts)).toBeGreaterThanOrEqual(2);
});

test('cycles one light through every palette color', () => {
  expect(listHues(frames.map(frame => frame[0]))).toEqual(
    expect.arrayContaining(PALETTE_HUES),
  );
});

test('brightens exactly one light per twinkle', () => {
  const lightCounts = events.map(({timeMs}) => {
    const previousValues = getBrightnessValues(timeMs - FRAME_MS);
    return getBrightnessValues(timeMs).filter(
      (value, index) => value - previousValues[index] > 10,
    ).length;
  });

  expect(new Set(lightCounts)).toEqual(new Set([1]));
});
