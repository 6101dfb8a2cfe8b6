// A bulb is powered on before its other attributes change, and off after.
const ATTRIBUTE_ORDER = [
  'colorTemperatureMireds',
  'hue',
  'saturation',
  'brightness',
];

/** Splits `attributes` into objects of one attribute, in delivery order. */
export function splitAttributes(attributes) {
  const parts = ATTRIBUTE_ORDER.filter(name =>
    Number.isFinite(attributes[name]),
  ).map(name => ({[name]: attributes[name]}));
  if (attributes.on === true) {
    parts.unshift({on: true});
  } else if (attributes.on === false) {
    parts.push({on: false});
  }
  return parts;
}

function quantizeValue(name, value, {quantizationSteps}) {
  const step = quantizationSteps[name];
  if (!step) {
    return value;
  }
  const rounded = Math.round(value / step) * step;
  return name === 'brightness' ? Math.max(step, rounded) : rounded;
}

function applyAttribute({light, behavior}, state, part) {
  const [[name, value]] = Object.entries(part);
  if (name === 'on') {
    return {...state, on: value};
  }
  const writeWhileOff = light.canWriteWhileOff
    ? 'stored'
    : behavior.writeWhileOff;
  if (!state.on && writeWhileOff === 'ignored') {
    return state;
  }
  const nextState = {
    ...state,
    on: state.on || writeWhileOff === 'powersOn',
    [name]: quantizeValue(name, value, behavior),
  };
  if (name === 'brightness') {
    if (!light.supportsBrightness) {
      return state;
    }
    return value < behavior.minOnBrightness ? {...state, on: false} : nextState;
  }
  if (name === 'colorTemperatureMireds') {
    return {...nextState, hue: null, saturation: null};
  }
  return light.supportsColor
    ? {...nextState, colorTemperatureMireds: null}
    : state;
}

/** Returns the state of a `{light, behavior}` after it has received `attributes`. */
export const applyAttributes = (bulb, state, attributes) =>
  splitAttributes(attributes).reduce(
    (nextState, part) => applyAttribute(bulb, nextState, part),
    state,
  );
