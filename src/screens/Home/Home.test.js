import {screen} from '@testing-library/react-native';
import {renderLiveShow} from '../../../dev/testing/liveShow';
import {
  applyEvent,
  dragSlider,
  getButton,
  performAccessibilityAction,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  setSlider,
} from '../../../dev/testing/renderApp';

const renderWithMicrophone = permissionStatus =>
  renderApp({fakes: {microphone: {permissionStatus}}});

test('names the room of the selected lights', async () => {
  await renderApp();

  expect(screen.getByText('Plays in: Living Room')).toBeVisible();
});

test('counts the lightIds of Beat Sync', async () => {
  await renderApp({
    stored: {
      enabledLights: [],
      modeSettings: {byModeId: {'beat-sync': {lightIds: ['sofa', 'tv']}}},
    },
  });

  expect(getButton('2 lights')).toBeVisible();
  expect(getButton('Beat Sync')).toBeEnabled();
});

test('reports a selected light that is unreachable', async () => {
  const {lights} = await renderApp();

  await applyEvent(() => lights.setReachable('tv', false));

  expect(screen.getByText('1 light not responding')).toBeVisible();
});

test('links to the Light Picker when no light is selected', async () => {
  await renderApp({stored: {enabledLights: []}});

  await pressButton('Choose lights');

  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
});

test('offers to switch a playing scene to Beat Sync', async () => {
  const {microphone} = await renderLiveShow('campfire');
  await pressButton('Minimise');

  await pressButton('Switch to Beat Sync');

  expect(microphone.isCapturing()).toBe(true);
});

describe('microphone permission', () => {
  test('is requested by Beat Sync when undetermined', async () => {
    const {microphone} = await renderWithMicrophone('undetermined');

    await pressButton('Beat Sync');

    expect(microphone.isCapturing()).toBe(true);
  });

  test('disables Beat Sync when denied', async () => {
    await renderWithMicrophone('denied');

    expect(getButton('Beat Sync')).toBeDisabled();
  });

  test('enables Beat Sync once granted in Settings', async () => {
    await renderWithMicrophone('denied');

    await pressButton('Open Settings');

    expect(getButton('Beat Sync')).toBeEnabled();
  });
});

describe('settings', () => {
  test('keeps the sensitivity across a relaunch', async () => {
    const services = await renderApp();
    await setSlider('Sensitivity', 9);

    await relaunchApp(services);

    expect(screen.getByLabelText('Sensitivity')).toHaveAccessibilityValue({
      text: '9',
    });
  });

  test.each([
    ['increment', 6, '7'],
    ['decrement', 6, '5'],
    ['increment', 10, '10'],
  ])(
    'applies a screen-reader %s to sensitivity %i',
    async (actionName, sensitivity, expectedText) => {
      await renderApp({stored: {calibration: {sensitivity}}});
      const slider = screen.getByRole('adjustable', {name: 'Sensitivity'});

      await performAccessibilityAction(slider, actionName);

      expect(slider).toHaveAccessibilityValue({text: expectedText});
    },
  );

  test('writes nothing to storage after the first move of a drag', async () => {
    const {storage} = await renderApp();
    await dragSlider('Sensitivity', [7]);
    const writeCount = storage.getWriteCount();

    await dragSlider('Sensitivity', [8, 9, 10]);

    expect(storage.getWriteCount()).toBe(writeCount);
  });

  test('reports a failed write in a toast', async () => {
    const {storage} = await renderApp();
    storage.setFaults({isWriteFailing: true});

    await pressControl('switch', 'Keep Screen Dark');

    expect(screen.getByText(/Couldn't save your changes/)).toBeOnTheScreen();
  });
});
