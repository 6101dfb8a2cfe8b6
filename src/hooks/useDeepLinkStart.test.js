import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../dev/seeds/scenes';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '../../dev/testing/renderApp';

const launchWithUrl = (initialUrl, {stored, fakes} = {}) =>
  renderApp({stored, fakes: {...fakes, deepLinks: {initialUrl}}});

test('acceptance check 11: the Storm shortcut opens Live Show with Storm', async () => {
  await launchWithUrl('emberbeat://start/storm', {stored: {isUnlocked: true}});

  expect(screen.getByRole('heading', {name: 'Storm'})).toBeVisible();
  expect(queryButton('Stop')).toBeVisible();
});

test('starts a saved scene', async () => {
  await launchWithUrl('emberbeat://start/scene-1', {
    stored: {scenes: [createSavedScene()]},
  });

  expect(screen.getByRole('heading', {name: 'Dusk Tide'})).toBeVisible();
});

test('switches a running session to the linked mode', async () => {
  const {deepLinks, soundscape} = await launchWithUrl(
    'emberbeat://start/beat-sync',
  );

  await applyEvent(() => deepLinks.openUrl('emberbeat://start/campfire'));

  expect(soundscape.getLoopKey()).toBe('fire');
});

test('opens Unlock for a locked mode', async () => {
  await launchWithUrl('emberbeat://start/storm');

  expect(screen.getByText('Unlock everything')).toBeVisible();
});

test('starts a locked mode after the purchase', async () => {
  const {soundscape} = await launchWithUrl('emberbeat://start/storm');

  await pressButton(/^Buy/);

  expect(soundscape.getLoopKey()).toBe('storm');
});

test.each([
  'emberbeat://start/deleted-scene',
  'emberbeat://start/constructor',
  'emberbeat://start/%E0%A4%A',
])('shows a toast on Home for %s', async url => {
  await launchWithUrl(url);

  expect(screen.getByText(/Couldn't find that scene/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('starts from the Light Picker when no light was selected', async () => {
  await launchWithUrl('emberbeat://start/campfire', {
    stored: {enabledLights: []},
  });

  await pressControl('checkbox', /Sofa/);
  await pressButton('Start Campfire');

  expect(queryButton('Stop')).toBeVisible();
});

test('explains on Home that Beat Sync needs the microphone', async () => {
  await launchWithUrl('emberbeat://start/beat-sync', {
    fakes: {microphone: {permissionStatus: 'denied'}},
  });

  expect(screen.getByText('The microphone is off')).toBeVisible();
});

test('waits for the active app state', async () => {
  const {appLifecycle} = await launchWithUrl('emberbeat://start/campfire', {
    fakes: {appLifecycle: {state: 'inactive'}},
  });
  expect(queryButton('Stop')).toBeNull();

  await applyEvent(() => appLifecycle.setState('active'));

  expect(queryButton('Stop')).toBeVisible();
});

test('waits for the store to load', async () => {
  const {deepLinks} = await renderApp({fakes: {storage: {readDelayMs: 1000}}});
  await applyEvent(() => deepLinks.openUrl('emberbeat://start/campfire'));

  await advanceTime(1000);
  await advanceTime();

  expect(queryButton('Stop')).toBeVisible();
});

test('waits for onboarding', async () => {
  await launchWithUrl('emberbeat://start/campfire', {
    stored: null,
    fakes: {lights: {accessStatus: 'undetermined'}},
  });
  await pressButton('Continue');
  await pressButton('Continue');

  await pressButton('Use 5 lights');

  expect(queryButton('Stop')).toBeVisible();
});
