import {expect, test} from './support/fixtures';

const TAP_INTERVAL_MS = 150;
// The clock can only pause at a future time.
const PAUSE_DELAY_MS = 20000;
const SHEET_ANIMATION_MS = 700;

test.beforeEach(({page}) => page.clock.install());

/** Taps `firstControl` and then `secondControl`, TAP_INTERVAL_MS apart on the page's clock. */
async function tapTwice(page, firstControl, secondControl = firstControl) {
  await firstControl.hover();
  await page.clock.pauseAt(
    (await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS,
  );
  // A control in a sheet moves until the sheet's animation ends.
  await page.clock.runFor(SHEET_ANIMATION_MS);
  const boxes = [
    await firstControl.boundingBox(),
    await secondControl.boundingBox(),
  ];
  for (const {x, y, width, height} of boxes) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(TAP_INTERVAL_MS);
  }
  await page.clock.resume();
}

test('a double tap on Continue does not skip the photosensitivity notice', async ({
  app,
  page,
}) => {
  await app.launch({stored: null});

  await tapTwice(page, app.getControl('button', 'Continue'));

  await expect(app.getText(/photosensitive epilepsy/)).toBeVisible();
});

test('a double tap on Start does not press Stop', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Campfire');

  await tapTwice(page, app.getControl('button', 'Start'));

  await app.pressButton('Minimise');
  await expect(app.getControl('button', 'Open Campfire')).toBeVisible();
});

test('a double tap on a scene tile does not set Intensity', async ({
  app,
  page,
}) => {
  await app.launch({
    stored: {
      isUnlocked: true,
      modeSettings: {byModeId: {'haunted-house': {intensity: 20}}},
    },
  });
  await app.openTab('Scenes');

  await tapTwice(page, app.getControl('button', 'Haunted House'));

  await expect(app.getControl('slider', 'Intensity')).toHaveAttribute(
    'aria-valuetext',
    '20',
  );
});

test('a double tap on Sleep Timer does not close its sheet', async ({
  app,
  page,
}) => {
  await app.launch();

  await tapTwice(page, app.getControl('button', 'Sleep Timer'));
  await page.clock.runFor(SHEET_ANIMATION_MS);

  await expect(app.getControl('button', 'Set timer')).toBeInViewport();
});

test('a double tap on a stepper counts twice', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Sleep Timer');
  await app.pressControl('textbox', 'Custom minutes');

  await tapTwice(page, app.getControl('button', '5 minutes more'));

  await expect(app.getControl('textbox', 'Custom minutes')).toHaveValue('40');
});

test("a double tap on the session bar's Stop does not open the tile beneath", async ({
  app,
  page,
}) => {
  // With no latency, the restore ends and the bar unmounts before the second tap.
  await app.launch({fakes: {lights: {ackLatencyMs: 0, visibleLatencyMs: 0}}});
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await app.pressButton('Minimise');
  await app.openTab('Scenes');

  await tapTwice(page, page.getByRole('button', {name: /^Stop/}));

  await expect(app.getControl('heading', 'Scenes')).toBeVisible();
});

test('a quick tap on another control counts', async ({app, page}) => {
  await app.launch();
  await app.pressButton('5 lights');
  const lightRow = page.getByRole('checkbox', {name: /^Shelf/});

  await tapTwice(
    page,
    page.getByRole('button', {name: /Blink Sofa/}),
    lightRow,
  );

  await expect(lightRow).not.toBeChecked();
});
