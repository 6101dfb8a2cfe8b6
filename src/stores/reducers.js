import {combineReducers} from '@reduxjs/toolkit';
import {persistSlice} from './persistence';
import calibration from './slices/calibration';
import device from './slices/device';
import entitlement from './slices/entitlement';
import lightSelection from './slices/lightSelection';
import modeSettings from './slices/modeSettings';
import palettes from './slices/palettes';
import scenes from './slices/scenes';
import session from './slices/session';
import settings from './slices/settings';
import snapshots from './slices/snapshots';
import storage from './slices/storage';

const PERSISTED_REDUCERS = {
  calibration,
  entitlement,
  lightSelection,
  modeSettings,
  palettes,
  scenes,
  settings,
  snapshots,
};

export const PERSISTED_KEYS = Object.keys(PERSISTED_REDUCERS);

export function createRootReducer(persistenceOptions) {
  const reducers = {device, session, storage};
  for (const [key, reducer] of Object.entries(PERSISTED_REDUCERS)) {
    reducers[key] = persistSlice(key, reducer, persistenceOptions);
  }
  return combineReducers(reducers);
}
