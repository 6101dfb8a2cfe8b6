import {DEMO_LIGHTS} from '../../dev/seeds/lights';
import {createNumberedScenes, createSavedScene} from '../../dev/seeds/scenes';
import {BUILT_IN_PALETTES} from '../../src/constants/palettes';
import {LONGEST_SCENE_NAME, openSceneEditor} from '../support/aiScenes';
import {expect, test} from '../support/fixtures';

test('Scene editor on the free tier', async ({app}) => {
  await app.launch({fakes: {microphone: {permissionStatus: 'denied'}}});
  await openSceneEditor(app);
  await app.saveScreenshot('scene-editor');

  await app.pressControl('radio', 'Mountains');
  await app.pressControl('radio', 'Ember palette');
  await app.pressButton('Try');
  await app.pressControl('switch', 'Follow the music');
  await app.saveScreenshot('scene-editor-trying');

  await app.pressButton('Sound, Waves');
  await app.saveScreenshot('scene-editor-sound');
  await app.pressButton('Done');

  await app.getControl('textbox', 'Scene name').fill('');
  await app.pressButton('Save');
  await expect(app.getText('Give your scene a name')).toBeInViewport();
  await app.saveScreenshot('scene-editor-no-name');

  await app.pressButton('Back');
  await app.saveScreenshot('scene-editor-discard');
});

test('Scene editor at the free limit', async ({app}) => {
  const [first, second] = createNumberedScenes(2);
  const scenes = [
    {...first, name: 'Velvet Jazz Bar'},
    {...second, name: LONGEST_SCENE_NAME},
  ];
  await app.launch({stored: {scenes}});
  await openSceneEditor(app);
  await app.pressControl('radio', 'Skyline');
  await app.saveScreenshot('scene-editor-free-limit');

  await app.pressButton('Replace a saved scene');
  await app.pressControl('radio', 'Velvet Jazz Bar');
  await app.saveScreenshot('scene-editor-replace');
});

test('Scene editor with no responding light', async ({app}) => {
  const lights = DEMO_LIGHTS.map(light => ({...light, reachable: false}));
  await app.launch({fakes: {lights: {lights}}});
  await openSceneEditor(app);
  await app.pressButton('Try');
  await app.getText("Your lights aren't responding").waitFor();
  await app.saveScreenshot('scene-editor-no-response');
});

test('A scene that awaits a purchase', async ({app}) => {
  await app.launch({
    stored: {scenes: createNumberedScenes(2)},
    fakes: {billing: {outcome: 'pend'}},
  });
  await openSceneEditor(app);
  await app.pressButton('Save');
  await app.pressButton(/^Buy for/);
  await app.getText('Waiting for approval').waitFor();
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.getText(/will be saved with the unlock/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('my-scenes-pending');
});

test('Scene editor with the largest scene', async ({app}) => {
  const colors = BUILT_IN_PALETTES.flatMap(palette => palette.colors).slice(
    4,
    10,
  );
  const scene = createSavedScene({
    name: LONGEST_SCENE_NAME,
    landscape: 'stage',
    colors,
  });
  await app.launch({stored: {scenes: [scene], isUnlocked: true}});
  await app.openTab('My Scenes');
  await app.pressButton(`More options for ${LONGEST_SCENE_NAME}`);
  await app.saveScreenshot('my-scenes-menu');

  await app.pressButton('Edit');
  await app.saveScreenshot('scene-editor-longest-name');

  await app.pressButton('Change colours');
  await app.saveScreenshot('scene-editor-colours');
});
