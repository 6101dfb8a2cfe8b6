import {screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {createNumberedLights, DEMO_LIGHTS} from '../../../dev/seeds/lights';
import {createHomeOptions} from '../../../dev/testing/launchOptions';
import {
  renderBeatSyncWithMusic,
  renderLiveShow,
} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';

const DETECTION_MS = 8000;

async function renderWithDetachedLight() {
  const services = await renderLiveShow('movie-night');
  await advanceTime(DETECTION_MS);
  await applyEvent(() => services.lights.setState('corner', {on: false}));
  await advanceTime(DETECTION_MS);
  return services;
}

test('labels each of 12 lights with its short name', async () => {
  const lights = createNumberedLights(12).map((light, index) => ({
    ...light,
    name: `Hue color lamp ${index + 1}`,
  }));

  await renderLiveShow('campfire', createHomeOptions(lights));

  expect(screen.getAllByText(/^Lamp \d+$/)).toHaveLength(12);
});

test('counts the lights that do not fit', async () => {
  await renderLiveShow('campfire', createHomeOptions(createNumberedLights(50)));

  expect(screen.getByLabelText('39 more lights')).toBeOnTheScreen();
});

test('reports an empty light list', async () => {
  const {lights} = await renderLiveShow('movie-night');

  await applyEvent(() => lights.setLights([]));

  expect(screen.getByText("Can't find your lights")).toBeOnTheScreen();
});

test("shows only the mode's own lights", async () => {
  const modeSettings = {byModeId: {campfire: {lightIds: ['bedside']}}};

  await renderLiveShow('campfire', {stored: {modeSettings}});

  expect(queryButton('Lights in this show')).toHaveTextContent('Bedside');
});

test("opens the mode's Light Picker from the lights", async () => {
  await renderLiveShow('campfire');

  await pressButton('Lights in this show');

  expect(screen.getByText('Lights for Campfire')).toBeOnTheScreen();
});

test('names a light that was powered off externally', async () => {
  await renderWithDetachedLight();

  expect(screen.getByText('Corner has left the show')).toBeOnTheScreen();
});

test('excludes a detached light from the count', async () => {
  await renderWithDetachedLight();

  expect(screen.getByText('4 of 5 lights')).toBeOnTheScreen();
});

test('powers on a detached light after Rejoin', async () => {
  const {lights} = await renderWithDetachedLight();

  await pressButton('Rejoin');
  await advanceTime(1000);

  expect(lights.getState('corner').on).toBe(true);
});

test('reports that every write is refused', async () => {
  const {lights} = await renderBeatSyncWithMusic();

  DEMO_LIGHTS.forEach(({id}) => lights.setErrorCode(id, 'quota_exceeded'));
  await advanceTime(DETECTION_MS);

  expect(screen.getByText('Waiting for your lights')).toBeOnTheScreen();
});

test('reports that no light can follow the beat', async () => {
  const plug = createLight({
    id: 'plug',
    supportsBrightness: false,
    supportsColor: false,
  });

  await renderBeatSyncWithMusic(createHomeOptions([plug]));

  expect(screen.getByText('Not following the beat')).toBeOnTheScreen();
});

test('reports that no light is playing', async () => {
  const {lights} = await renderBeatSyncWithMusic(
    createHomeOptions([DEMO_LIGHTS[0]]),
  );

  await applyEvent(() => lights.setReachable('sofa', false));

  expect(screen.getByText('No lights are playing')).toBeOnTheScreen();
});
