/**
 * @param {Mode} mode
 * @returns {Program}
 */
export function createProgram(mode, microphoneStatus) {
  const program = {
    modeId: mode.id,
    type: mode.type,
    colors: mode.palette.colors,
  };
  if (mode.type === 'beat') {
    return {...program, pattern: mode.pattern};
  }
  return {
    ...program,
    presetKey: mode.presetKey,
    motion: mode.motion,
    intensity: mode.intensity,
    speed: mode.speed,
    soundscape: mode.isSoundEnabled ? mode.soundscape : null,
    beatReactive: mode.beatReactive && microphoneStatus === 'granted',
  };
}
