import {screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {createNumberedLights} from '../../../dev/seeds/lights';
import {
  navigateToCalibration,
  openCalibration,
  openWithLights,
  tapWithOffsets,
} from '../../../dev/testing/calibration';
import {leaveAndReturn} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  dragSlider,
  pressButton,
  relaunchApp,
  setSlider,
} from '../../../dev/testing/renderApp';

const ORIGINAL_STATE = createLight({id: 'sofa'}).state;

describe.each([
  ['Light delay', [200, 250, 300], '300 ms'],
  ['Microphone gain', [1.5, 2, 2.5], '2.5×'],
])('the %s slider', (label, values, expectedText) => {
  test('keeps its value across a relaunch', async () => {
    const services = await openCalibration();
    await setSlider(label, values.at(-1));

    await relaunchApp(services);
    await navigateToCalibration();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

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
    [new Array(8).fill(-40), 'Light delay set to 0 ms', '0 ms'],
    [new Array(8).fill(800), 'Light delay set to 500 ms', /slower than that/],
    [new Array(8).fill(1100), 'Light delay set to 500 ms', /slower than that/],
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
    await leaveAndReturn({appLifecycle});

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

  test('reports that no light responds', async () => {
    const {lights} = await openCalibration();
    jest.spyOn(lights, 'read').mockRejectedValue({code: 'unreachable'});

    await pressButton('Tap to the flash');
    await advanceTime(3000);

    expect(screen.getByText('No light is responding')).toBeOnTheScreen();
  });

  test('stops reporting that no light responds once they return', async () => {
    const {lights} = await openCalibration();
    const setReachable = isReachable =>
      applyEvent(() =>
        lights
          .getLights()
          .forEach(({id}) => lights.setReachable(id, isReachable)),
      );
    await pressButton('Tap to the flash');
    await setReachable(false);
    await advanceTime(3000);

    await setReachable(true);

    expect(
      screen.getByText('Tap once to start the flashes.'),
    ).toBeOnTheScreen();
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

describe('the light list', () => {
  test('includes a light that only one mode uses', async () => {
    await openCalibration({
      stored: {modeSettings: {byModeId: {campfire: {lightIds: ['bedside']}}}},
    });

    expect(screen.getByText('Bedside')).toBeOnTheScreen();
    expect(screen.queryByText('Wardrobe')).toBeNull();
  });

  test('mounts only the first rows of 50 lights', async () => {
    await openWithLights(createNumberedLights(50));

    expect(screen.getAllByText(/^Light \d+$/).length).toBeLessThan(20);
  });
});
