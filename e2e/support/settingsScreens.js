/** Opens a screen from its row in Settings, such as 'Palettes' or 'Calibration'. */
export async function openFromSettings(app, title) {
  await app.openTab('Settings');
  await app.pressButton(new RegExp(`^${title}`));
}

export async function openPalettes(app, stored) {
  await app.launch({stored});
  await openFromSettings(app, 'Palettes');
}

export async function openCalibration(app, launchOptions) {
  await app.launch(launchOptions);
  await openFromSettings(app, 'Calibration');
}

export const openLightSheet = (app, lightName) =>
  app.pressButton(new RegExp(`^${lightName}, brightness limit`));
