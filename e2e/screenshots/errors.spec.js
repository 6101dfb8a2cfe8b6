import {DEMO_LIGHTS} from '../../dev/seeds/lights';
import {PERSISTED_SLICES} from '../../src/stores/persistence/slices';
import {expect, test} from '../support/fixtures';

test('storage error', async ({app}) => {
  await app.launch({rawItems: {'persist:scenes': '{corrupt'}});
  await expect(app.getText('Start fresh')).toBeVisible();
  await app.saveScreenshot('storage-error');

  await app.pressButton('Try again');
  await expect(app.getText(/That didn't work/)).toBeVisible();
  await app.saveScreenshot('storage-error-retried');

  await app.pressButton('Start fresh');
  await expect(app.getText('Your saved scenes')).toBeVisible();
  await app.saveScreenshot('storage-reset');

  await app.pressButton('Reset and continue');
  await expect(app.getControl('button', 'Beat Sync')).toBeVisible();
});

test('storage reset of every slice', async ({app}) => {
  const rawItems = Object.fromEntries(
    PERSISTED_SLICES.map(({name}) => [`persist:${name}`, '{corrupt']),
  );
  await app.launch({rawItems});
  await app.pressButton('Start fresh');
  await expect(app.getText('Your own palettes')).toBeVisible();
  await app.saveScreenshot('storage-reset-all');
});

test.describe(() => {
  test.use({expectedConsoleError: /Cannot convert object to primitive value/});

  test('crash', async ({app}) => {
    // Home converts roomName to a string while rendering, which throws.
    const lights = DEMO_LIGHTS.map(light => ({
      ...light,
      roomName: {toString: null},
    }));
    await app.launch({fakes: {lights: {lights}}});
    await expect(app.getText('Something went wrong')).toBeVisible();
    await app.saveScreenshot('crash');
  });
});
