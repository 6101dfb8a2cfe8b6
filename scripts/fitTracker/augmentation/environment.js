import {filterSpectrogram, measurePower} from '../spectrograms';
import {applyRandomEqualizer, convertToPower, mixAtPower} from './mixing';
import {playRandomPart} from './playback';
import {applyRandomRoom} from './room';

const ROOM_PROBABILITY = 0.6;
const MAX_EQUALIZER_DB = {loudspeaker: 8, noise: 4, microphone: 11};
const RECORDED_NOISE_PROBABILITIES = {crowds: 0.5, nonMusic: 0.15};
const RECORDED_NOISE_SNR_DB = [0, 14];
const STEADY_NOISE_SNR_DB = [8, 45];
// From white noise to brown noise.
const NOISE_EXPONENTS = [0, -2];
const HIGH_PASS_HZ = [70, 300];
const LOW_PASS_PROBABILITY = 0.2;
const LOW_PASS_HZ = [3500, 9000];

/** Returns the power gain of a second-order Butterworth filter. */
const getFilterGain = frequencyRatio => 1 / (1 + frequencyRatio ** 4);

function addNoises(mix, dataSet, sampler) {
  const signalPower = measurePower(mix);
  function addNoise(noise, snrRangeDb) {
    const snr = convertToPower(sampler.drawUniform(...snrRangeDb));
    mixAtPower(mix, noise, signalPower / snr);
  }

  const exponent = sampler.drawUniform(...NOISE_EXPONENTS);
  const whiteNoise = playRandomPart(dataSet.whiteNoise, sampler);
  addNoise(
    filterSpectrogram(whiteNoise, frequencyHz => frequencyHz ** exponent),
    STEADY_NOISE_SNR_DB,
  );
  for (const [kind, probability] of Object.entries(
    RECORDED_NOISE_PROBABILITIES,
  )) {
    if (dataSet[kind].length > 0 && sampler.drawBoolean(probability)) {
      const recording = sampler.drawWeightedItem(dataSet[kind]);
      const noise = playRandomPart(recording, sampler);
      addNoise(
        applyRandomEqualizer(noise, MAX_EQUALIZER_DB.noise, sampler),
        RECORDED_NOISE_SNR_DB,
      );
    }
  }
}

/** A phone in a room records reverberation, noise and little bass. */
function recordInRoom(spectrogram, dataSet, sampler) {
  const whiteNoise = playRandomPart(dataSet.whiteNoise, sampler);
  const mix = applyRandomRoom(spectrogram, whiteNoise, sampler);
  addNoises(mix, dataSet, sampler);
  const highPassHz = sampler.drawLogUniform(...HIGH_PASS_HZ);
  const lowPassHz = sampler.drawBoolean(LOW_PASS_PROBABILITY)
    ? sampler.drawLogUniform(...LOW_PASS_HZ)
    : Infinity;
  return filterSpectrogram(
    mix,
    hz => getFilterGain(highPassHz / hz) * getFilterGain(hz / lowPassHz),
  );
}

/** Returns `spectrogram` with a random equalizer, and usually in a random room. */
export function applyRandomEnvironment(spectrogram, dataSet, sampler) {
  const {loudspeaker, microphone} = MAX_EQUALIZER_DB;
  const source = applyRandomEqualizer(spectrogram, loudspeaker, sampler);
  const sound = sampler.drawBoolean(ROOM_PROBABILITY)
    ? recordInRoom(source, dataSet, sampler)
    : source;
  return applyRandomEqualizer(sound, microphone, sampler);
}
