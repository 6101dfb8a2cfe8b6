import {fireEvent, screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {createNumberedLights} from '../../../dev/seeds/lights';
import {
  advanceTime,
  applyEvent,
  dragSlider,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setSlider,
} from '../../../dev/testing/renderApp';

const PULSE_PERIOD_MS = 1000;
const ORIGINAL_STATE = createLight({id: 'sofa'}).state;

async function navigateToCalibration() {
  await openTab('Settings');
  await pressButton(/^Calibration/);
}

async function openCalibration(options) {
  const services = await renderApp(options);
  await navigateToCalibration();
  return services;
}

const openWithLights = lights =>
  openCalibration({stored: {enabledLights: lights}, fakes: {lights: {lights}}});

/** Starts the test, then touches down `offsetsMs[i]` after pulse `i + 2`. */
async function tapWithOffsets(offsetsMs) {
  const pad = screen.getByRole('button', {name: 'Tap to the flash'});
  const startedAt = Date.now();
  fireEvent.press(pad);
  for (const [index, offsetMs] of offsetsMs.entries()) {
    const pulseAt = startedAt + (index + 2) * PULSE_PERIOD_MS;
    await advanceTime(pulseAt + offsetMs - Date.now());
    fireEvent(pad, 'pressIn');
    await advanceTime(80);
    fireEvent.press(pad);
  }
  await advanceTime(500);
}

describe.each([
  ['Light delay', [200, 250, 300], '300 ms'],
  ['Microphone gain', [1.5, 2, 2.5], '2.5×'],
  ['Sofa', [80, 60, 45], '45%'],
])('the %s slider', (label, values, expectedText) => {
  test('keeps its value across a relaunch', async () => {
    const services = await openCalibration();
    await setSlider(label, values.at(-1));

    await relaunchApp(services);
    await navigateToCalibration();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  // The first move of a brightness cap persists the light's snapshot.
  test('writes nothing to storage after the first move of a drag', async () => {
    const {storage} = await openCalibration();
    await dragSlider(label, values.slice(0, 1));
    const writeCount = storage.getWriteCount();

    await dragSlider(label, values.slice(1));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(storage.getWriteCount()).toBe(writeCount);
  });
});

describe('Tap to the flash', () => {
  test.each([
    [
      [210, 190, 260, 220, 220, 480, 230, 200],
      'Light delay set to 220 ms',
      '220 ms',
    ],
    [[-40, 30, -20, 20, 20, 40, -10, 50], 'Light delay set to 20 ms', '20 ms'],
    [[0, 450, 120, 600, 300, -150, 520, 40], "Let's try that again", '150 ms'],
  ])(
    'reports taps at %p as %p',
    async (offsetsMs, expectedMessage, expectedText) => {
      await openCalibration();

      await tapWithOffsets(offsetsMs);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('restores the lights after the last tap', async () => {
    const {lights} = await openCalibration();

    await tapWithOffsets(new Array(8).fill(100));

    expect(lights.getState('sofa')).toEqual(ORIGINAL_STATE);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Back', () => pressButton('Back')],
    ['the idle timeout', () => advanceTime(31000)],
  ])('restores the lights on %s', async (_title, endTest) => {
    const {lights} = await openCalibration({
      fakes: {microphone: {permissionStatus: 'denied'}},
    });
    await tapWithOffsets([100]);
    expect(lights.getState('sofa')).not.toEqual(ORIGINAL_STATE);

    await endTest();
    await advanceTime(500);

    expect(lights.getState('sofa')).toEqual(ORIGINAL_STATE);
  });

  test('restarts from zero taps after the app was left', async () => {
    const {appLifecycle} = await openCalibration();
    await tapWithOffsets([100, 100]);
    await applyEvent(() => appLifecycle.setState('background'));
    await applyEvent(() => appLifecycle.setState('active'));

    await pressButton('Tap to the flash');

    expect(screen.getByText('0 of 8')).toBeOnTheScreen();
  });

  test('keeps the result after a ninth tap in rhythm', async () => {
    await openCalibration();

    await tapWithOffsets(new Array(9).fill(100));

    expect(screen.getByText('Light delay set to 100 ms')).toBeOnTheScreen();
  });

  test('ignores a tap before the first pulse', async () => {
    await openCalibration();

    await pressButton('Tap to the flash');
    await pressButton('Tap to the flash');

    expect(screen.getByText('0 of 8')).toBeOnTheScreen();
  });

  test('leads to the Light Picker without a dimmable light', async () => {
    await openWithLights([
      createLight({id: 'plug', supportsBrightness: false}),
    ]);

    await pressButton(/^Tap to the flash/);

    expect(screen.getByRole('heading', {name: 'Lights'})).toBeOnTheScreen();
  });
});

describe('the microphone', () => {
  test.each(['Back', 'Choose lights'])('closes after %p', async label => {
    const {microphone} = await openCalibration({stored: {enabledLights: []}});
    expect(microphone.isCapturing()).toBe(true);

    await pressButton(label);

    expect(microphone.isCapturing()).toBe(false);
  });

  test('stays closed while permission is denied', async () => {
    const {microphone} = await openCalibration({
      fakes: {microphone: {permissionStatus: 'denied'}},
    });

    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
    expect(microphone.isCapturing()).toBe(false);
  });

  test('opens once permission is granted', async () => {
    const {microphone} = await openCalibration({
      fakes: {microphone: {permissionStatus: 'undetermined'}},
    });

    await pressButton(/^Allow the microphone/);

    expect(microphone.isCapturing()).toBe(true);
  });
});

describe('brightness caps', () => {
  test('shows a dragged cap on that light only', async () => {
    const {lights} = await openCalibration();

    await dragSlider('Sofa', [90, 75]);
    await advanceTime(3000);

    expect(lights.getState('sofa').brightness).toBe(75);
    expect(lights.getState('shelf')).toEqual(ORIGINAL_STATE);
  });

  test('restores every adjusted light after the last release', async () => {
    const {lights} = await openCalibration();

    await setSlider('Sofa', 75);
    await setSlider('Shelf', 20);
    await advanceTime(2000);

    expect(lights.getState('sofa')).toEqual(ORIGINAL_STATE);
    expect(lights.getState('shelf')).toEqual(ORIGINAL_STATE);
  });

  test('does not end a latency test that starts before the restore', async () => {
    await openCalibration();
    await setSlider('Sofa', 75);

    await tapWithOffsets([100]);

    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 50 lights', async () => {
    await openWithLights(createNumberedLights(50));

    expect(screen.getAllByText(/^Light \d+$/).length).toBeLessThan(20);
  });
});
