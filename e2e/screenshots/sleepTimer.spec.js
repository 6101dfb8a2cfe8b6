import {expect, test} from '../support/fixtures';

test('before a session', async ({app}) => {
  await app.launch();
  await app.pressButton('Sleep Timer');
  await expect(app.getText('Set timer')).toBeInViewport();
  await app.saveScreenshot('sleep-timer-before-session');

  await app.getControl('textbox', 'Custom minutes').fill('120');
  await app.saveScreenshot('sleep-timer-custom');

  await app.getControl('textbox', 'Custom minutes').fill('300');
  await app.pressButton('Set timer');
  await app.saveScreenshot('sleep-timer-invalid');

  await app.pressControl('radio', '60 minutes');
  await app.pressButton('Set timer');
  await expect(app.getText('60 min')).toBeVisible();
  await app.saveScreenshot('sleep-timer-pending');
});

test('during a session', async ({app, page}) => {
  await page.clock.install();
  await app.launch({stored: {isUnlocked: true}});
  await app.pressButton('Rainy Night');
  await app.pressButton('Start');
  await app.pressButton('Sleep Timer');
  await expect(app.getText('Start timer')).toBeInViewport();
  await app.saveScreenshot('sleep-timer');

  await app.pressControl('radio', 'Night light');
  await app.pressControl('radio', 'End early');
  await page.mouse.wheel(0, 200);
  await app.pressControl('switch', 'Always use with this scene');
  await app.saveScreenshot('sleep-timer-night-light');

  await app.pressButton('Start timer');
  await expect(app.getText('Tap to show Stop')).toBeVisible();
  await app.saveScreenshot('keep-screen-dark');

  await app.pressButton('Show controls');
  await app.pressButton('Sleep Timer');
  await expect(app.getText('Cancel timer')).toBeInViewport();
  await app.saveScreenshot('sleep-timer-change');

  await app.pressButton('Change timer');
  await app.saveScreenshot('live-show-countdown');

  await page.clock.fastForward('30:00');
  await app.pressButton('Show controls');
  await expect(app.getText('Good night')).toBeVisible();
  await app.saveScreenshot('live-show-fading');
});

test("a scene's own timer", async ({app}) => {
  await app.launch({
    stored: {modeSettings: {byModeId: {campfire: {sleepMinutes: 15}}}},
  });
  await app.pressButton('Campfire');
  await app.getControl('button', 'Sleep Timer for this scene').hover();
  await app.saveScreenshot('sleep-timer-scene-row');

  await app.pressButton('Sleep Timer for this scene');
  await expect(app.getText('Save timer')).toBeInViewport();
  await app.saveScreenshot('sleep-timer-scene');
});
