import {createLight} from '../../dev/lights.fake';
import {createNumberedLights, DEMO_LIGHTS} from '../../dev/seeds/lights';
import {createHomeOptions} from '../../dev/testing/launchOptions';
import {expect, test} from '../support/fixtures';

async function openLightSelectionStep(app, lights) {
  await app.launch({stored: null, fakes: {lights: {lights}}});
  await app.pressButton('Continue');
  await expect(app.getText(/Allow the microphone/)).toBeVisible();
  await app.pressButton('Continue');
}

test('home access step', async ({app}) => {
  await app.launch({stored: null});
  await expect(app.getText(/Allow home access/)).toBeVisible();
  await app.saveScreenshot('onboarding-home-access');
});

test('microphone step', async ({app}) => {
  await app.launch({stored: null});
  await app.pressButton('Continue');
  await expect(app.getText(/Allow the microphone/)).toBeVisible();
  await app.saveScreenshot('onboarding-microphone');
});

test('light selection step', async ({app}) => {
  await openLightSelectionStep(app, DEMO_LIGHTS);
  await app.callFake('lights', 'setReachable', 'corner', false);
  await expect(app.getText('Not responding')).toBeVisible();
  await app.saveScreenshot('onboarding-lights');
});

test('home without lights', async ({app}) => {
  await openLightSelectionStep(app, []);
  await expect(app.getText('No lights in your home yet')).toBeVisible();
  await app.saveScreenshot('onboarding-no-lights');
});

test('home access denied', async ({app}) => {
  await app.launch({fakes: {lights: {accessStatus: 'denied'}}});
  await expect(app.getText("We can't see your lights")).toBeVisible();
  await app.saveScreenshot('access-denied');
});

test('home platform unavailable', async ({app}) => {
  await app.launch({fakes: {lights: {accessStatus: 'unavailable'}}});
  await expect(app.getText(/isn't available/)).toBeVisible();
  await app.saveScreenshot('access-unavailable');
});

test('Light Picker with 50 lights', async ({app}) => {
  const longNamedLight = createLight({
    id: 'long-name',
    name: 'Reading lamp beside the big armchair under the bay window',
    roomName: 'Upstairs sitting room and library',
  });
  const lights = [longNamedLight, ...createNumberedLights(49)];
  await app.launch(createHomeOptions(lights));
  await app.pressButton('50 lights');
  await expect(app.getText('Use 50 lights')).toBeVisible();
  await app.saveScreenshot('light-picker-many');
});
