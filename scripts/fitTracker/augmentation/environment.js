import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {applyHighPass, applyLowPass, measureRms, mixAtRms} from './filters';
import {applyRandomRoom} from './room';

const RECORDED_NOISE_PROBABILITIES = {crowds: 0.6, nonMusic: 0.15};
const RECORDED_NOISE_SNR_DB = [0, 14];
const STEADY_NOISE_SNR_DB = [8, 45];
// From nearly white noise to nearly brown noise.
const NOISE_SMOOTHING_RATE = [0.02, 0.8];
const HIGH_PASS_HZ = [70, 300];
const LOW_PASS_PROBABILITY = 0.2;
const LOW_PASS_HZ = [3500, 9000];

function createSteadyNoise(sampleCount, sampler) {
  const rate = sampler.drawLogUniform(...NOISE_SMOOTHING_RATE);
  const noise = new Float32Array(sampleCount);
  for (let index = 1; index < sampleCount; index++) {
    noise[index] = (1 - rate) * noise[index - 1] + sampler.drawNoise();
  }
  return noise;
}

/** Returns `sampleCount` samples of a looped `recording`, from a random start. */
function drawLoop(recording, sampleCount, sampler) {
  const loop = new Float32Array(sampleCount);
  const startIndex = sampler.drawIndex(recording.length);
  for (let index = 0; index < sampleCount; index++) {
    loop[index] = recording[(startIndex + index) % recording.length];
  }
  return loop;
}

/**
 * Returns `samples` as a phone might record them: in a random room, with noise,
 * and with little bass.
 * @param {{crowds: Float32Array[], nonMusic: Float32Array[]}} noises
 */
export function applyRandomEnvironment(samples, noises, sampler) {
  const mix = applyRandomRoom(samples, sampler);
  const signalRms = measureRms(mix);
  const addNoise = (noise, snrRangeDb) =>
    mixAtRms(
      mix,
      noise,
      signalRms / convertToAmplitude(sampler.drawUniform(...snrRangeDb)),
    );

  addNoise(createSteadyNoise(mix.length, sampler), STEADY_NOISE_SNR_DB);
  for (const [kind, probability] of Object.entries(
    RECORDED_NOISE_PROBABILITIES,
  )) {
    if (noises[kind].length > 0 && sampler.drawBoolean(probability)) {
      const noise = drawLoop(
        sampler.drawItem(noises[kind]),
        mix.length,
        sampler,
      );
      addNoise(noise, RECORDED_NOISE_SNR_DB);
    }
  }
  const recording = applyHighPass(mix, sampler.drawLogUniform(...HIGH_PASS_HZ));
  return sampler.drawBoolean(LOW_PASS_PROBABILITY)
    ? applyLowPass(recording, sampler.drawLogUniform(...LOW_PASS_HZ))
    : recording;
}
