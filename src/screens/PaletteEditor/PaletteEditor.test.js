import {fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createUserPalette} from '../../../dev/seeds/palettes';
import {openPalettes} from '../../../dev/testing/palettes';
import {
  advanceTime,
  applyEvent,
  dragSlider,
  getButton,
  performAccessibilityAction,
  pressButton,
  pressControl,
  setSlider,
  typeText,
} from '../../../dev/testing/renderApp';
import {readStoredPalettes} from '../../../dev/testing/storedState';

const PALETTE = createUserPalette({colors: ['#FF0000', '#00FF00', '#0000FF']});
// Points on the 210-point wheel of the mocked 320 x 640 frame.
const RED_POINT = {x: 196, y: 105};
const CORNER_POINT = {x: 4, y: 4};
const WHITE_POINT = {x: 105, y: 105};
const CYAN_POINT = {x: 14, y: 105};

async function openEditor(stored) {
  const services = await openPalettes({palettes: [PALETTE], ...stored});
  await pressButton('Edit Friday Night');
  return services;
}

const fireGesture = (testId, points) =>
  applyEvent(() => fireGestureHandler(getByGestureTestId(testId), points));

// The first two events begin and activate the gesture.
const dragOnWheel = (startPoint, ...points) =>
  fireGesture('colorWheelPan', [startPoint, startPoint, ...points]);

async function saveAndReadPalette(storage) {
  await pressButton('Save');
  return readStoredPalettes(storage)[0];
}

describe('saving', () => {
  test.each([
    ['  夜の   海  ', '夜の 海'],
    ['🎉'.repeat(30), '🎉'.repeat(30)],
  ])('stores the name %p as %p', async (text, expectedName) => {
    const {storage} = await openEditor();

    await typeText('Palette name', text);
    await pressButton('Save');

    expect(readStoredPalettes(storage)).toEqual([
      {...PALETTE, name: expectedName},
    ]);
  });

  test('accepts an unchanged name that a built-in palette has', async () => {
    await openPalettes({palettes: [{...PALETTE, name: 'Pumpkin'}]});
    await pressButton('Edit Pumpkin');

    await pressButton('Save');

    expect(screen.getByText('Palette saved')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Give your palette a name'],
    ['ember', 'Another palette has that name'],
    ['original', 'Another palette has that name'],
    ['Shuffle', 'Another palette has that name'],
    ['a'.repeat(31), 'Keep it to 30 characters or fewer'],
  ])('rejects the name %p', async (text, expectedMessage) => {
    const {storage} = await openEditor();

    await typeText('Palette name', text);

    expect(await saveAndReadPalette(storage)).toEqual(PALETTE);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('treats a double tap as one save', async () => {
    await openPalettes({palettes: []});
    await pressButton('New palette');
    await typeText('Palette name', 'Sunrise');
    const saveButton = getButton('Save');

    await applyEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(screen.getAllByRole('radio', {name: 'Sunrise'})).toHaveLength(1);
  });

  test('writes nothing to storage during a drag', async () => {
    const {storage} = await openEditor();
    await pressControl('switch', 'Preview on my lights');
    const writeCount = storage.getWriteCount();

    await dragOnWheel(RED_POINT, WHITE_POINT, CYAN_POINT);
    await dragSlider('Brightness', [80, 60, 40]);

    expect(storage.getWriteCount()).toBe(writeCount);
  });
});

describe('colors', () => {
  const fireHandleAction = actionName =>
    performAccessibilityAction(
      screen.getByLabelText('Colour 1 on the wheel'),
      actionName,
    );

  test.each([
    ['a drag', '#00FFFF', () => dragOnWheel(RED_POINT, CYAN_POINT)],
    [
      'a drag beside the stops',
      '#FF0000',
      () => dragOnWheel(WHITE_POINT, CYAN_POINT),
    ],
    [
      'a tap',
      '#FFFFFF',
      () => fireGesture('colorWheelTap', [WHITE_POINT, WHITE_POINT]),
    ],
    [
      'a tap outside the disc',
      '#FF0000',
      () => fireGesture('colorWheelTap', [CORNER_POINT, CORNER_POINT]),
    ],
    ['the brightness slider', '#660000', () => setSlider('Brightness', 40)],
    ['the decrement action', '#FF002B', () => fireHandleAction('decrement')],
    ['the desaturate action', '#FF1A1A', () => fireHandleAction('desaturate')],
  ])(
    'after %s the first color is %s',
    async (_title, expectedHex, editColor) => {
      const {storage} = await openEditor();

      await editColor();

      const {colors} = await saveAndReadPalette(storage);
      expect(colors).toEqual([expectedHex, '#00FF00', '#0000FF']);
    },
  );

  test('adds a color', async () => {
    const {storage} = await openEditor();

    await pressButton('Add a colour');

    const {colors} = await saveAndReadPalette(storage);
    expect(colors).toEqual([...PALETTE.colors, '#FFFF33']);
  });

  test('removes the selected color', async () => {
    const {storage} = await openEditor();

    await pressControl('radio', 'Colour 2');
    await pressButton('Remove colour 2');

    const {colors} = await saveAndReadPalette(storage);
    expect(colors).toEqual(['#FF0000', '#0000FF']);
  });
});

describe('leaving', () => {
  test('does not ask without changes', async () => {
    await openEditor();

    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Palettes'})).toBeOnTheScreen();
  });

  test('keeps the draft on Keep editing', async () => {
    await openEditor();
    await typeText('Palette name', 'Saturday');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Palette name')).toHaveDisplayValue(
      'Saturday',
    );
  });

  test('stores nothing on Discard', async () => {
    const {storage} = await openEditor();
    await pressButton('Add a colour');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Palette name')).toBeNull();
    expect(readStoredPalettes(storage)).toEqual([PALETTE]);
  });
});

describe('preview', () => {
  test('follows a dragged stop', async () => {
    const {lights} = await openEditor();
    await pressControl('switch', 'Preview on my lights');

    await dragOnWheel(RED_POINT, CYAN_POINT);
    await advanceTime(500);

    expect(lights.getState('sofa')).toMatchObject({hue: 180, saturation: 100});
  });

  test.each([
    [
      'it is switched off',
      () => pressControl('switch', 'Preview on my lights'),
    ],
    ['the screen closes', () => pressButton('Back')],
    [
      'the app enters the background',
      ({appLifecycle}) => applyEvent(() => appLifecycle.setState('background')),
    ],
  ])('restores the lights when %s', async (_title, endPreview) => {
    const services = await openEditor({settings: {restoreOnExit: false}});
    const originalState = services.lights.getState('sofa');
    await pressControl('switch', 'Preview on my lights');
    await advanceTime(500);
    expect(services.lights.getState('sofa')).not.toEqual(originalState);

    await endPreview(services);
    await advanceTime(500);

    expect(services.lights.getState('sofa')).toEqual(originalState);
  });

  test('leads to the Light Picker with no lights selected', async () => {
    await openEditor({enabledLights: []});

    await pressButton(/^Preview on my lights/);

    expect(screen.getByRole('heading', {name: 'Lights'})).toBeOnTheScreen();
  });
});
