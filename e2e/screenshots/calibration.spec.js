import {createNumberedLights} from '../../dev/seeds/lights';
import {expect, test} from '../support/fixtures';
import {tapAfterFlashes} from '../support/latencyTest';
import {openCalibration, openLightSheet} from '../support/settingsScreens';

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

test('Tap to the flash', async ({app}) => {
  await openCalibration(app);
  await app.saveScreenshot('calibration');

  await tapAfterFlashes(app, new Array(5).fill(0));
  await app.saveScreenshot('calibration-test-running');

  await app.pressButton('Cancel');
  await tapAfterFlashes(app, [0, 450, 0, 450, 0, 450, 0, 450]);
  await expect(app.getText("Let's try that again")).toBeVisible();
  await app.saveScreenshot('calibration-test-scattered');
});

test('a measured latency', async ({app}) => {
  await openCalibration(app);
  await tapAfterFlashes(app, new Array(8).fill(60));
  await expect(app.getText(/^Light delay set to/)).toBeVisible();
  await app.saveScreenshot('calibration-test-succeeded');
});

test('the idle timeout', async ({app, page}) => {
  await page.clock.install();
  await openCalibration(app);
  await app.pressButton('Tap to the flash');
  await page.clock.fastForward('00:31');
  await expect(app.getText(/^No taps for a while/)).toBeVisible();
  await app.saveScreenshot('calibration-test-timed-out');
});

test('no lights or microphone permission', async ({app}) => {
  await openCalibration(app, {
    stored: {enabledLights: []},
    fakes: {microphone: {permissionStatus: 'undetermined'}},
  });
  await expect(app.getText('Allow the microphone')).toBeVisible();
  await app.saveScreenshot('calibration-no-lights');
});

test('50 lights with the microphone denied', async ({app}) => {
  const lights = createNumberedLights(50);
  lights[0].name =
    'The tall reading lamp behind the armchair by the bay window';
  lights[1].reachable = false;
  Object.assign(lights[2], {supportsColor: false, supportsBrightness: false});
  await openCalibration(app, {
    stored: {enabledLights: lights},
    fakes: {lights: {lights}, microphone: {permissionStatus: 'denied'}},
  });
  await app.getControl('button', 'Open Settings').scrollIntoViewIfNeeded();
  await app.saveScreenshot('calibration-microphone-denied');

  await scrollToTop(app.getText('Brightness limit'));
  await app.saveScreenshot('calibration-many-lights');

  await openLightSheet(app, lights[0].name);
  await app.saveScreenshot('calibration-light-long-name');

  await app.pressButton('Done');
  await openLightSheet(app, 'Light 2');
  await app.saveScreenshot('calibration-light-not-responding');
});

test('the sheet of one light', async ({app}) => {
  await openCalibration(app);
  await openLightSheet(app, 'Sofa');
  await app.dragSlider('Highest', 0.83);
  await app.dragSlider('Lowest', 0.12);
  await app.dragSlider('Extra delay', 0.08);
  await app.saveScreenshot('calibration-light');

  await app.pressButton('Tap test');
  await expect(app.getText(/^\d of 8$/)).toBeInViewport();
  await app.saveScreenshot('calibration-light-tap-test');

  await app.pressButton('Cancel');
  await app.dragSlider('Tint', 0.35);
  await app.dragSlider('Richness', 0.62);
  await app.saveScreenshot('calibration-light-colour');
});

test('no light responding', async ({app, page}) => {
  await openCalibration(app);
  await page.evaluate(() => {
    window.fakes.lights.read = () => Promise.reject({code: 'unreachable'});
  });
  await app.pressButton('Tap to the flash');
  await expect(app.getText('No light is responding')).toBeVisible();
  await app.saveScreenshot('calibration-test-unresponsive');
});
