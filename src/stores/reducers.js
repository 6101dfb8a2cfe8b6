import calibration from './slices/calibration';
import device from './slices/device';
import entitlement from './slices/entitlement';
import lightMemory from './slices/lightMemory';
import lightSelection from './slices/lightSelection';
import modeSettings from './slices/modeSettings';
import palettes from './slices/palettes';
import pendingScenes from './slices/pendingScenes';
import scenes from './slices/scenes';
import session from './slices/session';
import settings from './slices/settings';
import snapshots from './slices/snapshots';
import storage from './slices/storage';

/** `persistence/slices.js` lists the ones that are stored. */
export const REDUCERS = {
  calibration,
  device,
  entitlement,
  lightMemory,
  lightSelection,
  modeSettings,
  palettes,
  pendingScenes,
  scenes,
  session,
  settings,
  snapshots,
  storage,
};
