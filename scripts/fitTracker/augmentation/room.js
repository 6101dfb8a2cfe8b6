import {interpolateLinear} from '../../../src/utils/math';
import {
  countFrames,
  FRAME_LENGTH,
  FREQUENCIES_HZ,
  HOP_SECONDS,
} from '../spectrograms';
import {addScaled} from '../vectorSums';
import {
  applyRandomEqualizer,
  convertToPower,
  normalizeFrequency,
} from './mixing';

const ECHO = {probability: 0.5, maxGain: 0.3, maxDelayHops: 6};
const RT60_SECONDS = [0.2, 1.3];
// From the lowest frequency to the highest.
const RT60_SCALES = [1.2, 0.6];
const RT60_DECAY_DB = -60;
const TAIL_LEVEL_DB = [-14, 4];
const MAX_TAIL_EQUALIZER_DB = 4;

/** Returns an exponential decay of `spectrogram` that fluctuates as `noise` does. */
function renderTail(spectrogram, noise, rt60Seconds) {
  const tail = new Float32Array(spectrogram.length);
  const frameLength = FRAME_LENGTH;
  FREQUENCIES_HZ.forEach((frequencyHz, firstIndex) => {
    const decaySeconds =
      rt60Seconds *
      interpolateLinear(...RT60_SCALES, normalizeFrequency(frequencyHz));
    const decay = convertToPower((RT60_DECAY_DB * HOP_SECONDS) / decaySeconds);
    let noiseSum = 0;
    for (let index = firstIndex; index < tail.length; index += frameLength) {
      noiseSum += noise[index];
    }
    const noiseMean = noiseSum / countFrames(noise);
    let power = 0;
    for (let index = firstIndex; index < tail.length; index += frameLength) {
      tail[index] = (power * noise[index]) / noiseMean;
      power = decay * power + (1 - decay) * spectrogram[index];
    }
  });
  return tail;
}

/** Simulates a random room. `whiteNoise` is as long as `spectrogram`. */
export function applyRandomRoom(spectrogram, whiteNoise, sampler) {
  const mix = spectrogram.slice();
  if (sampler.drawBoolean(ECHO.probability)) {
    const delayHops = 1 + sampler.drawIndex(ECHO.maxDelayHops);
    const gain = sampler.drawUniform(0, ECHO.maxGain);
    addScaled(mix, spectrogram, gain, delayHops * FRAME_LENGTH);
  }
  const rt60Seconds = sampler.drawLogUniform(...RT60_SECONDS);
  const tail = renderTail(mix, whiteNoise, rt60Seconds);
  addScaled(
    mix,
    applyRandomEqualizer(tail, MAX_TAIL_EQUALIZER_DB, sampler),
    convertToPower(sampler.drawUniform(...TAIL_LEVEL_DB)),
  );
  return mix;
}
