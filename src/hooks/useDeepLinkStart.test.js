import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../dev/seeds/scenes';
import {moveWallClock, openStartLink} from '../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '../../dev/testing/renderApp';
import {submitCustomTimer} from '../../dev/testing/sleepTimer';
import {MINUTE_MS} from '../utils/sleepMinutes';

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

  await openStartLink(deepLinks, 'campfire');

  expect(soundscape.getLoopKey()).toBe('fire');
});

test('opens Unlock for a locked mode', async () => {
  await launchWithUrl('emberbeat://start/storm');

  expect(screen.getByText(/^Unlock it with/)).toBeVisible();
});

test('starts a locked mode after the purchase', async () => {
  const {soundscape} = await launchWithUrl('emberbeat://start/storm');

  await pressButton(/^Buy/);

  expect(soundscape.getLoopKey()).toBe('storm');
});

test.each(['emberbeat://start/deleted-scene', 'emberbeat://start/constructor'])(
  'shows a toast on Home for %s',
  async url => {
    await launchWithUrl(url);

    expect(screen.getByText(/Couldn't find that scene/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  },
);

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
  await openStartLink(deepLinks, 'campfire');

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

test('starts a percent-encoded mode id', async () => {
  await launchWithUrl('emberbeat://start/movie%2Dnight');

  expect(screen.getByRole('heading', {name: 'Movie Night'})).toBeVisible();
});

test('reports emberbeat://stop as not recognized', async () => {
  await launchWithUrl('emberbeat://stop');

  expect(screen.getByText(/Link not recognised/)).toBeOnTheScreen();
});

test('returns to Home after a locked link, a free link and Stop', async () => {
  const {deepLinks} = await launchWithUrl('emberbeat://start/storm');
  await openStartLink(deepLinks, 'campfire');
  await advanceTime(400);

  await pressButton('Stop');
  await advanceTime(2000);

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test.each(['emberbeat://stop', 'emberbeat://start/deleted-scene'])(
  'shows nothing over the dark screen for %s',
  async url => {
    const {deepLinks} = await submitCustomTimer('30');
    await advanceTime(5000);

    await applyEvent(() => deepLinks.openUrl(url));

    expect(queryButton('Show controls')).toHaveTextContent(/Off in 29:55/);
    expect(screen.queryByText(/recognised|Couldn't/)).toBeNull();
  },
);

test('reports a bad link over a visible Live Show', async () => {
  const {deepLinks} = await launchWithUrl('emberbeat://start/campfire');

  await applyEvent(() => deepLinks.openUrl('emberbeat://stop'));

  expect(screen.getByText(/Link not recognised/)).toBeOnTheScreen();
  expect(queryButton('Minimise')).toBeVisible();
});

describe('a link while home access is denied', () => {
  async function grantAccessAfter(delayMs) {
    const {lights} = await launchWithUrl('emberbeat://start/campfire', {
      fakes: {lights: {accessStatus: 'denied'}},
    });
    moveWallClock(delayMs);
    await applyEvent(() => lights.setAccessStatus('granted'));
  }

  test('starts if access is granted 9 minutes later', async () => {
    await grantAccessAfter(9 * MINUTE_MS);

    expect(queryButton('Stop')).toBeVisible();
  });

  test('has expired 11 minutes later', async () => {
    await grantAccessAfter(11 * MINUTE_MS);

    expect(screen.getByText(/link has expired/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing playing')).toBeVisible();
  });
});
