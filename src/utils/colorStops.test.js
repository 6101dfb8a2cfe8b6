import {createLight} from '../../dev/lights.fake';
import {
  createColorStops,
  createDistinctStop,
  listPreviewColors,
  updateColorStop,
} from './colorStops';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];

test('keeps the exact hex of an unedited stop', () => {
  expect(createColorStops(['#0E5185'])[0].hex).toBe('#0E5185');
});

test('updates hex with brightness', () => {
  const [stop] = createColorStops([RED]);

  expect(updateColorStop(stop, {brightness: 40}).hex).toBe('#660000');
});

test('keeps the hue through zero saturation', () => {
  const [stop] = createColorStops([BLUE]);
  const whiteStop = updateColorStop(stop, {saturation: 0});

  expect(updateColorStop(whiteStop, {saturation: 100}).hex).toBe(BLUE);
});

test.each([
  [[RED, GREEN], 240],
  [[GREEN, BLUE], 0],
  [[RED, RED], 180],
])('adds a stop to %p at hue %p', (hexColors, expectedHue) => {
  expect(createDistinctStop(createColorStops(hexColors)).hue).toBe(expectedHue);
});

describe('listPreviewColors', () => {
  const stops = createColorStops([RED, GREEN, BLUE]);
  const colorLight = createLight({id: 'color'});
  const whiteLight = createLight({id: 'white', supportsColor: false});

  test('keeps the order when a light shows the selected stop', () => {
    expect(listPreviewColors(stops, 1, [colorLight, colorLight])).toEqual([
      RED,
      GREEN,
      BLUE,
    ]);
  });

  test('rotates the selected stop onto the only light', () => {
    expect(listPreviewColors(stops, 2, [colorLight])).toEqual([
      BLUE,
      RED,
      GREEN,
    ]);
  });

  test('rotates the selected stop past a white-only light', () => {
    expect(listPreviewColors(stops, 0, [whiteLight, colorLight])[1]).toBe(RED);
  });
});
