import {createNumberedLights} from '../../dev/seeds/lights';
import {createHomeOptions} from '../../dev/testing/launchOptions';
import {expect, test} from '../support/fixtures';
import {dragOrderTile, openModePicker} from '../support/lightPicker';

const launchWithLights = (app, lights) => app.launch(createHomeOptions(lights));

test('the lights of one scene', async ({app}) => {
  await app.launch();
  await openModePicker(app, 'Campfire');
  await app.saveScreenshot('light-picker-scene-usual');

  await app.pressControl('checkbox', /^Sofa/);
  await app.pressButton('Blink Shelf');
  await expect(app.getText('Blinking now')).toBeVisible();
  await app.saveScreenshot('light-picker-scene-blinking');

  await dragOrderTile(app, 'TV', 'Ceiling');
  await app.saveScreenshot('light-picker-scene-dragging');
});

test('a scene whose lights have left the home', async ({app}) => {
  await app.launch({
    stored: {modeSettings: {byModeId: {campfire: {lightIds: ['removed']}}}},
  });
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await expect(app.getText("Can't find the lights you chose")).toBeVisible();
  await app.saveScreenshot('light-picker-scene-missing');
});

test('one light', async ({app}) => {
  await launchWithLights(app, createNumberedLights(1));
  await app.pressButton('1 light');
  await app.saveScreenshot('light-picker-one-light');
});

test('50 selected lights, one not responding', async ({app}) => {
  const lights = createNumberedLights(50).map((light, index) => ({
    ...light,
    name: `Hue color lamp ${index + 1}`,
    reachable: index !== 0,
  }));
  lights[1].name =
    'The tall reading lamp behind the armchair by the bay window';
  await launchWithLights(app, lights);
  await app.pressButton(/^50 lights/);
  await app.saveScreenshot('light-picker-50-selected');

  await app.pressButton('Blink Hue color lamp 1');
  await expect(app.getText(/isn't responding/)).toBeVisible();
  await app.saveScreenshot('light-picker-blink-failed');
});

test('Scene Detail for the playing scene', async ({app}) => {
  await app.launch({
    stored: {
      modeSettings: {byModeId: {campfire: {lightIds: ['bedside'], speed: 2}}},
    },
  });
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await app.pressButton('Minimise');
  await app.pressButton(/^Campfire/);
  await expect(app.getText('Playing now')).toBeVisible();
  await app.saveScreenshot('scene-detail-playing');

  await app.pressButton('Reset to defaults');
  await app.saveScreenshot('scene-detail-reset');
});
