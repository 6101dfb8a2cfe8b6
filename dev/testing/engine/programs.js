import {BEAT_SYNC_MODE_ID} from '../../../src/constants/modes';
import {
  BUILT_IN_PALETTES,
  DEFAULT_BEAT_PALETTE_ID,
} from '../../../src/constants/palettes';
import {PRESETS} from '../../../src/constants/presets';

const getPaletteColors = paletteId =>
  BUILT_IN_PALETTES.find(palette => palette.id === paletteId).colors;

export const createBeatProgram = overrides => ({
  modeId: BEAT_SYNC_MODE_ID,
  type: 'beat',
  colors: getPaletteColors(DEFAULT_BEAT_PALETTE_ID),
  pattern: 'pulse',
  ...overrides,
});

export function createPresetProgram(presetKey, overrides) {
  const preset = PRESETS.find(entry => entry.presetKey === presetKey);
  return {
    modeId: presetKey,
    type: 'preset',
    presetKey,
    motion: preset.motion,
    colors: getPaletteColors(preset.paletteId),
    intensity: preset.intensity,
    speed: 1,
    soundscape: preset.isSoundEnabled ? preset.soundscape : null,
    beatReactive: preset.beatReactive,
    ...overrides,
  };
}
