import {createUserPalette} from '../seeds/palettes';
import {openFromSettings, renderApp} from './renderApp';

/** Opens Palettes; by default the app is unlocked and has one user palette. */
export async function openPalettes(stored) {
  const services = await renderApp({
    stored: {isUnlocked: true, palettes: [createUserPalette()], ...stored},
  });
  await openFromSettings(/^Palettes/);
  return services;
}
