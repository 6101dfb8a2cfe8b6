import {createSelector} from '@reduxjs/toolkit';
import {BRIGHTNESS, SPEED, VOLUME} from '../../constants/limits';
import {BEAT_SYNC_MODE_ID, SOUNDSCAPE_BY_MOTION} from '../../constants/modes';
import {
  DEFAULT_BEAT_PALETTE_ID,
  getBuiltInPalette,
  ORIGINAL_PALETTE_NAME,
  SHUFFLE_PALETTE,
} from '../../constants/palettes';
import {PRESETS} from '../../constants/presets';
import {isPresetLocked, selectIsUnlocked} from './freeTier';
import {selectPalettes} from './palettes';
import {selectSavedScenes} from './scenes';

/**
 * Anything that can be started: Beat Sync, a preset or a saved scene. Its
 * entry in the `modeSettings` slice overrides its defaults, field by field.
 * @typedef {object} Mode
 * @property {string} id Named `modeId` everywhere else.
 * @property {'beat'|'preset'|'saved'} type
 * @property {string} name
 * @property {string} icon
 * @property {boolean} locked
 * @property {{id: string, name: string, colors: string[]}} palette
 * @property {number} brightness Percent.
 * @property {?string[]} lightIds Null selects the enabled lights.
 * @property {?number} sleepMinutes The sleep timer that each start sets.
 * @property {object} [originalPalette] Only for 'saved': the scene's own palette.
 * @property {object} [retainedPalette] Only for 'saved': its copy of a deleted palette.
 * @property {string} [presetKey] Only for 'preset': equal to `id`.
 * @property {string} [pace] One of PACES. Only for 'beat'.
 * @property {string} [pattern] One of BEAT_PATTERNS. Only for 'beat'; the
 *   fields below are only for the other types.
 * @property {string} [motion] One of MOTIONS.
 * @property {number} [intensity]
 * @property {number} [speed]
 * @property {string} [soundscape] The loop that plays if `isSoundEnabled`.
 * @property {boolean} [isSoundEnabled]
 * @property {number} [volume] Percent.
 * @property {boolean} [beatReactive]
 */

const MODE_DEFAULTS = {
  locked: false,
  brightness: BRIGHTNESS.default,
  lightIds: null,
  sleepMinutes: null,
};
const SCENE_DEFAULTS = {...MODE_DEFAULTS, volume: VOLUME.default};

const DEFAULT_BEAT_MODE = {
  ...MODE_DEFAULTS,
  id: BEAT_SYNC_MODE_ID,
  type: 'beat',
  name: 'Beat Sync',
  icon: 'waveform',
  palette: getBuiltInPalette(DEFAULT_BEAT_PALETTE_ID),
  pattern: 'auto',
  pace: 'normal',
};

const convertPresetToMode = (preset, isUnlocked) => ({
  ...SCENE_DEFAULTS,
  ...preset,
  id: preset.presetKey,
  type: 'preset',
  locked: isPresetLocked(preset, isUnlocked),
  palette: getBuiltInPalette(preset.paletteId),
  speed: SPEED.default,
});

/** Returns the default Mode of a saved scene or a draft. */
export function convertSceneToMode(scene) {
  const originalPalette = {...scene.palette, name: ORIGINAL_PALETTE_NAME};
  return {
    ...SCENE_DEFAULTS,
    ...scene,
    type: 'saved',
    icon: 'creation',
    palette: originalPalette,
    originalPalette,
    soundscape: scene.soundscape ?? SOUNDSCAPE_BY_MOTION[scene.motion],
    isSoundEnabled: scene.isSoundEnabled ?? scene.soundscape !== null,
  };
}

/** Every mode without its settings, so a slider drag does not recompute it. */
export const selectDefaultModes = createSelector(
  [selectIsUnlocked, selectSavedScenes],
  (isUnlocked, scenes) => [
    DEFAULT_BEAT_MODE,
    ...PRESETS.map(preset => convertPresetToMode(preset, isUnlocked)),
    ...scenes.map(convertSceneToMode),
  ],
);

const selectDefaultModesById = createSelector(
  [selectDefaultModes],
  modes => new Map(modes.map(mode => [mode.id, mode])),
);

const selectModeSettings = state => state.modeSettings.byModeId;

/** Returns the palettes that `mode` can use: its own, then `sharedPalettes`. */
export function listPaletteChoices(mode, sharedPalettes) {
  const ownPalettes =
    mode.type === 'beat'
      ? [SHUFFLE_PALETTE]
      : [mode.originalPalette, mode.retainedPalette].filter(Boolean);
  return [...ownPalettes, ...sharedPalettes];
}

function applySettings(defaultMode, settings, palettes) {
  if (!defaultMode || !settings) {
    return defaultMode;
  }
  const choices = listPaletteChoices(defaultMode, palettes);
  // A deleted palette reverts to the mode's default.
  const palette =
    choices.find(({id}) => id === settings.paletteId) ?? defaultMode.palette;
  return {...defaultMode, ...settings, palette};
}

/** @returns {Mode|undefined} Undefined for an unknown or deleted `modeId`. */
export const selectModeById = createSelector(
  [
    (state, modeId) => selectDefaultModesById(state).get(modeId),
    (state, modeId) => selectModeSettings(state)[modeId],
    state => selectPalettes(state),
  ],
  applySettings,
);

export const selectBeatMode = state => selectModeById(state, BEAT_SYNC_MODE_ID);

export const selectModes = createSelector(
  [selectDefaultModes, selectModeSettings, selectPalettes],
  (modes, modeSettings, palettes) =>
    modes.map(mode => applySettings(mode, modeSettings[mode.id], palettes)),
);
