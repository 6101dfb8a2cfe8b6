import {
  createCrashOptions,
  createDimmedOptions,
} from '../../dev/testing/launchOptions';
import {expect, test} from '../support/fixtures';

const LIGHT_IDS = ['sofa', 'shelf', 'tv'];

test('restore prompt', async ({app}) => {
  await app.launch(createCrashOptions(LIGHT_IDS));
  await expect(app.getText("3 lights aren't back to normal")).toBeVisible();
  await app.saveScreenshot('restore-offer');

  await app.callFake('lights', 'setErrorCode', 'tv', 'unreachable');
  await app.pressButton('Put your lights back');
  await expect(app.getText('Putting back… 2 of 3 done')).toBeVisible();
  await app.saveScreenshot('restore-progress');

  await expect(app.getText(/Couldn't reach TV/)).toBeVisible({
    timeout: 15000,
  });
  await app.saveScreenshot('restore-failed');
});

test('the morning after a sleep timer', async ({app}) => {
  await app.launch(createDimmedOptions(LIGHT_IDS));
  await expect(app.getText('3 lights are still dimmed')).toBeVisible();
  await app.saveScreenshot('restore-morning');
});

test('a light that missed the sleep timer', async ({app}) => {
  await app.launch({
    stored: {
      settings: {endsEarlyOnLeave: true},
      modeSettings: {byModeId: {campfire: {sleepMinutes: 30}}},
    },
  });
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await expect(app.getText(/Off in 29:/)).toBeVisible();
  await app.callFake('lights', 'setReachable', 'sofa', false);
  await app.callFake('appLifecycle', 'setState', 'background');
  await app.callFake('appLifecycle', 'setState', 'active');
  await expect(app.getText(/timer couldn't reach Sofa/)).toBeVisible();
  await app.saveScreenshot('restore-missed-timer');
});

test('a failed restore on another screen', async ({app}) => {
  await app.launch();
  await app.openTab('Scenes');
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await expect
    .poll(() => app.callFake('lights', 'getState', 'sofa'))
    .toMatchObject({colorTemperatureMireds: null});
  await app.callFake('lights', 'setReachable', 'sofa', false);
  await expect(async () => {
    await app.pressButton('Stop');
    await expect(app.getText(/Couldn't put Sofa back/)).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await app.saveScreenshot('restore-toast');
});

test('after a crash during a sleep timer', async ({app}) => {
  const {stored, fakes} = createCrashOptions(LIGHT_IDS);
  const settings = {hasUnfinishedSleepTimer: true};
  await app.launch({stored: {...stored, settings}, fakes});
  await expect(app.getText("Your sleep timer didn't finish")).toBeVisible();
  await app.saveScreenshot('restore-unfinished-timer');
});
