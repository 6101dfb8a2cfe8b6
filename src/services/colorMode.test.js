import {isTemperatureMode} from './colorMode';

const createReading = (hue, saturation, mireds, colorMode = null) => ({
  hue,
  saturation,
  colorTemperatureMireds: mireds,
  minColorTemperatureMireds: 153,
  colorMode,
});

test.each([
  ['cool white mirrored as a color', 29, 10, 200],
  ['warm white mirrored as a color', 27, 42, 370],
  ['the warmest white mirrored as a color', 28, 64, 500],
  ['white with saturation reset to 0', 240, 0, 370],
  ['a tunable-white light', null, null, 153],
])('infers temperature mode for %s', (_, ...values) => {
  expect(isTemperatureMode(createReading(...values))).toBe(true);
});

test.each([
  ['blue with a stale temperature', 240, 45, 370],
  ['saturated orange with a stale temperature', 28, 100, 370],
  ['pale orange with the temperature at its minimum', 28, 15, 153],
  ['a light without color temperature', 27, 42, null],
])('infers color mode for %s', (_, ...values) => {
  expect(isTemperatureMode(createReading(...values))).toBe(false);
});

test.each([
  [createReading(240, 100, 370, 'temperature'), true],
  [createReading(27, 42, 370, 'color'), false],
])('prefers the reported colorMode of %j', (reading, expected) => {
  expect(isTemperatureMode(reading)).toBe(expected);
});
