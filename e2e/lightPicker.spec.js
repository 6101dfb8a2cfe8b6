import {expect, test} from './support/fixtures';
import {
  dragOrderTile,
  getOrderTile,
  openModePicker,
} from './support/lightPicker';

const getLightState = (app, lightId) =>
  app.callFake('lights', 'getState', lightId);

test('a scene plays in its own room', async ({app}) => {
  await app.launch();
  await openModePicker(app, 'Campfire');
  const originalState = await getLightState(app, 'sofa');

  await app.pressButton('Clear, Living Room');
  await app.pressButton('Select all, Bedroom');
  await app.pressButton('Use 2 lights');
  await app.pressButton('Start');

  await expect
    .poll(() => getLightState(app, 'bedside'))
    .toMatchObject({colorTemperatureMireds: null});
  expect(await getLightState(app, 'sofa')).toEqual(originalState);
});

test('a dragged order survives a reload', async ({app, page}) => {
  await app.launch();
  await app.pressButton('5 lights');
  const movedTile = app.getControl('button', 'Sofa, 3 of 5 from the left');

  await dragOrderTile(app, 'Sofa', 'Ceiling');
  await page.mouse.up();
  await expect(movedTile).toBeVisible();
  await page.reload();
  await app.pressButton('5 lights');

  await expect(movedTile).toBeVisible();
});

test('a blink ends in the original state', async ({app}) => {
  await app.launch();
  await app.pressButton('5 lights');
  const originalState = await getLightState(app, 'shelf');

  await getOrderTile(app, 'Shelf').click();

  await expect
    .poll(() => getLightState(app, 'shelf'))
    .not.toEqual(originalState);
  await expect
    .poll(() => getLightState(app, 'shelf'), {timeout: 10000})
    .toEqual(originalState);
});
