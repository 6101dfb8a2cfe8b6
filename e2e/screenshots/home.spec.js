import {expect, test} from '../support/fixtures';

test('Home', async ({app}) => {
  await app.launch();
  await expect(app.getText('Ready when the music is')).toBeVisible();
  await app.saveScreenshot('home');
});

test('no lights selected', async ({app}) => {
  await app.launch({stored: {enabledLights: []}});
  await expect(app.getText('No lights selected')).toBeVisible();
  await app.saveScreenshot('home-no-lights');
});

test('loading lights', async ({app, page}) => {
  await app.launch({fakes: {lights: {lights: []}}});
  await page.evaluate(() => {
    window.fakes.lights.list = () => new Promise(() => {});
  });
  await app.callFake('lights', 'setLights', []);
  await expect(app.getText('Finding your lights')).toBeVisible();
  await app.saveScreenshot('home-loading');
});

test('an empty light list', async ({app}) => {
  await app.launch({fakes: {lights: {lights: []}}});
  await expect(app.getText('No lights in your home yet')).toBeVisible();
  await app.saveScreenshot('home-empty');

  await app.pressButton('0 lights');
  await app.saveScreenshot('light-picker-empty');
});

test('a failed light list', async ({app, page}) => {
  await app.launch({fakes: {lights: {lights: []}}});
  await page.evaluate(() => {
    window.fakes.lights.list = () => Promise.reject(new Error('list failed'));
  });
  await app.pressButton('Look again');
  await expect(app.getText("Couldn't load your lights")).toBeVisible();
  await app.saveScreenshot('home-failed');

  await app.pressButton('0 lights');
  await app.saveScreenshot('light-picker-failed');
});

test('microphone denied', async ({app}) => {
  await app.launch({fakes: {microphone: {permissionStatus: 'denied'}}});
  await expect(app.getText('The microphone is off')).toBeVisible();
  await app.saveScreenshot('home-microphone-denied');
});

test('a running session', async ({app}) => {
  await app.launch({
    fakes: {deepLinks: {initialUrl: 'emberbeat://start/campfire'}},
  });
  await app.pressButton('Minimise');
  await expect(app.getText('Playing now')).toBeVisible();
  await app.saveScreenshot('home-playing');
  await app.openTab('Scenes');
  await app.saveScreenshot('scenes-playing');
});
