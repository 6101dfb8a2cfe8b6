import {expect, test} from '../support/fixtures';
import {launchCampfire, leaveAndReturn} from '../support/resume';

test('Beat Sync', async ({app}) => {
  await app.launch();
  await app.pressButton('Beat Sync');
  await leaveAndReturn(app);
  await expect(app.getText('Resume Beat Sync')).toBeInViewport();
  await app.saveScreenshot('home-resume');
});

test('a scene with a sleep timer', async ({app, page}) => {
  await page.clock.install();
  await launchCampfire(app, {
    modeSettings: {byModeId: {campfire: {sleepMinutes: 15}}},
  });
  await expect(app.getText('Tap to show Stop')).toBeVisible();
  await leaveAndReturn(app);
  await expect(app.getText('Resume Campfire')).toBeInViewport();
  await app.saveScreenshot('home-resume-timer');

  await app.openTab('Scenes');
  await app.saveScreenshot('resume-bar');
  await app.pressButton('Movie Night');
  await app.saveScreenshot('resume-bar-scene-detail');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton(/Calibration/);
  await app.saveScreenshot('resume-bar-calibration');

  await app.pressButton('Back');
  await app.openTab('Home');
  await page.clock.fastForward('15:00');
  await expect(app.getText(/sleep timer has run out/)).toBeVisible();
  await app.saveScreenshot('home-resume-timer-expired');
});

test('the first Live Show', async ({app}) => {
  await launchCampfire(app, {settings: {hasSeenLeaveNotice: false}});
  await expect(app.getText('Got it')).toBeInViewport();
  await app.saveScreenshot('live-show-leave-notice');
});
