/** Converts a mode to the `program` that the session engine plays. */
export function createProgram(mode, microphoneStatus) {
  const {colors} = mode.palette;
  if (mode.kind === 'beat') {
    return {mode: 'beat', sceneId: null, colors, pattern: mode.pattern};
  }
  return {
    mode: 'scene',
    sceneId: mode.id,
    presetKey: mode.presetKey,
    motion: mode.motion,
    colors,
    intensity: mode.intensity,
    speed: mode.speed,
    soundscape: mode.isSoundEnabled ? mode.soundscape : null,
    beatReactive: mode.beatReactive && microphoneStatus === 'granted',
  };
}
