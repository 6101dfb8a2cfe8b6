/**
 * A mode is anything that can be started: Beat Sync (`kind: 'beat'`), a preset
 * (`'preset'`) or a saved scene (`'ai'`), with the user's settings applied.
 * Every mode has `id`, `kind`, `name`, `icon`, `locked` and `palette`.
 */
import {createSelector} from '@reduxjs/toolkit';
import {SPEED} from '../../constants/limits';
import {BEAT_SYNC_MODE_ID, SOUNDSCAPE_BY_MOTION} from '../../constants/modes';
import {DEFAULT_BEAT_PALETTE_ID} from '../../constants/palettes';
import {PRESETS} from '../../constants/presets';
import {isPresetLocked, selectIsUnlocked} from './freeTier';
import {selectPalettes} from './palettes';
import {selectSavedScenes} from './scenes';

const selectModeSettings = state => state.modeSettings.byModeId;

const findById = (items, id) => items.find(item => item.id === id);

// A deleted palette reverts to the mode's default.
const resolvePalette = (palettes, paletteId, defaultPaletteId) =>
  findById(palettes, paletteId) ?? findById(palettes, defaultPaletteId);

export const selectBeatMode = createSelector(
  [selectModeSettings, selectPalettes],
  (modeSettings, palettes) => {
    const {paletteId, pattern = 'auto'} = modeSettings[BEAT_SYNC_MODE_ID] ?? {};
    return {
      id: BEAT_SYNC_MODE_ID,
      kind: 'beat',
      name: 'Beat Sync',
      icon: 'waveform',
      locked: false,
      palette: resolvePalette(palettes, paletteId, DEFAULT_BEAT_PALETTE_ID),
      pattern,
    };
  },
);

export const selectPresetModes = createSelector(
  [selectModeSettings, selectPalettes, selectIsUnlocked],
  (modeSettings, palettes, isUnlocked) =>
    PRESETS.map(preset => {
      const settings = modeSettings[preset.presetKey] ?? {};
      return {
        ...preset,
        speed: SPEED.default,
        ...settings,
        id: preset.presetKey,
        kind: 'preset',
        locked: isPresetLocked(preset, isUnlocked),
        palette: resolvePalette(palettes, settings.paletteId, preset.paletteId),
      };
    }),
);

function convertSceneToMode(scene) {
  const originalPalette = {...scene.palette, name: 'Original'};
  return {
    ...scene,
    icon: 'creation',
    locked: false,
    palette: originalPalette,
    originalPalette,
    soundscape: scene.soundscape ?? SOUNDSCAPE_BY_MOTION[scene.motion],
    isSoundEnabled: scene.isSoundEnabled ?? scene.soundscape !== null,
  };
}

const selectSavedModes = createSelector([selectSavedScenes], scenes =>
  scenes.map(convertSceneToMode),
);

export const selectModes = createSelector(
  [selectBeatMode, selectPresetModes, selectSavedModes],
  (beatMode, presetModes, savedModes) => [
    beatMode,
    ...presetModes,
    ...savedModes,
  ],
);

const selectModesById = createSelector(
  [selectModes],
  modes => new Map(modes.map(mode => [mode.id, mode])),
);

/** Returns undefined for an unknown or deleted `modeId`. */
export const selectModeById = (state, modeId) =>
  selectModesById(state).get(modeId);
