import {createUserPalette} from '../../dev/seeds/palettes';
import {expect, test} from '../support/fixtures';
import {openPalettes} from '../support/settingsScreens';

test('locked editing', async ({app}) => {
  await openPalettes(app, {});
  await expect(app.getText('Make your own palette')).toBeVisible();
  await app.saveScreenshot('palettes-locked');
});

test('editing a palette', async ({app}) => {
  await openPalettes(app, {isUnlocked: true, palettes: [createUserPalette()]});
  await app.saveScreenshot('palettes');

  await app.pressButton('Edit Friday Night');
  await app.saveScreenshot('palette-editor');

  await app.pressButton('Add a colour');
  await app.pressButton('Add a colour');
  await app.dragSlider('Brightness', 0.3);
  await app.pressControl('switch', 'Preview on my lights');
  await app.saveScreenshot('palette-editor-preview');

  await app.pressButton('Back');
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await app.saveScreenshot('palette-editor-discard');
});

test('a new palette with no lights', async ({app}) => {
  await openPalettes(app, {isUnlocked: true, enabledLights: []});
  await app.saveScreenshot('palettes-empty');

  await app.pressButton('New palette');
  await app.pressButton('Remove colour 1');
  await app.pressButton('Save');
  await expect(app.getText('Give your palette a name')).toBeInViewport();
  await app.saveScreenshot('palette-editor-no-name');
});

test('the longest names', async ({app}) => {
  const names = ['W'.repeat(30), 'Sunday morning in the garden 🌻'];
  const palettes = names.map(name => createUserPalette({id: name, name}));
  await openPalettes(app, {isUnlocked: true, palettes});
  await app.getText(names[1]).click();
  await app.saveScreenshot('palettes-long-names');

  await app.pressButton(`Delete ${names[0]}`);
  await expect(app.getText('Delete this palette?')).toBeVisible();
  await app.saveScreenshot('palettes-delete');

  await app.pressButton('Cancel');
  await app.pressButton(`Edit ${names[0]}`);
  await app.getControl('textbox', 'Palette name').fill('W'.repeat(31));
  await app.saveScreenshot('palette-editor-long-name');
});
