import {createNumberedScenes} from '../dev/seeds/scenes';
import {getSceneRow, openSceneEditor} from './support/aiScenes';
import {expect, test} from './support/fixtures';

test('a phone without AI builds a scene that plays', async ({app, page}) => {
  await app.launch({fakes: {sceneAi: {availability: 'unsupported'}}});
  await openSceneEditor(app);
  await app.getControl('textbox', 'Scene name').fill('Green Room');
  await app.pressControl('radio', 'Forest palette');

  await app.pressButton('Save');
  await getSceneRow(page, 'Green Room').click();

  await expect(async () => {
    const {hue} = await app.callFake('lights', 'getState', 'sofa');
    expect(hue).toBeGreaterThan(60);
    expect(hue).toBeLessThan(160);
  }).toPass();
});

test('a drag on the color wheel changes the scene', async ({app, page}) => {
  await app.launch({stored: {isUnlocked: true}});
  await openSceneEditor(app);
  await app.pressButton('Change colours');
  const handle = page.getByLabel('Colour 2 on the wheel');
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 150, {steps: 10});
  await page.mouse.up();
  await app.pressButton('Done');

  await expect(app.getControl('radio', 'Neon palette')).not.toBeChecked();
});

test('a free user replaces a scene after closing Unlock', async ({
  app,
  page,
}) => {
  await app.launch({stored: {scenes: createNumberedScenes(2)}});
  await openSceneEditor(app);
  await app.pressButton('Save');
  await app.pressButton('Close');

  await app.pressButton('Replace a saved scene');
  await app.pressControl('radio', 'Scene 1');
  await app.pressButton('Replace');

  await expect(getSceneRow(page, 'Evening Tide')).toBeInViewport();
  await expect(getSceneRow(page, 'Scene 1')).toBeHidden();
});

test('edits survive a loss of home access', async ({app}) => {
  const nameField = app.getControl('textbox', 'Scene name');
  await app.launch();
  await openSceneEditor(app);
  await nameField.fill('Half a name');

  await app.callFake('lights', 'setAccessStatus', 'denied');
  await app.pressButton('Open Settings');

  await expect(nameField).toHaveValue('Half a name');
});

test('deletions from the menu are each undone', async ({app, page}) => {
  await app.launch({stored: {scenes: createNumberedScenes(2)}});
  await app.openTab('My Scenes');
  for (const name of ['Scene 1', 'Scene 2']) {
    await app.pressButton(`More options for ${name}`);
    await app.pressButton('Delete');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await app.pressButton('Undo');
  await expect(app.getText('“Scene 1” deleted')).toBeInViewport();
  await app.pressButton('Undo');

  await expect(page.getByRole('button', {name: /^Scene \d,/})).toHaveCount(2);
});

test('no two landscapes share a gradient id', async ({app, page}) => {
  await app.launch();
  await openSceneEditor(app);
  await app.getControl('radio', 'Sea').waitFor();

  const ids = await page
    .locator('[data-testid^="landscape-"] [id]')
    .evaluateAll(elements => elements.map(element => element.id));

  expect(ids.length).toBeGreaterThan(0);
  expect(new Set(ids).size).toBe(ids.length);
});
