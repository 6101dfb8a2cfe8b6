import {colord} from 'colord';
import {
  HUE_OFFSET_DEGREES,
  SATURATION_OFFSET,
} from '../../../../constants/lightCalibration';

const TEST_BRIGHTNESS = 70;

const createTestColor = (name, hue, saturation, tintNames) => ({
  name,
  color: {hue, saturation, brightness: TEST_BRIGHTNESS},
  tintNames,
});

/**
 * None is fully saturated, so that a positive `saturationOffset` shows.
 * `tintNames` describe a negative and a positive `hueOffset`.
 */
export const TEST_COLORS = [
  createTestColor('Warm white', 36, 22, ['Pinker', 'Yellower']),
  createTestColor('Orange', 26, 88, ['Redder', 'Yellower']),
  createTestColor('Pink', 340, 76, ['Purpler', 'Redder']),
  createTestColor('Green', 138, 70, ['Yellower', 'Bluer']),
  createTestColor('Blue', 220, 78, ['Greener', 'Purpler']),
];

export const DEFAULT_TEST_COLOR = TEST_COLORS[1];

/** Returns a test color's on-screen hex value, with the offsets applied. */
export const getScreenColor = (
  {color},
  {hueOffset = 0, saturationOffset = 0} = {},
) =>
  colord({
    h: color.hue + hueOffset,
    s: color.saturation + saturationOffset,
    v: 100,
  }).toHex();

const listRangeStops = range => [range.min, range.default, range.max];

export const getTintColors = testColor =>
  listRangeStops(HUE_OFFSET_DEGREES).map(hueOffset =>
    getScreenColor(testColor, {hueOffset}),
  );

export const getRichnessColors = testColor =>
  listRangeStops(SATURATION_OFFSET).map(saturationOffset =>
    getScreenColor(testColor, {saturationOffset}),
  );

export function formatTint({tintNames}, hueOffset) {
  if (hueOffset === 0) {
    return 'Normal';
  }
  return `${tintNames[hueOffset < 0 ? 0 : 1]} ${Math.abs(hueOffset)}`;
}

export function formatRichness(saturationOffset) {
  if (saturationOffset === 0) {
    return 'Normal';
  }
  return `${saturationOffset > 0 ? '+' : '−'}${Math.abs(saturationOffset)}%`;
}
