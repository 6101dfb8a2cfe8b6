export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Linear interpolation: `from` at `fraction` 0, `to` at `fraction` 1. */
export const interpolateLinear = (from, to, fraction) =>
  from + (to - from) * fraction;

export const roundToHundredths = value => Math.round(value * 100) / 100;
