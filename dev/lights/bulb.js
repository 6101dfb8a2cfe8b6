// A bulb is powered on before its other attributes change, and off after.
const ATTRIBUTE_ORDER = [
  'colorTemperatureMireds',
  'hue',
  'saturation',
  'brightness',
];

/**
 * Returns a light for `createFakeLights`, with its initial `state`. The default
 * is a reachable color bulb that shows warm white at 40%.
 */
export function createLight({state, ...overrides}) {
  const light = {
    name: overrides.id,
    roomName: 'Living room',
    homeName: 'My Home',
    supportsColor: overrides.supportsBrightness ?? true,
    supportsBrightness: true,
    reachable: true,
    bridgeId: null,
    maxCommandsPerSecond: 10,
    fadeMs: 0,
    ...overrides,
  };
  return {
    ...light,
    state: {
      on: true,
      brightness: light.supportsBrightness ? 40 : 100,
      hue: null,
      saturation: null,
      colorTemperatureMireds: light.supportsColor ? 370 : null,
      ...state,
    },
  };
}

/** Splits a command into single-attribute commands, in delivery order. */
export function splitCommand(command) {
  const parts = ATTRIBUTE_ORDER.filter(name =>
    Number.isFinite(command[name]),
  ).map(name => ({[name]: command[name]}));
  if (command.on === true) {
    parts.unshift({on: true});
  } else if (command.on === false) {
    parts.push({on: false});
  }
  return parts;
}

function applyAttribute(light, state, part) {
  if ('on' in part) {
    return {...state, ...part};
  }
  // A Zigbee bulb ignores state changes while it is off.
  if (!state.on) {
    return state;
  }
  if ('brightness' in part) {
    return light.supportsBrightness
      ? {...state, ...part, on: part.brightness > 0}
      : state;
  }
  if ('colorTemperatureMireds' in part) {
    return {...state, ...part, hue: null, saturation: null};
  }
  return light.supportsColor
    ? {...state, ...part, colorTemperatureMireds: null}
    : state;
}

/** Returns the state of `light` after it has received `command`. */
export function applyCommand(light, state, command) {
  return splitCommand(command).reduce(
    (nextState, part) => applyAttribute(light, nextState, part),
    state,
  );
}
