import {createFlashLimiter} from './flashLimiter';

const createState = overrides => ({
  on: true,
  brightness: 20,
  hue: null,
  saturation: null,
  ...overrides,
});
const DIM = createState();
const BRIGHT = createState({brightness: 90});

function createLimiter(initialState = DIM, lightIds = ['sofa']) {
  const limiter = createFlashLimiter();
  lightIds.forEach(lightId => limiter.addLight(lightId, initialState));
  return limiter;
}

/** Requests three flashes, from 0 to 500 ms, and returns the six wait times. */
const requestThreeFlashes = (limiter, states = [BRIGHT, DIM]) =>
  [0, 1, 2, 3, 4, 5].map(index =>
    limiter.requestChange('sofa', states[index % 2], index * 100),
  );

test('allows three flashes in a second', () => {
  expect(requestThreeFlashes(createLimiter())).toEqual([0, 0, 0, 0, 0, 0]);
});

test.each([
  ['brightness', BRIGHT, DIM],
  ['exactly 10%', createState({brightness: 30}), DIM],
  [
    'color luminance',
    createState({hue: 60, saturation: 100}),
    createState({hue: 240, saturation: 100}),
  ],
  [
    'saturated red',
    createState({hue: 0, saturation: 100}),
    createState({hue: 240, saturation: 100}),
  ],
])(
  'delays a fourth flash of %s until the first is 1 s old',
  (name, flashState, baseState) => {
    const limiter = createLimiter(baseState);
    requestThreeFlashes(limiter, [flashState, baseState]);

    expect(limiter.requestChange('sofa', flashState, 600)).toBe(400);
    expect(limiter.requestChange('sofa', flashState, 1000)).toBe(0);
  },
);

test('allows a change under 10% at the limit', () => {
  const limiter = createLimiter();
  requestThreeFlashes(limiter);

  expect(
    limiter.requestChange('sofa', createState({brightness: 29}), 600),
  ).toBe(0);
});

test('delays a fourth flash of the mean that comes from another light', () => {
  const limiter = createLimiter(DIM, ['sofa', 'desk']);
  requestThreeFlashes(limiter);

  expect(limiter.requestChange('desk', BRIGHT, 600)).toBe(400);
});

test('keeps the count of a light that is added again within 1 s', () => {
  const red = createState({hue: 0, saturation: 100});
  const blue = createState({hue: 240, saturation: 100});
  const limiter = createLimiter(blue);
  requestThreeFlashes(limiter, [red, blue]);

  limiter.removeLight('sofa');
  limiter.addLight('sofa', blue, 550);

  expect(limiter.requestChange('sofa', red, 600)).toBe(400);
});
