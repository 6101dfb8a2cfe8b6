import {getHueDifference} from '../../utils/palette';

/** Platforms convert units, so a reading can differ from the written value. */
export const ROUNDING_TOLERANCES = {
  brightness: 1,
  hue: 2,
  saturation: 2,
  colorTemperatureMireds: 2,
};

/** Covers a bulb that has coarse steps, or clamps a color to its gamut. */
export const QUANTIZATION_TOLERANCES = {
  brightness: 10,
  hue: 25,
  saturation: 25,
  colorTemperatureMireds: 60,
};

const NUMERIC_ATTRIBUTES = Object.keys(ROUNDING_TOLERANCES);
// Near white, a bulb can report any hue.
const MIN_SATURATION_WITH_HUE = 10;

export const getMinBrightness = light => light.minBrightness ?? 1;

export const hasColor = ({hue, colorTemperatureMireds}) =>
  Number.isFinite(hue) || Number.isFinite(colorTemperatureMireds);

/** Returns the attributes of the color mode that `state` is in. */
export function pickColor({hue, saturation, colorTemperatureMireds}) {
  if (Number.isFinite(colorTemperatureMireds)) {
    return {colorTemperatureMireds};
  }
  return Number.isFinite(hue) && Number.isFinite(saturation)
    ? {hue, saturation}
    : {};
}

/**
 * Returns the known attributes of `state` that the engine can change on
 * `light`. It never changes the color temperature of a white-only light.
 * @returns {LightAttributes}
 */
export function pickAttributes(light, state) {
  const {on, brightness} = state;
  return {
    on,
    ...(light.supportsBrightness && brightness > 0 && {brightness}),
    ...(light.supportsColor && pickColor(state)),
  };
}

/** Returns `state` after a write of `attributes`, in one color mode. */
export function applyAttributes(state, attributes) {
  const {on, brightness} = {...state, ...attributes};
  return {
    on,
    brightness,
    ...pickColor(hasColor(attributes) ? attributes : state),
  };
}

/** Returns the signed change of attribute `name`; NaN if a value is undefined. */
export const getAttributeOffset = (name, from, to) =>
  name === 'hue' ? getHueDifference(from, to) : to - from;

export const isAttributeEqual = (name, first, second, tolerances) =>
  name === 'on'
    ? first.on === second.on
    : Math.abs(getAttributeOffset(name, first[name], second[name])) <=
      tolerances[name];

/**
 * Returns the names of the attributes of `expected` that differ in `actual`.
 * A light that is off may report stale values, so only `on` is compared.
 * @param {LightAttributes} expected
 * @param {LightAttributes} actual
 */
export function listMismatches(
  expected,
  actual,
  tolerances = ROUNDING_TOLERANCES,
) {
  if (!expected.on || !actual.on) {
    return expected.on === actual.on ? [] : ['on'];
  }
  return NUMERIC_ATTRIBUTES.filter(
    name =>
      expected[name] !== undefined &&
      (name !== 'hue' || expected.saturation >= MIN_SATURATION_WITH_HUE) &&
      !isAttributeEqual(name, expected, actual, tolerances),
  );
}

/** The parameters are those of `listMismatches`. */
export const isMatchingState = (expected, actual, tolerances) =>
  listMismatches(expected, actual, tolerances).length === 0;
