import {createNumberedLights} from '../../dev/seeds/lights';
import {createSavedScene} from '../../dev/seeds/scenes';
import {createSpeech} from '../../dev/testing/beat/speech';
import {createHomeOptions} from '../../dev/testing/launchOptions';
import {PRESETS} from '../../src/constants/presets';
import {createStartUrl} from '../../src/utils/deepLinks';
import {expect, test} from '../support/fixtures';

const METER_FILL_MS = 4000;

async function openMode(app, modeId) {
  await expect(app.getText(/^\d+ lights?$/)).toBeVisible();
  await app.callFake('deepLinks', 'openUrl', createStartUrl(modeId));
}

test('Beat Sync', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Beat Sync');
  await page.waitForTimeout(METER_FILL_MS);
  await app.saveScreenshotWithText(
    'In time with the music',
    'live-show-beat-sync',
  );

  await app.callFake('audioSession', 'setInterrupted', true);
  await app.saveScreenshotWithText('Paused', 'live-show-paused');

  await app.callFake('microphone', 'playSilence');
  await app.callFake('audioSession', 'setInterrupted', false);
  await app.saveScreenshotWithText(
    'Listening for the beat…',
    'live-show-listening',
  );
  await app.saveScreenshotWithText("Can't hear any music.", 'live-show-silent');

  await app.pressButton('Adjust the show');
  await app.saveScreenshotWithText('Palette', 'live-show-beat-controls');
});

test('speech without music', async ({app}) => {
  const {samples, sampleRate} = createSpeech(12);
  await app.launch();
  await app.pressButton('Beat Sync');
  await app.callFake('microphone', 'setSignal', {
    samples,
    sampleRate,
    loop: true,
  });
  await app.saveScreenshotWithText(
    'We can hear sound, but no music.',
    'live-show-no-music',
  );
});

test('lights not responding', async ({app}) => {
  const disconnectLight = id =>
    app.callFake('lights', 'setReachable', id, false);
  await app.launch();
  await openMode(app, 'campfire');

  await disconnectLight('corner');
  await app.saveScreenshotWithText(
    '1 light not responding',
    'live-show-one-unresponsive',
  );
  await disconnectLight('tv');
  await app.saveScreenshotWithText(
    '2 lights not responding',
    'live-show-two-unresponsive',
  );
  await Promise.all(['sofa', 'shelf', 'ceiling'].map(disconnectLight));
  await app.saveScreenshotWithText(
    'All 5 lights not responding',
    'live-show-all-unresponsive',
  );
});

test('12 lights', async ({app}) => {
  const lights = createNumberedLights(12).map((light, index) => ({
    ...light,
    name: `Hue color lamp ${index + 1}`,
  }));
  await app.launch(createHomeOptions(lights));
  await app.pressButton('Beat Sync');
  await app.saveScreenshotWithText('BPM', 'live-show-twelve-lights');

  for (const {id} of lights) {
    await app.callFake('lights', 'setErrorCode', id, 'quota_exceeded');
  }
  await app.saveScreenshotWithText(
    'Waiting for your lights',
    'live-show-writes-refused',
  );
});

test('a light powered off externally', async ({app, page}) => {
  await app.launch({stored: {isUnlocked: true}});
  await openMode(app, 'storm');
  await page.waitForTimeout(METER_FILL_MS);

  await app.callFake('lights', 'setState', 'corner', {on: false});
  await app.saveScreenshotWithText('Rejoin', 'live-show-rejoin');
});

test('a pace that the lights cannot follow', async ({app}) => {
  const [fastLight, light] = createNumberedLights(2);
  const slowLight = {...light, maxCommandsPerSecond: 1};
  await app.launch(createHomeOptions([fastLight, slowLight]));
  await app.pressButton('Beat Sync');
  await app.pressButton('Adjust the show');
  await app.pressControl('radio', 'Double');
  await app.saveScreenshotWithText(
    'Up to two changes a beat, on your faster lights',
    'live-show-pace-partly-limited',
  );

  await app.callFake('lights', 'setLights', [slowLight]);
  await app.saveScreenshotWithText(
    "Your lights can't go any faster",
    'live-show-pace-limited',
  );
});

test('Reduce flashing', async ({app}) => {
  await app.launch({stored: {settings: {reduceFlashing: true}}});
  await app.pressButton('Beat Sync');
  await app.saveScreenshotWithText(
    'Swelling with the music',
    'live-show-reduce-flashing',
  );
});

test('a beat-reactive scene without the microphone', async ({app}) => {
  await app.launch({
    stored: {isUnlocked: true},
    fakes: {microphone: {permissionStatus: 'denied'}},
  });
  await openMode(app, 'neon-city');
  await app.saveScreenshotWithText('Not listening', 'live-show-not-listening');
});

test('50 lights', async ({app}) => {
  const lights = createNumberedLights(50);
  await app.launch(createHomeOptions(lights));
  await app.pressButton('Beat Sync');
  await app.saveScreenshotWithText('BPM', 'live-show-many-lights');

  await app.callFake('lights', 'setErrorCode', 'light-1', 'timeout');
  await app.pressButton('Stop');
  await app.saveScreenshotWithText(
    'Putting your lights back…',
    'live-show-restoring',
  );
});

test('presets', async ({app}) => {
  test.slow();
  await app.launch({stored: {isUnlocked: true}});
  for (const {presetKey, name} of PRESETS) {
    await openMode(app, presetKey);
    await app.saveScreenshotWithText(name, `live-show-${presetKey}`);
  }
});

test('saved scene with one light', async ({app}) => {
  const scene = createSavedScene({
    name: 'A slow evening tide under a violet sky',
  });
  await app.launch({stored: {scenes: [scene], enabledLights: [{id: 'sofa'}]}});
  await openMode(app, scene.id);
  await app.saveScreenshotWithText('Original', 'live-show-saved-scene');

  await app.pressButton('Adjust the show');
  await app.saveScreenshotWithText('Intensity', 'live-show-scene-controls');
});
