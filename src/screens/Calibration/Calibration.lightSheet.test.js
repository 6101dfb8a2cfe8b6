import {screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {
  navigateToCalibration,
  openCalibration,
  openWithLights,
  tapWithOffsets,
} from '../../../dev/testing/calibration';
import {
  advanceTime,
  applyEvent,
  dragSlider,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
  setSlider,
} from '../../../dev/testing/renderApp';

const ORIGINAL_STATE = createLight({id: 'sofa'}).state;

async function openSofaSheet(options) {
  const services = await openCalibration(options);
  await pressButton(/^Sofa/);
  return services;
}

async function reopenAfterRelaunch(services) {
  await advanceTime(600);
  await relaunchApp(services);
  await navigateToCalibration();
  await pressButton(/^Sofa/);
}

const expectSliderText = (label, text) =>
  expect(screen.getByLabelText(label)).toHaveAccessibilityValue({text});

test.each([
  ['Lowest', 20, '20%'],
  ['Highest', 45, '45%'],
  ['Extra delay', 40, '+40 ms'],
  ['Tint', -8, 'Redder 8'],
  ['Richness', 10, '+10%'],
])('keeps %s across a relaunch', async (label, value, expectedText) => {
  const services = await openSofaSheet();
  await setSlider(label, value);

  await reopenAfterRelaunch(services);

  expectSliderText(label, expectedText);
});

test('keeps the fade setting across a relaunch', async () => {
  const services = await openWithLights([
    createLight({id: 'sofa', name: 'Sofa', fadeMs: 400}),
  ]);
  await pressButton(/^Sofa/);
  await pressControl('switch', 'This light fades');

  await reopenAfterRelaunch(services);

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('shows the brightness cap on the row of the light', async () => {
  await openSofaSheet();
  await setSlider('Highest', 45);

  await pressButton('Done');

  expect(screen.getByText('45%')).toBeOnTheScreen();
});

test('closes when its light is removed from the home', async () => {
  const {lights} = await openSofaSheet();

  await applyEvent(() => lights.setLights(lights.getLights().slice(1)));

  expect(queryButton('Done')).toBeNull();
});

describe('the brightness range', () => {
  test.each([
    ['Lowest', 25],
    ['Highest', 75],
  ])('shows a drag of %s on that light only', async (label, brightness) => {
    const {lights} = await openSofaSheet();

    await dragSlider(label, [50, brightness]);
    await advanceTime(3000);

    expect(lights.getState('sofa').brightness).toBe(brightness);
    expect(lights.getState('shelf')).toEqual(ORIGINAL_STATE);
  });

  test('restores the light after a release', async () => {
    const {lights} = await openSofaSheet();

    await setSlider('Highest', 75);
    await advanceTime(2500);

    expect(lights.getState('sofa')).toEqual(ORIGINAL_STATE);
  });

  test('lowers minBrightness with the cap', async () => {
    await openSofaSheet();
    await setSlider('Lowest', 60);

    await setSlider('Highest', 30);

    expectSliderText('Lowest', '25%');
  });

  // The first move persists the light's snapshot.
  test('writes nothing to storage after the first move of a drag', async () => {
    const {storage} = await openSofaSheet();
    await dragSlider('Highest', [80]);
    const writeCount = storage.getWriteCount();

    await dragSlider('Highest', [60, 45]);

    expect(storage.getWriteCount()).toBe(writeCount);
  });
});

describe('the tap test', () => {
  test.each([
    [350, 'Extra delay set to 200 ms'],
    [100, 'This light needs no extra delay'],
    [800, /slower than that/],
  ])('reports taps %d ms late as %p', async (offsetMs, expectedText) => {
    await openSofaSheet();
    await setSlider('Extra delay', 100);

    await tapWithOffsets(new Array(8).fill(offsetMs), 'Tap test');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('writes to that light only', async () => {
    const {lights} = await openSofaSheet();

    await tapWithOffsets([100], 'Tap test');

    expect(lights.getState('sofa')).not.toEqual(ORIGINAL_STATE);
    expect(lights.getState('shelf')).toEqual(ORIGINAL_STATE);
  });

  test('is not stopped by the pending restore of a brightness preview', async () => {
    await openSofaSheet();
    await setSlider('Highest', 75);

    await tapWithOffsets([100], 'Tap test');

    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
  });

  test('changes a light with a 10% cap visibly under Reduce flashing', async () => {
    const {lights} = await openSofaSheet({
      stored: {settings: {reduceFlashing: true}},
    });
    await setSlider('Highest', 10);
    await tapWithOffsets([100], 'Tap test');
    const levels = [];
    lights.addStateListener((_id, state) => levels.push(state.brightness));

    await advanceTime(3000);

    expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThanOrEqual(8);
  });
});

describe('color matching', () => {
  test('shows the test color on the other lights of the room', async () => {
    const {lights} = await openSofaSheet({
      stored: {modeSettings: {byModeId: {campfire: {lightIds: ['bedside']}}}},
    });

    await pressControl('radio', 'Blue');
    await advanceTime(3000);

    expect(lights.getState('shelf').hue).toBe(220);
    expect(lights.getState('bedside')).toEqual(ORIGINAL_STATE);
  });

  test('applies a dragged tint to that light only', async () => {
    const {lights} = await openSofaSheet();

    await dragSlider('Tint', [-10]);
    await advanceTime(3000);

    expect(lights.getState('sofa').hue).toBe(16);
    expect(lights.getState('shelf').hue).toBe(26);
  });

  test('restores a color without the correction on Done', async () => {
    const state = {
      ...ORIGINAL_STATE,
      hue: 200,
      saturation: 50,
      colorTemperatureMireds: null,
    };
    const {lights} = await openWithLights([
      createLight({id: 'sofa', name: 'Sofa', state}),
    ]);
    await pressButton(/^Sofa/);
    await setSlider('Tint', 20);
    await setSlider('Richness', -20);

    await pressButton('Done');
    await advanceTime(1000);

    expect(lights.getState('sofa')).toEqual(state);
  });

  test('is absent for a white light', async () => {
    await openWithLights([
      createLight({id: 'sofa', name: 'Sofa', supportsColor: false}),
    ]);

    await pressButton(/^Sofa/);

    expect(screen.queryByText('Colour matching')).toBeNull();
  });
});

describe('Reset', () => {
  async function calibrateAndReset() {
    await openSofaSheet();
    await setSlider('Highest', 45);
    await setSlider('Richness', 10);
    await pressButton('Reset');
  }

  test('restores the defaults', async () => {
    await calibrateAndReset();

    expectSliderText('Highest', '100%');
    expectSliderText('Richness', 'Normal');
  });

  test('can be undone', async () => {
    await calibrateAndReset();

    await pressButton('Undo');

    expectSliderText('Highest', '45%');
    expectSliderText('Richness', '+10%');
  });
});
