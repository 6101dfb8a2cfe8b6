import {BRIGHTNESS} from '../../constants/limits';
import {getMinBrightness} from '../lights/lightStates';
import {getNightLightState, getOffState} from '../lights/restore/finalStates';

/**
 * Returns the GetFinalState that a sleep timer ends with. The night light is
 * scaled by `program.brightness`, so that it is no brighter than the scene.
 */
export function selectSleepFinalState({settings, program}) {
  if (!settings.endsWithNightLight) {
    return getOffState;
  }
  const scale = (program.brightness ?? BRIGHTNESS.default) / BRIGHTNESS.max;
  return (snapshot, light) => {
    const state = getNightLightState(snapshot, light);
    if (!state.on) {
      return state;
    }
    const brightness = Math.round(scale * state.brightness);
    return {
      ...state,
      brightness: Math.max(brightness, getMinBrightness(light)),
    };
  };
}
