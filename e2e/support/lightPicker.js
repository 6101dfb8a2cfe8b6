// Exceeds the library's `dragActivationDelay`.
const HOLD_DURATION_MS = 600;

export const getOrderTile = (app, lightName) =>
  app.getControl('button', new RegExp(`^${lightName}, .* from the left$`));

export async function openModePicker(app, modeName) {
  await app.pressButton(modeName);
  await app.pressButton(/^Plays in/);
}

/** Holds the tile of `lightName` and moves it over that of `targetName`, without a release. */
export async function dragOrderTile(app, lightName, targetName) {
  const tile = getOrderTile(app, lightName);
  const page = tile.page();
  await tile.hover();
  const {x, y, width, height} = await getOrderTile(
    app,
    targetName,
  ).boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 12});
  await page.waitForTimeout(HOLD_DURATION_MS);
}
