import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {interpolateLinear} from '../../../src/utils/math';
import {filterSpectrogram, FREQUENCIES_HZ, measurePower} from '../spectrograms';
import {addScaled} from '../vectorSums';

const MIN_HZ = Math.min(...FREQUENCIES_HZ);
const MAX_HZ = Math.max(...FREQUENCIES_HZ);
const EQUALIZER_SEGMENT_COUNT = 6;

export const convertToPower = levelDb => convertToAmplitude(levelDb) ** 2;

/** Returns the position of a frequency on a logarithmic scale from 0 to 1. */
export const normalizeFrequency = frequencyHz =>
  Math.log(frequencyHz / MIN_HZ) / Math.log(MAX_HZ / MIN_HZ);

/** Returns a power gain for each frequency, from a random piecewise linear curve. */
export function drawGainCurve(maxGainDb, segmentCount, sampler) {
  const gainsDb = Array.from(
    {length: segmentCount + 1},
    () => maxGainDb * sampler.drawNoise(),
  );
  return function getGain(frequencyHz) {
    const position = segmentCount * normalizeFrequency(frequencyHz);
    const index = Math.min(segmentCount - 1, Math.floor(position));
    return convertToPower(
      interpolateLinear(gainsDb[index], gainsDb[index + 1], position - index),
    );
  };
}

export const applyRandomEqualizer = (spectrogram, maxGainDb, sampler) =>
  filterSpectrogram(
    spectrogram,
    drawGainCurve(maxGainDb, EQUALIZER_SEGMENT_COUNT, sampler),
  );

/** Adds the spectrogram `source` to `target`, scaled to `power`. */
export const mixAtPower = (target, source, power) =>
  addScaled(target, source, power / measurePower(source));
