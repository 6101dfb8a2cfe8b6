export const MIN_BRIGHTNESS = {min: 1, max: 90, default: 1};
export const EXTRA_DELAY_MS = {min: 0, max: 500, default: 0};
export const HUE_OFFSET_DEGREES = {min: -30, max: 30, default: 0};
export const SATURATION_OFFSET = {min: -40, max: 40, default: 0};

/**
 * Hue's default transition. It is the `fadeMs` of a light with `hasFade`, and
 * of one whose platform cannot set a transition.
 */
export const DEFAULT_FADE_MS = 400;
