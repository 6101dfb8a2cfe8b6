// A recording is `{spectrogram, beatGrid}`. Only music has a `beatGrid`.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {UsageError} from '../../bench/beats/commandLine';
import {decodeAudio} from '../../bench/beats/ffmpeg';
import {getCachedFloats} from '../../bench/beats/fileCache';
import {
  ANALYSIS_SAMPLE_RATE,
  createResampler,
} from '../../src/engine/beat/tracker/resampler';
import {createBeatGrid} from './beatGrid';
import {createSampler} from './sampling';
import {
  analyzeSamples,
  countFrames,
  RECORDED_FRAME_SECONDS,
} from './spectrograms';
import {countSamples} from './synthesis/filters';
import {renderIrregularSounds} from './synthesis/irregularSounds';
import {composeSong} from './synthesis/song';

const SYNTHESIZED_SECONDS = 20;
const MIN_CLIP_SECONDS = 1;
const SYNTHESIS_DIRECTORY = path.join(__dirname, 'synthesis');
const TRACKER_DIRECTORY = path.join(__dirname, '../../src/engine/beat/tracker');
const readFiles = (directory, names = readdirSync(directory)) =>
  names.map(name => readFileSync(path.join(directory, name)));
// A change to any of this code invalidates the cached spectrograms.
const SPECTROGRAM_SOURCES = [
  ...readFiles(SYNTHESIS_DIRECTORY),
  ...readFiles(__dirname, ['recordings.js', 'sampling.js', 'spectrograms.js']),
  ...readFiles(TRACKER_DIRECTORY, [
    'bandSpectrum.js',
    'resampler.js',
    'spectra.js',
    '../highPassFilter.js',
  ]),
];

/** Returns `samples` at the analysis rate. */
export function resampleSignal({samples, sampleRate}) {
  const outputs = new Float32Array(
    Math.ceil((samples.length * ANALYSIS_SAMPLE_RATE) / sampleRate),
  );
  let outputCount = 0;
  createResampler(sampleRate, hop => {
    outputs.set(hop, outputCount);
    outputCount += hop.length;
  }).addSamples(samples);
  return outputs.subarray(0, outputCount);
}

const getSpectrogram = (cacheDirectory, key, renderSamples) =>
  getCachedFloats(cacheDirectory, [...SPECTROGRAM_SOURCES, key], () =>
    analyzeSamples(renderSamples()),
  );

function decodeClip({filePath}, cacheDirectory) {
  const samples = resampleSignal(decodeAudio(filePath, {cacheDirectory}));
  if (samples.length < countSamples(MIN_CLIP_SECONDS)) {
    throw new UsageError(`${filePath} is shorter than ${MIN_CLIP_SECONDS} s`);
  }
  return samples;
}

export const loadSoundRecording = (clip, cacheDirectory) => ({
  spectrogram: getSpectrogram(cacheDirectory, readFileSync(clip.filePath), () =>
    decodeClip(clip, cacheDirectory),
  ),
});

export function loadMusicRecording(clip, cacheDirectory) {
  const {spectrogram} = loadSoundRecording(clip, cacheDirectory);
  const beatGrid = createBeatGrid(clip);
  const audioSeconds = countFrames(spectrogram) * RECORDED_FRAME_SECONDS;
  if (beatGrid.endSeconds > audioSeconds + beatGrid.periodSeconds) {
    throw new UsageError(
      `${clip.filePath} ends before its last beat at ${beatGrid.endSeconds} s`,
    );
  }
  return {spectrogram, beatGrid};
}

export function createSongRecording(index, cacheDirectory) {
  const seed = `song ${index}`;
  const song = composeSong(SYNTHESIZED_SECONDS, createSampler(seed));
  return {
    spectrogram: getSpectrogram(cacheDirectory, seed, song.renderSamples),
    beatGrid: createBeatGrid(song),
  };
}

export function createIrregularRecording(index, cacheDirectory) {
  const seed = `irregular ${index}`;
  return {
    spectrogram: getSpectrogram(cacheDirectory, seed, () =>
      renderIrregularSounds(SYNTHESIZED_SECONDS, createSampler(seed)),
    ),
  };
}

export function createWhiteNoiseRecording() {
  const samples = new Float32Array(countSamples(SYNTHESIZED_SECONDS));
  const {drawNoise} = createSampler('white noise');
  return {spectrogram: analyzeSamples(samples.map(drawNoise))};
}
