import {createNumberedScenes, createSavedScene} from '../../dev/seeds/scenes';
import {BUILT_IN_PALETTES} from '../../src/constants/palettes';
import {
  getSceneRow,
  LONGEST_SCENE_NAME,
  longPressScene,
  SHORT_SWIPE_DISTANCE,
  swipeScene,
} from '../support/aiScenes';
import {expect, test} from '../support/fixtures';

const SCENE_NAMES = [
  'Velvet Jazz Bar',
  'Tokyo Rain',
  'Dusk Tide',
  'Misty Forest',
  'Distant Thunder',
];

test('My Scenes empty', async ({app}) => {
  await app.launch();
  await app.openTab('My Scenes');
  await expect(app.getControl('button', 'Create a scene')).toBeVisible();
  await app.saveScreenshot('my-scenes-empty');
});

test('My Scenes empty, with a pending scene', async ({app}) => {
  const scene = createSavedScene();
  const pendingScenes = {ids: [scene.id], entities: {[scene.id]: scene}};
  await app.launch({stored: {pendingScenes}});
  await app.openTab('My Scenes');
  await expect(app.getText('You have room for it now')).toBeVisible();
  await app.saveScreenshot('my-scenes-empty-pending');
});

test('My Scenes with scenes', async ({app, page}) => {
  const scenes = createNumberedScenes(SCENE_NAMES.length).map(
    (scene, index) => ({...scene, name: SCENE_NAMES[index]}),
  );
  await app.launch({stored: {scenes, isUnlocked: true}});
  await app.openTab('My Scenes');
  await app.saveScreenshot('my-scenes');

  await swipeScene(page, 'Tokyo Rain', SHORT_SWIPE_DISTANCE);
  await app.pressButton('Delete');
  await swipeScene(page, 'Misty Forest', SHORT_SWIPE_DISTANCE);
  await app.saveScreenshot('my-scenes-swipe-undo');

  await getSceneRow(page, 'Dusk Tide').click();
  await app.pressButton('Minimise');
  await expect(app.getText('Playing')).toBeVisible();
  await app.saveScreenshot('my-scenes-playing');
});

test('My Scenes at the free limit with the longest names', async ({
  app,
  page,
}) => {
  const colors = BUILT_IN_PALETTES.flatMap(palette => palette.colors);
  const scenes = [
    createSavedScene({name: LONGEST_SCENE_NAME, colors: colors.slice(4, 10)}),
    createSavedScene({
      id: 'scene-2',
      name: 'W'.repeat(40),
      createdAt: Date.UTC(2025, 10, 28),
    }),
  ];
  await app.launch({stored: {scenes}});
  await app.openTab('My Scenes');
  await app.saveScreenshot('my-scenes-free-limit');

  await longPressScene(page, LONGEST_SCENE_NAME);
  await expect(app.getText('Rename scene')).toBeVisible();
  await app.saveScreenshot('my-scenes-rename');

  await app.getControl('textbox', 'Scene name').fill('');
  await app.pressButton('Save');
  await expect(app.getText('Give your scene a name')).toBeVisible();
  await app.saveScreenshot('my-scenes-rename-empty');
});
