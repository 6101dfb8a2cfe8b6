import {getMinBrightness, pickColor} from '../lightStates';

const NIGHT_LIGHT = {on: true, brightness: 5, hue: 30, saturation: 85};

/** @type {GetFinalState} */
export const getSnapshotState = snapshot => snapshot;

/**
 * Off, with the snapshot's color. The snapshot's brightness requires
 * `canWriteWhileOff`, since writing it before the power-off would be a flash.
 * @type {GetFinalState}
 */
export const getOffState = (snapshot, light) => ({
  on: false,
  brightness: light.canWriteWhileOff
    ? snapshot.brightness
    : getMinBrightness(light),
  ...pickColor(snapshot),
});

/**
 * NIGHT_LIGHT, or off for a light without `supportsBrightness`.
 * @type {GetFinalState}
 */
export function getNightLightState(snapshot, light) {
  const brightness = Math.max(NIGHT_LIGHT.brightness, getMinBrightness(light));
  return light.supportsBrightness ? {...NIGHT_LIGHT, brightness} : {on: false};
}

/** @type {GetFinalState} */
export const getNullState = () => null;
