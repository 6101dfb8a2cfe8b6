import {SHUFFLE_PALETTE_ID, SHUFFLED_PALETTES} from '../constants/palettes';

/**
 * @param {Mode} mode
 * @returns {Program}
 */
export function createProgram(mode, microphoneStatus) {
  const program = {
    modeId: mode.id,
    type: mode.type,
    colors: mode.palette.colors,
    brightness: mode.brightness,
    sleepMinutes: mode.sleepMinutes,
    lightIds: mode.lightIds,
  };
  if (mode.type === 'beat') {
    return {
      ...program,
      pattern: mode.pattern,
      pace: mode.pace,
      shufflePalettes:
        mode.palette.id === SHUFFLE_PALETTE_ID ? SHUFFLED_PALETTES : null,
    };
  }
  return {
    ...program,
    presetKey: mode.presetKey,
    motion: mode.motion,
    intensity: mode.intensity,
    speed: mode.speed,
    soundscape: mode.isSoundEnabled ? mode.soundscape : null,
    volume: mode.volume,
    beatReactive: mode.beatReactive && microphoneStatus === 'granted',
  };
}
