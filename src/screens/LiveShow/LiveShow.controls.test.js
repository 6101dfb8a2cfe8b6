import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {recordWrites} from '../../../dev/testing/engine/testEngine';
import {
  playMusic,
  renderBeatSyncWithMusic,
  renderLiveShow,
} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  pressButton,
  pressControl,
  relaunchApp,
  setSlider,
} from '../../../dev/testing/renderApp';

const REDUCE_FLASHING = {stored: {settings: {reduceFlashing: true}}};

async function openControls(modeId) {
  const services = await renderLiveShow(modeId);
  await pressButton('Adjust the show');
  return services;
}

test.each(['beat-sync', 'campfire'])(
  'scales %s to its Brightness',
  async modeId => {
    const services = await openControls(modeId);

    await setSlider('Brightness', 20);
    const writes = recordWrites(services.lights);
    await playMusic(services);

    const peakBrightness = Math.max(
      ...writes.map(({attributes}) => attributes.brightness ?? 0),
    );
    expect(peakBrightness).toBeGreaterThan(10);
    expect(peakBrightness).toBeLessThanOrEqual(20);
  },
);

test('keeps Brightness across a restart', async () => {
  const services = await openControls('beat-sync');
  await setSlider('Brightness', 40);
  await advanceTime(1000);

  await relaunchApp(services);
  await pressButton('Beat Sync');
  await advanceTime(1000);
  await pressButton('Adjust the show');

  expect(screen.getByLabelText('Brightness')).toHaveAccessibilityValue({
    text: '40%',
  });
});

test('applies Volume to the soundscape', async () => {
  const {soundscape} = await openControls('campfire');

  await setSlider('Volume', 0);

  expect(soundscape.getFade().targetVolume).toBe(0);
});

test.each(['Half', 'Shuffle'])('selects %s for Beat Sync', async name => {
  await openControls('beat-sync');

  await pressControl('radio', name);

  expect(screen.getByRole('radio', {name})).toBeChecked();
});

test('hides the patterns with Reduce flashing', async () => {
  await renderLiveShow('beat-sync', REDUCE_FLASHING);

  expect(screen.queryByRole('radio', {name: 'Chase'})).toBeNull();
});

test('describes swells with Reduce flashing', async () => {
  await renderBeatSyncWithMusic(REDUCE_FLASHING);

  expect(screen.getByText('Swelling with the music')).toBeOnTheScreen();
});

test('reports a denied microphone in a beat-reactive scene', async () => {
  await renderLiveShow('neon-city', {
    stored: {isUnlocked: true},
    fakes: {microphone: {permissionStatus: 'denied'}},
  });

  expect(screen.getByText('Not listening')).toBeOnTheScreen();
});

test('shows the mood of a saved scene', async () => {
  const scene = createSavedScene({promptText: 'calm sea'});

  await renderLiveShow(scene.id, {stored: {scenes: [scene]}});

  expect(screen.getByText('“calm sea”')).toBeOnTheScreen();
});
