import {openSceneEditor} from '../support/aiScenes';
import {expect, test} from '../support/fixtures';

const LINK_MESSAGE = 'Link not recognised. Check your shortcut.';

async function raiseLinkToast(app) {
  await app.callFake('deepLinks', 'openUrl', 'emberbeat://unknown');
  await expect(app.getText(LINK_MESSAGE)).toBeVisible();
}

test('a toast is below the scene that it announces', async ({app, page}) => {
  await app.launch();
  await openSceneEditor(app);
  await app.getControl('textbox', 'Scene name').fill('Dusk Tide');
  await app.pressButton('Save');

  const cardBox = await app.getControl('button', /^Dusk Tide,/).boundingBox();
  const toastBox = await page.getByRole('status').boundingBox();
  expect(toastBox.y).toBeGreaterThan(cardBox.y + cardBox.height);
  await app.saveScreenshot('toast-scene-saved');
});

test('a toast moves no control on Scene Detail', async ({app, page}) => {
  const getControlBoxes = () =>
    Promise.all([
      app.getControl('slider', 'Intensity').boundingBox(),
      app.getControl('button', /^Start/).boundingBox(),
    ]);
  await app.launch();
  await app.pressButton('Campfire');
  await app.dragSlider('Intensity', 0.2);
  const expectedBoxes = await getControlBoxes();

  await app.pressButton(/^Reset/);

  await expect(page.getByRole('status')).toBeVisible();
  expect(await getControlBoxes()).toEqual(expectedBoxes);
  await app.saveScreenshot('toast-scene-detail');
});

test('a toast keeps the last row in view', async ({app}) => {
  const lastRowTile = app.getControl('button', 'Campfire');
  await app.launch();
  await lastRowTile.evaluate(element => element.scrollIntoView());
  await expect(lastRowTile).toBeInViewport({ratio: 1});

  await raiseLinkToast(app);

  await expect(lastRowTile).toBeInViewport({ratio: 1});
  await app.saveScreenshot('toast-last-row');
});

test('toasts during a session', async ({app}) => {
  await app.launch();
  await app.pressButton('Beat Sync');
  await expect(app.getControl('button', 'Stop')).toBeVisible();
  await raiseLinkToast(app);
  await app.saveScreenshot('toast-live-show');

  await app.pressButton('Adjust the show');
  await raiseLinkToast(app);
  await app.saveScreenshot('toast-sheet');
});
