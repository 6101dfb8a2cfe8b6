import {pickColor} from '../lightStates';

const NIGHT_LIGHT = {on: true, brightness: 5, hue: 30, saturation: 85};

const getMinBrightness = light => light.minBrightness ?? 1;

/** @type {GetFinalState} */
export const getSnapshotState = snapshot => snapshot;

/**
 * Off, remembering its own color. Only a light that can be written while it is
 * off also gets its own brightness, which would otherwise be a flash.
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
 * Dim amber, whatever the snapshot. A light that cannot dim is powered off.
 * @type {GetFinalState}
 */
export function getNightLightState(snapshot, light) {
  const brightness = Math.max(NIGHT_LIGHT.brightness, getMinBrightness(light));
  return light.supportsBrightness ? {...NIGHT_LIGHT, brightness} : {on: false};
}

/** @type {GetFinalState} */
export const getNoState = () => null;
