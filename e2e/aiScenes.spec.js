import {createNumberedLights} from '../dev/seeds/lights';
import {createNumberedScenes} from '../dev/seeds/scenes';
import {
  FULL_SWIPE_DISTANCE,
  getSceneRow,
  longPressScene,
  openAiCreate,
  SHORT_SWIPE_DISTANCE,
  submitMood,
  swipeScene,
} from './support/aiScenes';
import {expect, test} from './support/fixtures';

async function openMyScenes(app, sceneCount) {
  const scenes = createNumberedScenes(sceneCount);
  await app.launch({stored: {scenes, isUnlocked: true}});
  await app.openTab('My Scenes');
}

/** Reloads once the stored scenes contain `sceneName`, and reopens My Scenes. */
async function reloadWhenStored(app, page, sceneName) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:scenes')))
    .toContain(sceneName);
  await page.reload();
  await app.openTab('My Scenes');
}

test('the first scene of a fresh install survives a reload', async ({
  app,
  page,
}) => {
  const lights = createNumberedLights(3);
  await app.launch({stored: null, fakes: {lights: {lights}}});
  await app.pressButton('Continue');
  await expect(page.getByText(/Allow the microphone/)).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Use 3 lights');
  await app.openTab('My Scenes');
  await app.pressButton('Create a scene');

  await submitMood(app);
  await app.pressButton('Save');
  await reloadWhenStored(app, page, 'Dusk Tide');

  await expect(getSceneRow(page, 'Dusk Tide')).toBeVisible();
});

test('discarding a draft during Try restores the lights', async ({app}) => {
  const getLightState = () => app.callFake('lights', 'getState', 'sofa');
  await app.launch();
  await openAiCreate(app);
  const initialState = await getLightState();
  await submitMood(app);
  await app.pressButton('Try');
  await expect.poll(getLightState).not.toEqual(initialState);

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect.poll(getLightState).toEqual(initialState);
  await expect(app.getText('Discard this scene?')).toBeHidden();
});

test('Generate is disabled without on-device AI', async ({app}) => {
  await app.launch({fakes: {sceneAi: {availability: 'unsupported'}}});

  await openAiCreate(app);

  await expect(app.getText('AI Create is unavailable')).toBeVisible();
  await expect(app.getControl('button', 'Generate')).toBeDisabled();
});

test('a small phone shows why Regenerate failed offline', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.launch();
  await openAiCreate(app);
  await submitMood(app);
  await expect(app.getText('Dusk Tide')).toBeVisible();
  await app.callFake('sceneAi', 'setReplyMode', 'error');

  await app.pressButton('Regenerate');
  await app.callFake('network', 'setState', 'offline');
  await expect(app.getControl('button', 'Save')).toBeEnabled();

  await expect(app.getText("You're offline")).toBeInViewport({ratio: 1});
});

test('a third save completes after a purchase', async ({app, page}) => {
  await app.launch({stored: {scenes: createNumberedScenes(2)}});
  await openAiCreate(app);
  await submitMood(app);

  await app.pressButton('Save');
  await app.pressButton(/^Buy for/);
  await expect(getSceneRow(page, 'Dusk Tide')).toBeVisible();
  await reloadWhenStored(app, page, 'Dusk Tide');

  await expect(getSceneRow(page, 'Dusk Tide')).toBeVisible();
});

test('a full swipe deletes a scene until Undo', async ({app, page}) => {
  await openMyScenes(app, 3);

  await swipeScene(page, 'Scene 2', FULL_SWIPE_DISTANCE);
  await expect(getSceneRow(page, 'Scene 2')).toBeHidden();
  await app.pressButton('Undo');

  await expect(getSceneRow(page, 'Scene 2')).toBeInViewport({ratio: 1});
});

test('swiping a row closes the open one', async ({app, page}) => {
  await openMyScenes(app, 2);
  await swipeScene(page, 'Scene 1', SHORT_SWIPE_DISTANCE);

  await swipeScene(page, 'Scene 2', SHORT_SWIPE_DISTANCE);

  await expect(getSceneRow(page, 'Scene 1')).toBeInViewport({ratio: 1});
  await expect(getSceneRow(page, 'Scene 2')).not.toBeInViewport({ratio: 1});
});

test('edits to the list survive a reload', async ({app, page}) => {
  await openMyScenes(app, 2);

  await swipeScene(page, 'Scene 1', SHORT_SWIPE_DISTANCE);
  await app.pressButton('Delete');
  await longPressScene(page, 'Scene 2');
  await app.getControl('textbox', 'Scene name').fill('  夜の海 🌊 ');
  await app.pressButton('Save');
  await expect(app.getText('Rename scene')).toBeHidden();
  await reloadWhenStored(app, page, '夜の海 🌊');

  await expect(getSceneRow(page, '夜の海 🌊')).toBeVisible();
  await expect(getSceneRow(page, 'Scene 1')).toBeHidden();
});

test('a dismissed rename can be continued', async ({app, page}) => {
  const nameField = app.getControl('textbox', 'Scene name');
  await openMyScenes(app, 1);
  await longPressScene(page, 'Scene 1');
  await expect(nameField).toBeFocused();
  await nameField.fill('Half a name');

  await page.mouse.click(200, 100);
  await app.pressButton('Keep editing');

  await expect(app.getText('Discard the new name?')).toBeHidden();
  await expect(nameField).toHaveValue('Half a name');
  await expect(nameField).toBeInViewport();
});

test('scrolling 1,000 scenes unmounts distant rows', async ({app, page}) => {
  await openMyScenes(app, 1000);
  await getSceneRow(page, 'Scene 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getSceneRow(page, 'Scene 120')).toBeAttached({timeout: 500});
  }).toPass({intervals: [0]});

  const rows = page.getByRole('button', {name: /^Scene \d+,/});
  expect(await rows.count()).toBeLessThan(80);
});
