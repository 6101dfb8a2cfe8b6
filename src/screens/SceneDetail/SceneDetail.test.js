import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  applyEvent,
  getButton,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
  renderApp,
  setSlider,
} from '../../../dev/testing/renderApp';

async function openSceneDetail(name, fakes) {
  const services = await renderApp({stored: {isUnlocked: true}, fakes});
  await pressButton(name);
  return services;
}

test('remembers the intensity across a relaunch', async () => {
  const services = await openSceneDetail('Campfire');
  await setSlider('Intensity', 85);

  await relaunchApp(services);
  await pressButton('Campfire');

  expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
    text: '85',
  });
});

test('keeps a palette choice to one preset', async () => {
  await openSceneDetail('Campfire');
  await pressControl('radio', 'Neon');

  await pressButton('Back');
  await pressButton('Storm');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Thunder',
  );
});

test.each([
  [0, '0.25×'],
  [8, '1×'],
  [16, '4×'],
])('shows speed position %d as %s', async (position, text) => {
  await openSceneDetail('Campfire');

  await setSlider('Speed', position);

  expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({text});
});

test.each([
  ['Campfire', 'fire'],
  ['Movie Night', null],
])('starts %s with loop %s by default', async (name, expectedLoopKey) => {
  const {soundscape} = await openSceneDetail(name);

  await pressButton('Start');

  expect(soundscape.getLoopKey()).toBe(expectedLoopKey);
});

test('plays a loop for a silent preset once its soundscape is on', async () => {
  const {soundscape} = await openSceneDetail('Movie Night');
  await pressControl('switch', 'Soundscape');

  await pressButton('Start');

  expect(soundscape.getLoopKey()).toBe('projector');
});

test('is replaced by Live Show on Start', async () => {
  await openSceneDetail('Campfire');
  await pressButton('Start');

  await pressButton('Minimise');

  expect(getButton('Open Campfire')).toBeVisible();
});

test('opens Live Show after a microphone request', async () => {
  await openSceneDetail('Neon City', {
    microphone: {permissionStatus: 'undetermined'},
  });

  await pressButton('Start');

  expect(getButton('Stop')).toBeVisible();
});

test('reports a sound that fails to load', async () => {
  const {soundscape} = await openSceneDetail('Campfire');
  soundscape.setLoadFailing(true);

  await pressButton('Start');

  expect(screen.getByText(/Couldn't play the sound/)).toBeOnTheScreen();
});

test('plays a beat-reactive preset without microphone permission', async () => {
  const {lights} = await openSceneDetail('Neon City', {
    microphone: {permissionStatus: 'denied'},
  });

  await pressButton('Start');
  await advanceTime(1000);

  expect(lights.getState('sofa').hue).toEqual(expect.any(Number));
});

describe('while Campfire plays', () => {
  async function playCampfireAndOpen(name) {
    const services = await openSceneDetail('Campfire');
    await pressButton('Start');
    await pressButton('Minimise');
    // Home's tile precedes the active-session bar, which also contains the name.
    await applyEvent(() =>
      fireEvent.press(screen.getAllByRole('button', {name})[0]),
    );
    return services;
  }

  test('stops the session', async () => {
    const {soundscape} = await playCampfireAndOpen('Campfire');

    await pressButton('Stop');

    expect(soundscape.getLoopKey()).toBeNull();
    expect(queryButton('Start')).toBeOnTheScreen();
  });

  test('opens Live Show from its playing state', async () => {
    await playCampfireAndOpen('Campfire');

    await pressButton('Playing now');

    expect(queryButton('Minimise')).toBeOnTheScreen();
  });

  test('offers Start for another scene', async () => {
    await playCampfireAndOpen('Storm');

    expect(queryButton('Start')).toBeOnTheScreen();
  });
});

describe('Reset to defaults', () => {
  async function changeSpeedAndReset() {
    await renderApp({
      stored: {modeSettings: {byModeId: {campfire: {lightIds: ['bedside']}}}},
    });
    await pressButton('Campfire');
    await setSlider('Speed', 16);
    await pressButton('Reset to defaults');
  }

  test('restores the default speed', async () => {
    await changeSpeedAndReset();

    expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({
      text: '1×',
    });
  });

  test('keeps the lights of the scene', async () => {
    await changeSpeedAndReset();

    expect(queryButton('Plays in: Bedroom')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await changeSpeedAndReset();

    await pressButton('Undo');

    expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({
      text: '4×',
    });
  });
});
