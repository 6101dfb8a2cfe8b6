import {ANALYSIS_SAMPLE_RATE} from '../../../src/engine/beat/tracker/resampler';
import {applyHighPass, applyLowPass, countSamples} from './filters';

// A note is rendered until its envelope has fallen by about 43 dB.
const RENDERED_DECAY_COUNT = 5;
const CLICK_DECAY_PER_SECOND = 200;

const sampleSine = cycles => Math.sin(2 * Math.PI * cycles);

function renderNote(
  waveform,
  {
    attackSeconds = 0.001,
    decaySeconds,
    durationSeconds = RENDERED_DECAY_COUNT * decaySeconds,
  },
) {
  const samples = new Float32Array(countSamples(durationSeconds));
  for (let index = 0; index < samples.length; index++) {
    const seconds = index / ANALYSIS_SAMPLE_RATE;
    const edgeSeconds = Math.min(seconds, durationSeconds - seconds);
    samples[index] =
      Math.min(1, edgeSeconds / attackSeconds) *
      Math.exp(-seconds / decaySeconds) *
      waveform(seconds);
  }
  return samples;
}

/** A falling sine with a click, through a random amount of distortion. */
export function renderKick(sampler) {
  const endHz = sampler.drawUniform(42, 65);
  const sweepHz = sampler.drawLogUniform(70, 600);
  const sweepRate = sampler.drawUniform(25, 80);
  const clickGain = sampler.drawLogUniform(0.03, 0.6);
  const drive = sampler.drawLogUniform(0.5, 5);

  function sampleKick(seconds) {
    const sweepCycles =
      (sweepHz / sweepRate) * (1 - Math.exp(-sweepRate * seconds));
    const click = clickGain * Math.exp(-CLICK_DECAY_PER_SECOND * seconds);
    return (
      sampleSine(endHz * seconds + sweepCycles) + click * sampler.drawNoise()
    );
  }

  return renderNote(sampleKick, {
    decaySeconds: sampler.drawUniform(0.03, 0.11),
  }).map(sample => Math.tanh(drive * sample));
}

/** Noise with a tone: a clap when the tone is weak, a snare when it is strong. */
export function renderSnare(sampler) {
  const toneHz = sampler.drawUniform(160, 280);
  const toneGain = sampler.drawLogUniform(0.05, 1.5);
  const note = renderNote(
    seconds => sampler.drawNoise() + toneGain * sampleSine(toneHz * seconds),
    {decaySeconds: sampler.drawUniform(0.025, 0.09)},
  );
  return applyLowPass(note, sampler.drawLogUniform(2500, 10000));
}

export const renderCymbal = (sampler, decaySeconds) =>
  applyHighPass(
    renderNote(sampler.drawNoise, {decaySeconds}),
    sampler.drawLogUniform(1500, 8000),
  );

export function renderTom(sampler) {
  const toneHz = sampler.drawLogUniform(90, 900);
  const noiseGain = sampler.drawLogUniform(0.02, 0.5);
  return renderNote(
    seconds => sampleSine(toneHz * seconds) + noiseGain * sampler.drawNoise(),
    {decaySeconds: sampler.drawUniform(0.015, 0.08)},
  );
}
