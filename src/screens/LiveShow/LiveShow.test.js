import {screen} from '@testing-library/react-native';
import {leaveAndReturn} from '../../../dev/testing/deviceEvents';
import {BackHandler} from 'react-native';
import {DEMO_LIGHTS} from '../../../dev/seeds/lights';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {recordWrites} from '../../../dev/testing/engine/testEngine';
import {
  getMaxCountPerSecond,
  selectLight,
} from '../../../dev/testing/engine/writeAnalysis';
import {
  countIndicatorPulses,
  playMusic,
  renderBeatSyncWithMusic,
  renderLiveShow,
} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';

const TWO_LIGHTS = {stored: {enabledLights: DEMO_LIGHTS.slice(0, 2)}};
const WARM_WHITE = {on: true, brightness: 40, colorTemperatureMireds: 370};

test('acceptance check 2: Beat Sync pulses within the rate limit', async () => {
  const services = await renderApp(TWO_LIGHTS);
  const writes = recordWrites(services.lights);

  await pressButton('Beat Sync');
  await playMusic(services);

  expect(await countIndicatorPulses(3000)).toBeGreaterThanOrEqual(5);
  for (const lightId of ['sofa', 'shelf']) {
    const maxWriteCount = getMaxCountPerSecond(selectLight(writes, lightId));
    expect(maxWriteCount).toBeGreaterThanOrEqual(2);
    expect(maxWriteCount).toBeLessThanOrEqual(10);
  }
});

test('acceptance check 3: leaving the app restores the lights within 3 s', async () => {
  const {appLifecycle, lights} = await renderLiveShow('campfire');
  expect(lights.getState('sofa')).not.toMatchObject(WARM_WHITE);

  await applyEvent(() => appLifecycle.setState('background'));
  await advanceTime(2900);

  for (const {id} of DEMO_LIGHTS.slice(0, 5)) {
    expect(lights.getState(id)).toMatchObject(WARM_WHITE);
  }
});

test('acceptance check 9: Beat Sync resumes after a call', async () => {
  const {audioSession, microphone} = await renderLiveShow('beat-sync');

  await applyEvent(() => audioSession.setInterrupted(true));
  expect(screen.getByText('Paused for a call or alert')).toBeOnTheScreen();
  expect(microphone.isCapturing()).toBe(false);
  await applyEvent(() => audioSession.setInterrupted(false));

  expect(screen.getByText('Listening for the beat…')).toBeOnTheScreen();
  expect(microphone.isCapturing()).toBe(true);
});

test('acceptance check 10: the session continues without an unreachable light', async () => {
  const {lights} = await renderLiveShow('campfire');

  await applyEvent(() => lights.setReachable('corner', false));
  const writes = recordWrites(lights);
  await advanceTime(2000);

  expect(screen.getByText('1 light not responding')).toBeOnTheScreen();
  expect(screen.getByLabelText('Corner, not responding')).toBeOnTheScreen();
  expect(new Set(writes.map(write => write.lightId))).toEqual(
    new Set(['sofa', 'shelf', 'ceiling', 'tv']),
  );
});

test('offers the Light Picker when no light responds', async () => {
  const {lights} = await renderLiveShow('campfire', TWO_LIGHTS);
  await applyEvent(() => lights.setReachable('sofa', false));
  await applyEvent(() => lights.setReachable('shelf', false));

  await pressButton('Choose lights');

  expect(queryButton('Use 2 lights')).toBeOnTheScreen();
});

test('reports silence after 5 s', async () => {
  await renderLiveShow('beat-sync');

  await advanceTime(5000);

  expect(screen.getByText("Can't hear any music.")).toBeOnTheScreen();
});

test('reports a microphone that delivers no frames', async () => {
  const {microphone} = await renderLiveShow('beat-sync');

  microphone.setSignal(null);
  await advanceTime(3000);

  expect(screen.getByText('The microphone is busy')).toBeOnTheScreen();
});

test('closes when the microphone permission is revoked', async () => {
  const services = await renderLiveShow('beat-sync');

  services.microphone.setPermissionStatus('denied');
  await leaveAndReturn(services, 0, 'inactive');

  expect(screen.getByText('The microphone is off')).toBeVisible();
});

test('closes after Stop', async () => {
  await renderLiveShow('beat-sync');

  await pressButton('Stop');

  expect(screen.getByText('Ready when the music is')).toBeOnTheScreen();
});

test('stays open while the lights are being restored', async () => {
  const {lights} = await renderLiveShow('campfire');
  lights.setErrorCode('sofa', 'timeout');

  await pressButton('Stop');

  expect(screen.getByText('Putting your lights back…')).toBeOnTheScreen();
  expect(queryButton('Stop')).toBeBusy();
});

test('keeps the session running when minimized', async () => {
  const {microphone} = await renderLiveShow('beat-sync');

  await pressButton('Minimise');

  expect(queryButton('Open Beat Sync')).toBeOnTheScreen();
  expect(microphone.isCapturing()).toBe(true);
});

test("minimizes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLiveShow('campfire');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await applyEvent(handleBackPress);

  expect(queryButton('Open Campfire')).toBeOnTheScreen();
});

test('shows the tempo when reopened', async () => {
  await renderBeatSyncWithMusic();
  await pressButton('Minimise');

  await pressButton('Open Beat Sync');

  expect(screen.getByLabelText(/^(119|120|121) beats per/)).toBeOnTheScreen();
});

test('selects a pattern', async () => {
  await renderLiveShow('beat-sync');

  await pressControl('radio', 'Chase');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Chase',
  );
});

test('applies a palette to the playing lights', async () => {
  const {lights} = await renderLiveShow('campfire');

  await pressButton('Palette: Flame');
  await pressControl('radio', 'Drizzle');
  await advanceTime(1000);

  expect(lights.getState('sofa').hue).toBeGreaterThan(195);
  expect(lights.getState('sofa').hue).toBeLessThan(215);
});

test('turns off the soundscape of a playing saved scene', async () => {
  const scene = createSavedScene();
  const {soundscape} = await renderLiveShow(scene.id, {
    stored: {scenes: [scene]},
  });
  expect(soundscape.getLoopKey()).toBe(scene.soundscape);

  await pressButton('Adjust the show');
  await pressControl('switch', 'Soundscape');

  expect(soundscape.getLoopKey()).toBeNull();
});
