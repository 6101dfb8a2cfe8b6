export const convertToAmplitude = decibels => 10 ** (decibels / 20);

/** Returns -Infinity for an `amplitude` of 0. */
export const convertToDecibels = amplitude => 20 * Math.log10(amplitude);
