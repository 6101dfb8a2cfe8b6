import {SOUND_SAMPLE_RATE} from '../../../src/constants/soundscapes';

// A signal is a mono Float32Array at SOUND_SAMPLE_RATE. Every operation in
// dsp/ is circular, so a loop built from them needs no crossfade.

export const convertToSampleCount = seconds =>
  Math.round(seconds * SOUND_SAMPLE_RATE);

export const convertToSeconds = sampleCount => sampleCount / SOUND_SAMPLE_RATE;

/** Creates a signal from `getSample(timeSeconds)`, called in time order. */
export const createSignal = (durationSeconds, getSample = () => 0) =>
  new Float32Array(convertToSampleCount(durationSeconds)).map((_, index) =>
    getSample(convertToSeconds(index)),
  );

export const applyEnvelope = (signal, getGain) =>
  signal.map((sample, index) => sample * getGain(convertToSeconds(index)));

export const getMeanPower = signal =>
  signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;

/** Adds `source` to `target` in place, wrapping at the end of `target`. */
export function addSignal(target, source, {offsetSeconds = 0, gain = 1} = {}) {
  const offset = convertToSampleCount(offsetSeconds);
  for (let index = 0; index < source.length; index++) {
    target[(offset + index) % target.length] += source[index] * gain;
  }
}

/** Sums `[signal, rms]` pairs after scaling each signal to its `rms`. */
export function mixLayers(layers) {
  const mix = new Float32Array(layers[0][0].length);
  for (const [signal, rms] of layers) {
    addSignal(mix, signal, {gain: rms / Math.sqrt(getMeanPower(signal))});
  }
  return mix;
}

/** Returns an envelope with a linear attack and an exponential decay. */
export const createDecayEnvelope =
  (attackSeconds, timeConstantSeconds) => timeSeconds =>
    timeSeconds < attackSeconds
      ? timeSeconds / attackSeconds
      : Math.exp((attackSeconds - timeSeconds) / timeConstantSeconds);

/** Creates a tone whose harmonic n has the amplitude `harmonicGains[n - 1]`. */
export function createTone(
  durationSeconds,
  getFrequencyHz,
  harmonicGains = [1],
) {
  let phase = 0;
  return createSignal(durationSeconds, timeSeconds => {
    phase += (2 * Math.PI * getFrequencyHz(timeSeconds)) / SOUND_SAMPLE_RATE;
    return harmonicGains.reduce(
      (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase),
      0,
    );
  });
}
