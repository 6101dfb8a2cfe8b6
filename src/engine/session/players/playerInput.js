import {BRIGHTNESS} from '../../../constants/limits';
import {parsePalette} from '../../../utils/palette';

// Percent. A change of under 10 is not part of a flash.
const REDUCED_MAX_STEP = 9;

/**
 * Returns what a player's `getInput()` returns. Each light carries the values
 * that `createCommand` applies to every effect.
 * @param {object} playback From `selectPlayback`.
 */
export function createPlayerInput(playback) {
  const {program, lights, settings, shuffleColors} = playback;
  const brightnessScale =
    (program.brightness ?? BRIGHTNESS.default) / BRIGHTNESS.max;
  const maxStep = settings.reduceFlashing ? REDUCED_MAX_STEP : Infinity;
  return {
    ...playback,
    colors: parsePalette(shuffleColors ?? program.colors ?? []),
    lights: lights.map(light => ({...light, brightnessScale, maxStep})),
  };
}
