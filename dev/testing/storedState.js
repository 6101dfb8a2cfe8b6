import {advanceTime} from './renderApp';

// Exceeds COALESCE_DELAY_MS.
const WRITE_DURATION_MS = 1000;

const parseStoredField = (storage, sliceName, field) =>
  JSON.parse(JSON.parse(storage.getItems()[`persist:${sliceName}`])[field]);

/** Waits for pending writes, and returns `field` of the stored slice `sliceName`. */
export async function readStoredField(storage, sliceName, field) {
  await advanceTime(WRITE_DURATION_MS);
  return parseStoredField(storage, sliceName, field);
}

export async function readStoredScene(storage, sceneName) {
  const scenesById = await readStoredField(storage, 'scenes', 'entities');
  return Object.values(scenesById).find(({name}) => name === sceneName);
}

/** Returns the user palettes that are stored now, newest first. */
export function readStoredPalettes(storage) {
  const entities = parseStoredField(storage, 'palettes', 'entities');
  return parseStoredField(storage, 'palettes', 'ids').map(id => entities[id]);
}
