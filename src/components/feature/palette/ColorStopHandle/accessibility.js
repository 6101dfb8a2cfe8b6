import {wrapHue} from '../../../../utils/colorWheel';
import {clamp} from '../../../../utils/math';

const HUE_STEP_DEGREES = 10;
const SATURATION_STEP = 10;
const MAX_WHITE_SATURATION = 5;

const HUE_NAMES = [
  {maxHue: 15, name: 'Red'},
  {maxHue: 45, name: 'Orange'},
  {maxHue: 70, name: 'Yellow'},
  {maxHue: 160, name: 'Green'},
  {maxHue: 195, name: 'Turquoise'},
  {maxHue: 255, name: 'Blue'},
  {maxHue: 295, name: 'Purple'},
  {maxHue: 345, name: 'Pink'},
  {maxHue: 360, name: 'Red'},
];

// `increment` and `decrement` are the standard swipe actions of an adjustable.
const ACTIONS = {
  increment: {hueStep: HUE_STEP_DEGREES},
  decrement: {hueStep: -HUE_STEP_DEGREES},
  saturate: {label: 'More vivid', saturationStep: SATURATION_STEP},
  desaturate: {label: 'Paler', saturationStep: -SATURATION_STEP},
};

export const ACCESSIBILITY_ACTIONS = Object.entries(ACTIONS).map(
  ([name, {label}]) => (label ? {name, label} : {name}),
);

/** Returns the `{hue, saturation}` of `stop` after the action named `actionName`. */
export function applyAccessibilityAction(stop, actionName) {
  const {hueStep = 0, saturationStep = 0} = ACTIONS[actionName];
  return {
    hue: wrapHue(stop.hue + hueStep),
    saturation: clamp(stop.saturation + saturationStep, 0, 100),
  };
}

export function describeColor({hue, saturation}) {
  if (saturation <= MAX_WHITE_SATURATION) {
    return 'White';
  }
  const {name} = HUE_NAMES.find(({maxHue}) => hue <= maxHue);
  return `${name}, ${wrapHue(hue)} degrees, ${Math.round(saturation)}% vivid`;
}
