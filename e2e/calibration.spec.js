import {createNumberedLights} from '../dev/seeds/lights';
import {createHomeOptions} from '../dev/testing/launchOptions';
import {expect, test} from './support/fixtures';
import {tapAfterFlashes} from './support/latencyTest';
import {
  openCalibration,
  openFromSettings,
  openLightSheet,
} from './support/settingsScreens';

test('slider values survive a reload', async ({app, page}) => {
  await openCalibration(app);

  await app.dragSlider('Light delay', 0.6);
  await app.dragSlider('Microphone gain', 1);
  await openLightSheet(app, 'Sofa');
  await app.dragSlider('Highest', 0.5);
  await app.pressButton('Done');
  await app.pressButton('Back');
  await page.reload();
  await openFromSettings(app, 'Calibration');

  await expect(app.getText('300 ms')).toBeVisible();
  await expect(app.getText('3.0×')).toBeVisible();
  await expect(app.getText('55%')).toBeVisible();
});

test('Tap to the flash replaces the default latency', async ({app}) => {
  await openCalibration(app, {fakes: {lights: {visibleLatencyMs: 300}}});

  await tapAfterFlashes(app, new Array(8).fill(0));

  await expect(app.getText(/^Light delay set to [2-5]\d\d ms$/)).toBeVisible();
});

test('a light shows its cap only while it is adjusted', async ({app, page}) => {
  await openCalibration(app);
  const getBrightness = async () =>
    (await app.callFake('lights', 'getState', 'sofa')).brightness;

  await openLightSheet(app, 'Sofa');
  await app.getControl('slider', 'Highest').hover();
  await page.mouse.down();
  await app.getControl('slider', 'Highest').hover({position: {x: 2, y: 10}});
  await expect.poll(getBrightness).toBe(10);
  await page.mouse.up();

  await expect.poll(getBrightness).toBe(40);
});

test('the last of 50 lights mounts only after a scroll', async ({
  app,
  page,
}) => {
  const lights = createNumberedLights(50);
  await openCalibration(app, createHomeOptions(lights));
  await app.getText('Light 1').hover();
  await expect(app.getText('Light 50')).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText('Light 50')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('Reset returns the tint to the middle of its track', async ({app}) => {
  await openCalibration(app);
  await openLightSheet(app, 'Sofa');
  await app.dragSlider('Tint', 0.9);

  await app.pressButton('Reset');

  const slider = app.getControl('slider', 'Tint');
  const track = await slider.boundingBox();
  const thumb = await slider
    .locator('[style*="z-index: 1"]')
    .last()
    .boundingBox();
  expect(thumb.x + thumb.width / 2).toBeCloseTo(track.x + track.width / 2, 0);
});
