import {applyFilter, applyHighPass} from './filter';
import {getMeanPower, convertToSampleCount} from './signal';

// The K-weighting filter of ITU-R BS.1770: a 4 dB high shelf, then a high-pass.
const SHELF_HZ = 1682;
const SHELF_GAINS = {low: 1, band: 1.259, high: 1.585};
const HIGH_PASS_HZ = 38;
const HIGH_PASS_QUALITY = 0.5;
const LOUDNESS_OFFSET_DB = -0.691;
const MOMENTARY_WINDOW_SECONDS = 0.4;
const MOMENTARY_HOP_SECONDS = 0.1;

const applyKWeighting = signal =>
  applyHighPass(
    applyFilter(signal, SHELF_HZ, Math.SQRT1_2, SHELF_GAINS),
    HIGH_PASS_HZ,
    HIGH_PASS_QUALITY,
  );

const convertToLufs = power => LOUDNESS_OFFSET_DB + 10 * Math.log10(power);

/** Lists the mean power of each complete window of `signal`. */
export function listWindowPowers(signal, windowSeconds, hopSeconds) {
  const windowLength = convertToSampleCount(windowSeconds);
  const powers = [];
  for (
    let end = windowLength;
    end <= signal.length;
    end += convertToSampleCount(hopSeconds)
  ) {
    powers.push(getMeanPower(signal.subarray(end - windowLength, end)));
  }
  return powers;
}

/** Returns the ungated loudness of the whole signal, in LUFS. */
export const getMeanLoudness = signal =>
  convertToLufs(getMeanPower(applyKWeighting(signal)));

/** Returns the loudness of the loudest 400 ms, in LUFS. */
export const getMaxMomentaryLoudness = signal =>
  convertToLufs(
    Math.max(
      ...listWindowPowers(
        applyKWeighting(signal),
        MOMENTARY_WINDOW_SECONDS,
        MOMENTARY_HOP_SECONDS,
      ),
    ),
  );
