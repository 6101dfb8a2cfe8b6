import {createUserPalette} from '../seeds/palettes';
import {openTab, pressButton, renderApp} from './renderApp';

/** Opens Palettes; by default the app is unlocked and has one user palette. */
export async function openPalettes(stored) {
  const services = await renderApp({
    stored: {isUnlocked: true, palettes: [createUserPalette()], ...stored},
  });
  await openTab('Settings');
  await pressButton(/^Palettes/);
  return services;
}

/** Reads the user's palettes from the storage fake, newest first. */
export function readStoredPalettes(storage) {
  const slice = JSON.parse(storage.getItems()['persist:palettes']);
  const entities = JSON.parse(slice.entities);
  return JSON.parse(slice.ids).map(id => entities[id]);
}
