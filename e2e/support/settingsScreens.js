/** Opens a screen from its row in Settings, such as 'Palettes' or 'Calibration'. */
export async function openFromSettings(app, title) {
  await app.openTab('Settings');
  await app.pressButton(new RegExp(`^${title}`));
}
