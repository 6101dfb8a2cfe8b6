import {screen} from '@testing-library/react-native';
import {StrictMode} from 'react';
import {
  advanceTime,
  applyEvent,
  pressButton,
  renderApp,
} from '../dev/testing/renderApp';
import {openUnlock} from '../dev/testing/unlock';
import {SLOW_READ_MS} from './stores/persistence';

const listOperations = logger => logger.entries.map(entry => entry.operation);

describe('under StrictMode', () => {
  // React Native's Animated calls findNodeHandle, which StrictMode reports.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.spyOn(console, 'error').mockRestore());

  test.each([
    [
      'leaving the app',
      ({appLifecycle}) => appLifecycle.setState('background'),
    ],
    ['unmounting', () => screen.unmount()],
  ])('%s restores the lights', async (_description, triggerEvent) => {
    const services = await renderApp({wrapper: StrictMode});
    const originalState = services.lights.getState('sofa');
    await pressButton('Beat Sync');
    await advanceTime(1000);
    expect(services.lights.getState('sofa')).not.toEqual(originalState);

    await applyEvent(() => triggerEvent(services));
    await advanceTime(1000);

    expect(services.lights.getState('sofa')).toEqual(originalState);
  });

  test('the launch link starts its mode', async () => {
    await renderApp({
      wrapper: StrictMode,
      fakes: {deepLinks: {initialUrl: 'emberbeat://start/campfire'}},
    });

    expect(screen.getByRole('heading', {name: 'Campfire'})).toBeVisible();
  });
});

test('opens Home when a stored slice has the wrong shape', async () => {
  await renderApp({
    stored: {lightSelection: {byLightId: null}, snapshots: {byLightId: null}},
  });

  expect(screen.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('logs a failed query', async () => {
  const {logger} = await openUnlock({billing: {outcome: 'unreachable'}});

  expect(listOperations(logger)).toContainEqual(
    expect.stringMatching(/^query\..*price/i),
  );
});

test('logs a failed mutation', async () => {
  const {logger} = await renderApp({fakes: {storage: {readDelayMs: 60000}}});
  await advanceTime(SLOW_READ_MS);

  await pressButton('Try again');
  await advanceTime(SLOW_READ_MS);

  expect(listOperations(logger)).toContain('mutation.loadSlices');
});
