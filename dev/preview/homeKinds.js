import {BULB_KINDS} from '../lights.fake';

const HOME_KIND_KEY = 'preview:homeKind';

const INSTANT_BULB = {
  bridgeId: null,
  fadeMs: 0,
  maxCommandsPerSecond: 10,
  canWriteWhileOff: false,
};

// Keys of BULB_KINDS, assigned to the lights round-robin.
const BULB_KIND_NAMES = {
  Instant: ['instant'],
  'Fading on a bridge': ['bridged'],
  'Slow cloud': ['cloud'],
  Mixed: [
    'bridged',
    'bridged',
    'matter',
    'offWhenDim',
    'cloud',
    'midFadeReporting',
    'noAttributesWhileOff',
  ],
};

export const HOME_KINDS = Object.keys(BULB_KIND_NAMES);

/** Returns the kind that was chosen before a reload, or null. */
export const loadHomeKind = () => localStorage.getItem(HOME_KIND_KEY);

/** Applies `homeKind` to the fake lights, preserving their state. */
export function applyHomeKind(lights, homeKind) {
  const names = BULB_KIND_NAMES[homeKind];
  localStorage.setItem(HOME_KIND_KEY, homeKind);
  lights.setLights(
    lights.getLights().map((light, index) => ({
      ...light,
      ...INSTANT_BULB,
      ...BULB_KINDS[names[index % names.length]],
    })),
  );
}
