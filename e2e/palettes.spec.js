import {createUserPalette} from '../dev/seeds/palettes';
import {expect, test} from './support/fixtures';
import {openFromSettings, openPalettes} from './support/settingsScreens';

const STORED_STATE = {isUnlocked: true, palettes: [createUserPalette()]};

const getFirstHandle = app => app.getControl('slider', 'Colour 1 on the wheel');

/** Drags the first stop from orange to turquoise, in 30 moves. */
async function dragFirstStop(app, page) {
  await getFirstHandle(app).hover();
  const {x, y, width, height} = await getFirstHandle(app).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 220, y + height / 2 - 52, {steps: 30});
  await page.mouse.up();
  await expect(getFirstHandle(app)).toHaveAttribute(
    'aria-valuetext',
    /^Turquoise/,
  );
}

test('the selected palette survives a reload', async ({app, page}) => {
  await openPalettes(app, {});

  await app.pressControl('radio', 'Neon');
  await expect(app.getControl('radio', 'Neon')).toBeChecked();
  await app.pressButton('Back');
  await page.reload();
  await openFromSettings(app, 'Palettes');

  await expect(app.getControl('radio', 'Neon')).toBeChecked();
});

test('a new palette survives a reload', async ({app, page}) => {
  await openPalettes(app, {isUnlocked: true});
  await app.pressButton('New palette');
  await app.getControl('textbox', 'Palette name').fill('  Lagoon 🌊 ');
  await dragFirstStop(app, page);
  await app.pressButton('Add a colour');

  await app.getControl('button', 'Save').dblclick();
  await expect(app.getText('Palette saved')).toBeVisible();
  await app.pressButton('Back');
  await page.reload();
  await openFromSettings(app, 'Palettes');
  await app.pressButton('Edit Lagoon 🌊');

  await expect(app.getText('4 of 6 colours')).toBeVisible();
  await expect(getFirstHandle(app)).toHaveAttribute(
    'aria-valuetext',
    /^Turquoise/,
  );
});

test('a tap on a handle selects its color', async ({app}) => {
  await openPalettes(app, STORED_STATE);
  await app.pressButton('Edit Friday Night');

  await app.pressControl('slider', 'Colour 3 on the wheel');

  await expect(app.getControl('radio', 'Colour 3')).toBeChecked();
});

test('a tap on the wheel moves the selected stop there', async ({app}) => {
  await openPalettes(app, STORED_STATE);
  await app.pressButton('Edit Friday Night');

  await getFirstHandle(app).locator('..').click();

  await expect(getFirstHandle(app)).toHaveAttribute('aria-valuetext', 'White');
});

test('discarding a previewed edit restores the lights', async ({app, page}) => {
  await openPalettes(app, STORED_STATE);
  const getSofaState = () => app.callFake('lights', 'getState', 'sofa');
  const originalState = await getSofaState();
  await app.pressButton('Edit Friday Night');
  await app.pressControl('switch', 'Preview on my lights');
  await dragFirstStop(app, page);
  await expect
    .poll(async () => (await getSofaState()).hue)
    .toBeCloseTo(180, -1);

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect.poll(getSofaState).toEqual(originalState);
});

test('a double tap on Discard closes only the editor', async ({app}) => {
  await openPalettes(app, STORED_STATE);
  await app.pressButton('Edit Friday Night');
  await app.pressButton('Add a colour');
  await app.pressButton('Back');

  await app.getControl('button', 'Discard').dblclick();

  await expect(app.getText('Discard your changes?')).toHaveCount(0);
  await expect(app.getControl('heading', 'Palettes')).toBeVisible();
});

test('a deleted palette stays deleted after a reload', async ({app, page}) => {
  await openPalettes(app, STORED_STATE);
  await app.pressControl('radio', 'Friday Night');

  await app.pressButton('Delete Friday Night');
  await app.pressButton('Delete');
  await app.pressButton('Back');
  await page.reload();
  await openFromSettings(app, 'Palettes');

  await expect(app.getControl('radio', 'Ember')).toBeChecked();
  await expect(app.getText('Friday Night')).toHaveCount(0);
});
