import {updateModeSettings} from '../slices/modeSettings';
import {updateScene} from '../slices/scenes';
import {overridePalette} from '../slices/session';

/** Stores `pattern`, `intensity`, `speed` or `isSoundEnabled` for `mode`. */
export function updateMode(mode, changes) {
  if (mode.kind === 'ai') {
    return updateScene({id: mode.id, changes});
  }
  return updateModeSettings({modeId: mode.id, changes});
}

export function setModePalette(mode, paletteId) {
  if (mode.kind === 'ai') {
    return overridePalette(paletteId);
  }
  return updateMode(mode, {paletteId});
}
