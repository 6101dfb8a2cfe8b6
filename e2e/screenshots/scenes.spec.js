import {expect, test} from '../support/fixtures';

test('Scenes', async ({app}) => {
  await app.launch();
  await app.openTab('Scenes');
  await expect(app.getText('Describe a mood')).toBeVisible();
  await app.saveScreenshot('scenes');
});

test('Scene Detail', async ({app}) => {
  await app.launch({stored: {isUnlocked: true}});
  await app.pressButton('Storm');
  await expect(app.getText('Intensity')).toBeVisible();
  await app.saveScreenshot('scene-detail');

  await app.getControl('button', /^Sleep Timer/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('scene-detail-scrolled');
});
