import {listIntervalsMs} from '../dev/testing/engine/writeAnalysis';
import {getMedian} from '../src/utils/statistics';
import {expect, test} from './support/fixtures';

const DEMO_BEAT_PERIOD_MS = 60000 / 124;
// The tracker's tempos are quantized, so 124 BPM is matched within 2.
const DEMO_TEMPO_LABEL = /^12[2-6] beats per minute$/;

/** Resolves with the next `riseCount` brightness rises of the sofa light. */
const recordSofaRises = (page, riseCount) =>
  page.evaluate(
    expectedCount =>
      new Promise(resolve => {
        const rises = [];
        let previousBrightness = Infinity;
        window.fakes.lights.addStateListener((lightId, {brightness}) => {
          if (lightId !== 'sofa') {
            return;
          }
          if (brightness - previousBrightness >= 10) {
            rises.push({timeMs: Date.now()});
          }
          previousBrightness = brightness;
          if (rises.length === expectedCount) {
            resolve(rises);
          }
        });
      }),
    riseCount,
  );

test('runs Beat Sync from first launch to restored lights', async ({
  app,
  page,
}) => {
  await app.launch({stored: null});
  await app.pressButton('Continue');
  await expect(app.getText(/Allow the microphone/)).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Use 5 lights');
  const originalState = await app.callFake('lights', 'getState', 'sofa');

  await app.pressButton('Beat Sync');
  await app.pressControl('radio', 'Pulse');
  await expect(app.getControl('img', DEMO_TEMPO_LABEL)).toBeVisible();
  const intervalsMs = listIntervalsMs(await recordSofaRises(page, 12));
  expect(Math.round(getMedian(intervalsMs) / DEMO_BEAT_PERIOD_MS)).toBe(1);
  await app.pressButton('Stop');

  await expect(app.getText('Ready when the music is')).toBeVisible();
  await expect
    .poll(() => app.callFake('lights', 'getState', 'sofa'))
    .toEqual(originalState);
});

test('moves the level meter with the music', async ({app}) => {
  await app.launch();

  await app.pressButton('Beat Sync');

  // A bar of the minimum length is "v1.0".
  await expect(
    app.getControl('img', 'Level meter').locator('path'),
  ).toHaveAttribute('d', /v\d\d/);
});

test('loads the sound of a scene', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Campfire');
  const loopResponse = page.waitForResponse(/fire_loop.*\.wav/);
  const loopDurationSeconds = page.evaluate(
    () =>
      new Promise(resolve => {
        const {start} = AudioBufferSourceNode.prototype;
        AudioBufferSourceNode.prototype.start = function (...values) {
          start.apply(this, values);
          if (this.loop) {
            resolve(this.buffer.duration);
          }
        };
      }),
  );

  await app.pressButton('Start');

  expect((await loopResponse).ok()).toBe(true);
  expect(await loopDurationSeconds).toBeGreaterThan(1);
});
