import {createNumberedLights} from '../../dev/seeds/lights';
import {createSavedScene} from '../../dev/seeds/scenes';
import {createSpeech} from '../../dev/testing/beat/speech';
import {PRESETS} from '../../src/constants/presets';
import {createStartUrl} from '../../src/utils/deepLinks';
import {expect, test} from '../support/fixtures';

const METER_FILL_MS = 4000;

async function saveWhenVisible(app, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await app.saveScreenshot(`live-show-${name}`);
}

async function openMode(app, modeId) {
  await expect(app.getText(/^\d+ lights?$/)).toBeVisible();
  await app.callFake('deepLinks', 'openUrl', createStartUrl(modeId));
}

test('Beat Sync', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Beat Sync');
  await page.waitForTimeout(METER_FILL_MS);
  await saveWhenVisible(app, 'In time with the music', 'beat-sync');

  await app.callFake('audioSession', 'setInterrupted', true);
  await saveWhenVisible(app, 'Paused', 'paused');

  await app.callFake('microphone', 'playSilence');
  await app.callFake('audioSession', 'setInterrupted', false);
  await saveWhenVisible(app, 'Listening for the beat…', 'listening');
  await saveWhenVisible(app, "Can't hear any music.", 'silent');

  await app.pressButton('Adjust the show');
  await saveWhenVisible(app, 'Palette', 'beat-controls');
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
  await saveWhenVisible(app, 'We can hear sound, but no music.', 'no-music');
});

test('lights not responding', async ({app}) => {
  const disconnectLight = id =>
    app.callFake('lights', 'setReachable', id, false);
  await app.launch();
  await openMode(app, 'campfire');

  await disconnectLight('corner');
  await saveWhenVisible(app, '1 light not responding', 'one-unresponsive');
  await disconnectLight('tv');
  await saveWhenVisible(app, '2 lights not responding', 'two-unresponsive');
  await Promise.all(['sofa', 'shelf', 'ceiling'].map(disconnectLight));
  await saveWhenVisible(app, 'All 5 lights not responding', 'all-unresponsive');
});

test('12 lights', async ({app}) => {
  const lights = createNumberedLights(12).map((light, index) => ({
    ...light,
    name: `Hue color lamp ${index + 1}`,
  }));
  await app.launch({
    stored: {enabledLights: lights},
    fakes: {lights: {lights}},
  });
  await app.pressButton('Beat Sync');
  await saveWhenVisible(app, 'BPM', 'twelve-lights');

  for (const {id} of lights) {
    await app.callFake('lights', 'setErrorCode', id, 'quota_exceeded');
  }
  await saveWhenVisible(app, 'Waiting for your lights', 'writes-refused');
});

test('a light powered off externally', async ({app, page}) => {
  await app.launch({stored: {isUnlocked: true}});
  await openMode(app, 'storm');
  await page.waitForTimeout(METER_FILL_MS);

  await app.callFake('lights', 'setState', 'corner', {on: false});
  await saveWhenVisible(app, 'Rejoin', 'rejoin');
});

test('Reduce flashing', async ({app}) => {
  await app.launch({stored: {settings: {reduceFlashing: true}}});
  await app.pressButton('Beat Sync');
  await saveWhenVisible(app, 'Swelling with the music', 'reduce-flashing');
});

test('a beat-reactive scene without the microphone', async ({app}) => {
  await app.launch({
    stored: {isUnlocked: true},
    fakes: {microphone: {permissionStatus: 'denied'}},
  });
  await openMode(app, 'neon-city');
  await saveWhenVisible(app, 'Not listening', 'not-listening');
});

test('50 lights', async ({app}) => {
  const lights = createNumberedLights(50);
  await app.launch({
    stored: {enabledLights: lights},
    fakes: {lights: {lights}},
  });
  await app.pressButton('Beat Sync');
  await saveWhenVisible(app, 'BPM', 'many-lights');

  await app.callFake('lights', 'setErrorCode', 'light-1', 'timeout');
  await app.pressButton('Stop');
  await saveWhenVisible(app, 'Putting your lights back…', 'restoring');
});

test('presets', async ({app}) => {
  test.slow();
  await app.launch({stored: {isUnlocked: true}});
  for (const {presetKey, name} of PRESETS) {
    await openMode(app, presetKey);
    await saveWhenVisible(app, name, presetKey);
  }
});

test('saved scene with one light', async ({app}) => {
  const scene = createSavedScene({
    name: 'A slow evening tide under a violet sky',
  });
  await app.launch({stored: {scenes: [scene], enabledLights: [{id: 'sofa'}]}});
  await openMode(app, scene.id);
  await saveWhenVisible(app, 'Original', 'saved-scene');

  await app.pressButton('Adjust the show');
  await saveWhenVisible(app, 'Intensity', 'scene-controls');
});
