// A signal is mono `{samples, sampleRate}`.
import Alea from 'alea';
import {FRAME_SAMPLE_COUNT} from '../../../src/constants/limits';
import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {getSum} from '../../../src/utils/statistics';
import {mixVoice} from '../../demoTrack';

export const getDurationSeconds = ({samples, sampleRate}) =>
  samples.length / sampleRate;

/** Samples `waveform(seconds)`, which is called in time order. */
export function renderSignal(durationSeconds, waveform, sampleRate = 44100) {
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = waveform(index / sampleRate);
  }
  return {samples, sampleRate};
}

export const createSilence = (durationSeconds, sampleRate) =>
  renderSignal(durationSeconds, () => 0, sampleRate);

/** Returns `signal` at the given RMS level. Silence stays silent. */
export function scaleToLevel(signal, levelDbfs) {
  const {samples} = signal;
  const rms = Math.sqrt(
    getSum(samples.map(sample => sample * sample)) / samples.length,
  );
  const gain = rms > 0 ? convertToAmplitude(levelDbfs) / rms : 0;
  return {...signal, samples: samples.map(sample => gain * sample)};
}

export function concatenateSignals(signals) {
  const samples = new Float32Array(
    getSum(signals.map(signal => signal.samples.length)),
  );
  let offset = 0;
  for (const signal of signals) {
    samples.set(signal.samples, offset);
    offset += signal.samples.length;
  }
  return {samples, sampleRate: signals[0].sampleRate};
}

export function createWhiteNoise(seed = 'noise') {
  const random = new Alea(seed);
  return () => 2 * random() - 1;
}

/** Sums one-pole low-passes of white noise, given as `[pole, gain]` pairs. */
function createFilteredNoise(filters) {
  const sampleWhiteNoise = createWhiteNoise();
  const stages = filters.map(([pole, gain]) => ({pole, gain, output: 0}));
  return () => {
    const input = sampleWhiteNoise();
    return stages.reduce((sum, stage) => {
      stage.output = stage.pole * stage.output + stage.gain * input;
      return sum + stage.output;
    }, 0);
  };
}

// A sawtooth has every harmonic, so it is the hum that best passes a high-pass.
const createHum = frequencyHz => seconds => ((frequencyHz * seconds) % 1) - 0.5;

const STEADY_WAVEFORM_FACTORIES = {
  'white noise': () => createWhiteNoise(),
  // Paul Kellet's approximation of a 1/f spectrum.
  'pink noise': () =>
    createFilteredNoise([
      [0.99765, 0.099],
      [0.963, 0.2965],
      [0.57, 1.0527],
      [0, 0.1848],
    ]),
  'brown noise': () => createFilteredNoise([[0.998, 1]]),
  '50 Hz hum': () => createHum(50),
  '60 Hz hum': () => createHum(60),
};
export const STEADY_SOUND_NAMES = Object.keys(STEADY_WAVEFORM_FACTORIES);

export const createSteadySound = (
  name,
  {durationSeconds, levelDbfs, sampleRate},
) =>
  scaleToLevel(
    renderSignal(
      durationSeconds,
      STEADY_WAVEFORM_FACTORIES[name](),
      sampleRate,
    ),
    levelDbfs,
  );

/** Returns `background` with a clap at each of `timesSeconds`. */
export function addClaps(background, timesSeconds, gain = 0.5) {
  const signal = {...background, samples: background.samples.slice()};
  const voice = {
    waveform: createWhiteNoise('clap'),
    gain,
    attackSeconds: 0.001,
    decaySeconds: 0.025,
  };
  timesSeconds.forEach(seconds => mixVoice(signal, voice, seconds));
  return signal;
}

/** Returns the complete microphone frames of a signal. */
export function splitIntoFrames({samples, sampleRate}) {
  const frames = [];
  for (
    let end = FRAME_SAMPLE_COUNT;
    end <= samples.length;
    end += FRAME_SAMPLE_COUNT
  ) {
    const start = end - FRAME_SAMPLE_COUNT;
    frames.push({
      samples: samples.subarray(start, end),
      sampleRate,
      timeSeconds: start / sampleRate,
    });
  }
  return frames;
}

/** Repeats a signal that has `beatTimesSeconds`. */
export function repeatTrack(track, count) {
  const tracks = Array(count).fill(track);
  return {
    ...concatenateSignals(tracks),
    beatTimesSeconds: tracks.flatMap((_, index) =>
      track.beatTimesSeconds.map(
        time => time + index * getDurationSeconds(track),
      ),
    ),
  };
}
