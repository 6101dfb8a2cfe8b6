import {expect, test} from '../support/fixtures';

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.openTab('Settings');
});

test('Settings', async ({app}) => {
  await expect(app.getText('Your room')).toBeVisible();
  await app.saveScreenshot('settings');
});

test('Shortcuts', async ({app}) => {
  await app.pressButton(/^Shortcuts/);
  await app.saveScreenshot('shortcuts');
  await app.pressButton(/^Control Centre/);
  await expect(app.getText('Got it')).toBeVisible();
  await app.saveScreenshot('shortcuts-guide');
});

test('About', async ({app}) => {
  await app.pressButton(/^About/);
  await app.saveScreenshot('about');
  await app.getText('Contact us').scrollIntoViewIfNeeded();
  await app.saveScreenshot('about-contact');
  await app.pressButton('Open-source licences');
  await app.saveScreenshot('licenses');
  await app.pressButton(/^@babel\/runtime/);
  await expect(app.getText(/Permission is hereby granted/)).toBeVisible();
  await app.saveScreenshot('licenses-text');
});

test('Privacy policy', async ({app}) => {
  await app.pressButton(/^About/);
  await app.pressButton('Privacy policy');
  await app.saveScreenshot('privacy-policy');
  await app.getText('Read this on the web').scrollIntoViewIfNeeded();
  await app.saveScreenshot('privacy-policy-end');
});
