import {ANALYSIS_SAMPLE_RATE} from '../../../src/engine/beat/tracker/resampler';
import {applyLowPass, countSamples} from './filters';

const RELEASE_SECONDS = 0.01;

// Each maps a phase from 0 to 1 to a sample: sawtooth, square, pulse, triangle.
const WAVEFORMS = [
  phase => 2 * phase - 1,
  phase => (phase < 0.5 ? 1 : -1),
  phase => (phase < 0.2 ? 1.6 : -0.4),
  phase => 4 * Math.abs(phase - 0.5) - 1,
];
const TABLE_LENGTH = 1024;

function addOscillator(samples, table, frequencyHz) {
  const increment = (TABLE_LENGTH * frequencyHz) / ANALYSIS_SAMPLE_RATE;
  for (let index = 0; index < samples.length; index++) {
    samples[index] += table[Math.floor(index * increment) % TABLE_LENGTH];
  }
}

function applyEnvelope(samples, {attackSeconds, decaySeconds, sustainGain}) {
  const attackLength = countSamples(attackSeconds);
  const releaseLength = countSamples(RELEASE_SECONDS);
  const decayPerSample = Math.exp(-1 / countSamples(decaySeconds));
  let transientGain = 1 - sustainGain;
  for (let index = 0; index < samples.length; index++) {
    const edgeGain = Math.min(
      1,
      index / attackLength,
      (samples.length - index) / releaseLength,
    );
    samples[index] *= edgeGain * (sustainGain + transientGain);
    transientGain *= decayPerSample;
  }
}

/**
 * Draws an instrument: two detuned oscillators, an envelope and a low-pass filter.
 * The result renders a chord, given the time until the part's next one.
 */
export function createSynthesizer(sampler, {cutoffHz, attackSeconds}) {
  const sampleWaveform = sampler.drawItem(WAVEFORMS);
  const table = Float32Array.from({length: TABLE_LENGTH}, (_, index) =>
    sampleWaveform(index / TABLE_LENGTH),
  );
  const detuneRatio = 1 + sampler.drawLogUniform(0.0002, 0.01);
  const envelope = {
    attackSeconds,
    decaySeconds: sampler.drawLogUniform(0.03, 0.5),
    sustainGain: sampler.drawBoolean(0.5) ? sampler.drawUniform(0.1, 1) : 0,
  };
  const maxNoteSeconds = sampler.drawLogUniform(0.1, 8);
  const notesByKey = new Map();

  function renderChord(frequenciesHz, lengthSeconds) {
    const samples = new Float32Array(
      countSamples(Math.min(lengthSeconds, maxNoteSeconds)),
    );
    frequenciesHz.forEach(frequencyHz => {
      addOscillator(samples, table, frequencyHz);
      addOscillator(samples, table, detuneRatio * frequencyHz);
    });
    applyEnvelope(samples, envelope);
    return applyLowPass(samples, cutoffHz);
  }

  return function getChord(frequenciesHz, lengthSeconds) {
    const key = `${frequenciesHz} ${lengthSeconds}`;
    if (!notesByKey.has(key)) {
      notesByKey.set(key, renderChord(frequenciesHz, lengthSeconds));
    }
    return notesByKey.get(key);
  };
}
