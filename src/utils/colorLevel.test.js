import {getColorLevel} from './colorLevel';

const RED = {hue: 0, saturation: 100};
const BLUE = {hue: 240, saturation: 100};

test.each([
  ['no lights', {}, 0],
  ['a matching light', {sofa: {...RED, brightness: 80}}, 0.8],
  ['a hue of 360', {sofa: {...RED, hue: 360, brightness: 100}}, 1],
  [
    'a white-only light',
    {sofa: {hue: null, saturation: null, brightness: 30}},
    0.3,
  ],
  [
    'one match in two lights',
    {sofa: {...RED, brightness: 100}, tv: {...BLUE, brightness: 100}},
    0.5,
  ],
])('measures the level of red for %s', (_title, lightStates, expected) => {
  expect(getColorLevel(lightStates, RED)).toBeCloseTo(expected);
});
