import {expect, test} from './support/fixtures';

/** Taps the center of a button twice, with one rendered frame in between. */
async function doubleTapButton({app, page}, name) {
  const button = app.getControl('button', name);
  await button.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.mouse.down();
  await page.mouse.up();
}

test('a double tap on Continue does not skip the photosensitivity notice', async ({
  app,
  page,
}) => {
  await app.launch({stored: null});

  await doubleTapButton({app, page}, 'Continue');

  await expect(app.getText(/photosensitive epilepsy/)).toBeVisible();
});

test('a double tap on Start does not press Stop', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Campfire');

  await doubleTapButton({app, page}, 'Start');

  await app.pressButton('Minimise');
  await expect(app.getControl('button', 'Open Campfire')).toBeVisible();
});

test('a double tap on Cancel timer does not set a timer', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButton('Sleep Timer');
  await app.pressButton('Set timer');
  await app.pressButton('Sleep Timer');

  await doubleTapButton({app, page}, 'Cancel timer');

  await expect(app.getControl('button', 'Sleep Timer')).toContainText('Off');
});

test('a double tap on a stepper counts twice', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Sleep Timer');
  await app.pressControl('textbox', 'Custom minutes');

  await doubleTapButton({app, page}, '5 minutes more');

  await expect(app.getControl('textbox', 'Custom minutes')).toHaveValue('40');
});
