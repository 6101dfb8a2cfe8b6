import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {
  applyLowPass,
  countSamples,
  measureRms,
  mixAtRms,
  mixSamples,
} from './filters';

const REFLECTION_COUNT = 8;
const REFLECTION_DELAY_SECONDS = [0.003, 0.13];
const MAX_REFLECTION_GAIN = 0.5;
const COMB_COUNT = 6;
const COMB_DELAY_SECONDS = [0.015, 0.06];
const RT60_SECONDS = [0.2, 1.3];
const RT60_DECAY_DB = -60;
const TAIL_CUTOFF_HZ = [2500, 10000];
const TAIL_LEVEL_DB = [-14, 4];

/** Adds the output of a feedback comb filter to `tail`. */
function addCombOutput(tail, samples, delaySeconds, rt60Seconds) {
  const delay = countSamples(delaySeconds);
  const gain = -convertToAmplitude(
    (RT60_DECAY_DB * delaySeconds) / rt60Seconds,
  );
  const outputs = new Float32Array(samples.length);
  for (let index = delay; index < samples.length; index++) {
    outputs[index] = gain * (samples[index - delay] + outputs[index - delay]);
    tail[index] += outputs[index];
  }
}

/** Simulates a random room: early reflections, then a Schroeder comb tail. */
export function applyRandomRoom(samples, sampler) {
  const mix = samples.slice();
  const maxGain = sampler.drawUniform(0, MAX_REFLECTION_GAIN);
  for (let index = 0; index < REFLECTION_COUNT; index++) {
    mixSamples(
      mix,
      samples,
      sampler.drawUniform(-maxGain, maxGain),
      countSamples(sampler.drawLogUniform(...REFLECTION_DELAY_SECONDS)),
    );
  }

  const tail = new Float32Array(samples.length);
  const rt60Seconds = sampler.drawLogUniform(...RT60_SECONDS);
  for (let index = 0; index < COMB_COUNT; index++) {
    const delaySeconds = sampler.drawUniform(...COMB_DELAY_SECONDS);
    addCombOutput(tail, mix, delaySeconds, rt60Seconds);
  }
  mixAtRms(
    mix,
    applyLowPass(tail, sampler.drawLogUniform(...TAIL_CUTOFF_HZ)),
    measureRms(mix) * convertToAmplitude(sampler.drawUniform(...TAIL_LEVEL_DB)),
  );
  return mix;
}
