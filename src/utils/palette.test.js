import {
  getHueDifference,
  mixColors,
  parsePalette,
  sampleGradient,
  samplePalette,
  scaleBrightness,
  sortByLightness,
} from './palette';

const [red, green, blue, cyan, white, navy] = parsePalette([
  '#FF0000',
  '#00FF00',
  '#0000FF',
  '#00FFFF',
  '#FFFFFF',
  '#000080',
]);

test('parses a hex color to HSV', () => {
  expect(navy).toEqual({hue: 240, saturation: 100, brightness: 50});
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [0, 120, 120],
])('measures the hue arc from %d to %d as %d', (fromHue, toHue, expected) => {
  expect(getHueDifference(fromHue, toHue)).toBe(expected);
});

test('mixes hues across 0 degrees', () => {
  expect(mixColors({...red, hue: 350}, {...red, hue: 30}, 0.5).hue).toBeCloseTo(
    10,
  );
});

test('mixes complementary colors to white', () => {
  expect(mixColors(red, cyan, 0.5).saturation).toBeCloseTo(0);
});

test('keeps the hue of a color that is mixed with white', () => {
  expect(mixColors(white, blue, 0.3).hue).toBeCloseTo(blue.hue);
});

test.each([0.25, 1.25, -0.75])('wraps the palette position %d', position => {
  expect(samplePalette([red, green, blue, cyan], position)).toEqual(green);
});

test.each([
  [-1, red],
  [0.5, green],
  [2, blue],
])('clamps the gradient position %d', (position, expected) => {
  expect(sampleGradient([red, green, blue], position)).toEqual(expected);
});

test('limits brightness to the value of the color', () => {
  expect(scaleBrightness(navy, 3).brightness).toBe(50);
});

test('sorts colors from dark to light', () => {
  expect(sortByLightness([white, navy, blue])).toEqual([navy, blue, white]);
});
