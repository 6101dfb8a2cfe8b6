import {colord} from 'colord';
import fc from 'fast-check';
import DRAWINGS from '../../assets/landscapes/drawings.json';
import {LANDSCAPES} from '../constants/landscapes';
import {BRAND_PALETTE_COLORS} from '../constants/palettes';
import {getLandscapeColors} from './landscapeColors';

const ROLES_BY_LUMA = [
  'nearLayer',
  'skyTop',
  'middleLayer',
  'farLayer',
  'skyBottom',
  'glow',
];

test('keeps the order of the lumas for any palette', () => {
  const anyChannel = fc.nat(255);
  const anyColor = fc
    .record({r: anyChannel, g: anyChannel, b: anyChannel})
    .map(rgb => colord({...rgb}).toHex());

  const property = fc.property(
    fc.array(anyColor, {minLength: 2, maxLength: 6}),
    palette => {
      const colors = getLandscapeColors(palette);
      const lumas = ROLES_BY_LUMA.map(role =>
        colord(colors[role]).brightness(),
      );
      return lumas.every(
        (luma, index) => index === 0 || luma > lumas[index - 1],
      );
    },
  );

  fc.assert(property, {seed: 20270109, numRuns: 500});
});

test('takes the land from the hue that the sky does not use', () => {
  const {skyBottom, farLayer} = getLandscapeColors(['#008080', '#FF4000']);

  expect([skyBottom, farLayer].map(color => colord(color).hue())).toEqual([
    180, 9,
  ]);
});

test('tints a grayscale palette blue', () => {
  const {skyBottom} = getLandscapeColors(['#000000', '#FFFFFF']);

  expect(colord(skyBottom).hue()).toBeCloseTo(220, -1);
});

test.each(LANDSCAPES)('has a color for every role of %s', landscape => {
  const {gradients, shapes} = DRAWINGS[landscape];
  const roles = [...shapes, ...gradients.flatMap(({stops}) => stops)]
    .map(({colorRole}) => colorRole)
    .filter(Boolean);

  expect(
    new Set(Object.keys(getLandscapeColors(BRAND_PALETTE_COLORS))),
  ).toEqual(new Set(roles));
});
