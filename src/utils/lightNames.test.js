import {getShortLightNames} from './lightNames';

test.each([
  [
    'removes a shared prefix',
    ['Hue color lamp 7', 'Hue Color Lamp 12'],
    ['Lamp 7', 'Lamp 12'],
  ],
  [
    'removes a shared suffix',
    ['Sofa smart bulb', 'Desk  smart bulb '],
    ['Sofa', 'Desk'],
  ],
  [
    'keeps a shared word that distinguishes two names',
    ['Kitchen spot 1', 'Kitchen spot 2', 'Hall spot 1'],
    ['Kitchen 1', 'Kitchen 2', 'Hall 1'],
  ],
  [
    'keeps a word beside a number',
    ['Lightstrip 1', 'Lightstrip 2'],
    ['Lightstrip 1', 'Lightstrip 2'],
  ],
  [
    'removes common words from the left',
    ['Hue color lamp 1', 'Hue color lamp 2', 'Hue color lamp 3', 'Desk lamp'],
    ['Lamp 1', 'Lamp 2', 'Lamp 3', 'Desk'],
  ],
  ['keeps names that fit', ['TV left', 'TV right'], ['TV left', 'TV right']],
  [
    'keeps identical names',
    ['Floor lamp', 'Floor lamp'],
    ['Floor lamp', 'Floor lamp'],
  ],
  [
    'shortens other scripts',
    ['Лампа гостиная', 'Лампа кухня'],
    ['Гостиная', 'Кухня'],
  ],
])('%s', (_description, names, expectedNames) => {
  expect(getShortLightNames(names)).toEqual(expectedNames);
});
