import {screen} from '@testing-library/react-native';
import {DEMO_LIGHTS} from '../../../dev/seeds/lights';
import {
  advanceTime,
  applyEvent,
  getButton,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

// Home converts roomName to a string while rendering, which throws for this value.
const INVALID_ROOM_NAME = {toString: null};
const INVALID_LIGHTS = DEMO_LIGHTS.map(light => ({
  ...light,
  roomName: INVALID_ROOM_NAME,
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('restores the lights even when restoreOnExit is off', async () => {
  const {lights} = await renderApp({
    stored: {settings: {restoreOnExit: false}},
  });
  const originalState = lights.getState('sofa');
  await pressButton('Beat Sync');
  await advanceTime(1000);

  await applyEvent(() => lights.setLights(INVALID_LIGHTS));

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(lights.getState('sofa')).toEqual(originalState);
});

test('restarts the app', async () => {
  const {lights} = await renderApp({fakes: {lights: {lights: INVALID_LIGHTS}}});
  await applyEvent(() => lights.setLights(DEMO_LIGHTS));

  await pressButton('Restart Emberbeat');

  expect(getButton('Beat Sync')).toBeVisible();
});

test('does not replay the launch link on restart', async () => {
  const {lights, soundscape} = await renderApp({
    fakes: {deepLinks: {initialUrl: 'emberbeat://start/campfire'}},
  });
  await applyEvent(() => lights.setLights(INVALID_LIGHTS));
  await applyEvent(() => lights.setLights(DEMO_LIGHTS));

  await pressButton('Restart Emberbeat');
  await advanceTime();

  expect(soundscape.getLoopKey()).toBeNull();
});

test('logs the error', async () => {
  const {logger} = await renderApp({fakes: {lights: {lights: INVALID_LIGHTS}}});

  expect(logger.entries).toContainEqual({
    operation: 'app.render',
    error: expect.any(Error),
  });
});
