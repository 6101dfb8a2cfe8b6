// An example is `{spectra, beatTimesSeconds, barPositions}` for about 20 s of
// augmented audio. `spectra` is one flat array, to keep a data set near 1 GB.
import {decodeAudio} from '../../bench/beats/ffmpeg';
import {getCachedFloats} from '../../bench/beats/fileCache';
import {
  ANALYSIS_SAMPLE_RATE,
  createResampler,
  HOP_SAMPLE_COUNT,
  HOPS_PER_STEP,
} from '../../src/engine/beat/tracker/resampler';
import {
  BAND_COUNT,
  createSpectra,
  PITCH_COUNT,
} from '../../src/engine/beat/tracker/spectra';
import {applyRandomEnvironment} from './augmentation/environment';
import {createSampler} from './sampling';
import {renderIrregularSounds} from './synthesis/irregularSounds';
import {composeSong} from './synthesis/song';

const EXAMPLE_SECONDS = 20;
const ENVIRONMENT_PROBABILITY = 0.62;
const MAX_LOG_SPEED = 0.16;
const VALUES_PER_STEP = PITCH_COUNT + HOPS_PER_STEP * BAND_COUNT;

/** Returns `signal`'s samples at the analysis rate, as if played at `speed`. */
export function resampleSignal({samples, sampleRate}, speed = 1) {
  const outputs = new Float32Array(
    Math.ceil((samples.length * ANALYSIS_SAMPLE_RATE) / (sampleRate * speed)),
  );
  let outputCount = 0;
  createResampler(sampleRate * speed, hop => {
    outputs.set(hop, outputCount);
    outputCount += hop.length;
  }).addSamples(samples);
  return outputs.subarray(0, outputCount);
}

export const countSteps = ({spectra}) => spectra.length / VALUES_PER_STEP;

/** Returns views of one hop's values, in the shape that `measureSpectra` returns. */
export function getHopSpectra(spectra, hopIndex) {
  const hopInStep = hopIndex % HOPS_PER_STEP;
  const pitchIndex = Math.floor(hopIndex / HOPS_PER_STEP) * VALUES_PER_STEP;
  const bandIndex = pitchIndex + PITCH_COUNT + hopInStep * BAND_COUNT;
  return {
    bands: spectra.subarray(bandIndex, bandIndex + BAND_COUNT),
    pitches:
      hopInStep === 0
        ? spectra.subarray(pitchIndex, pitchIndex + PITCH_COUNT)
        : null,
  };
}

export function analyzeSamples(samples) {
  const {measureSpectra} = createSpectra();
  const stepCount = Math.floor(
    samples.length / HOP_SAMPLE_COUNT / HOPS_PER_STEP,
  );
  const spectra = new Float32Array(stepCount * VALUES_PER_STEP);
  for (let hopIndex = 0; hopIndex < stepCount * HOPS_PER_STEP; hopIndex++) {
    const startIndex = hopIndex * HOP_SAMPLE_COUNT;
    const {bands, pitches} = measureSpectra(
      samples.subarray(startIndex, startIndex + HOP_SAMPLE_COUNT),
    );
    const views = getHopSpectra(spectra, hopIndex);
    views.bands.set(bands);
    views.pitches?.set(pitches);
  }
  return spectra;
}

/** Analyzes `renderSamples()`, usually in a random environment. */
function recordSpectra(
  seed,
  renderSamples,
  {noiseNames, noises, cacheDirectory},
) {
  return getCachedFloats(cacheDirectory, [seed, ...noiseNames], () => {
    const sampler = createSampler('environment', seed);
    const samples = renderSamples();
    return analyzeSamples(
      sampler.drawBoolean(ENVIRONMENT_PROBABILITY)
        ? applyRandomEnvironment(samples, noises, sampler)
        : samples,
    );
  });
}

/** Returns `count` examples from random parts of `clip`, at random speeds. */
export function createClipExamples(clip, count, context) {
  const {samples, sampleRate} = decodeAudio(clip.filePath, context);
  return Array.from({length: count}, (_, index) => {
    const seed = `${clip.name} ${samples.length} ${index}`;
    const sampler = createSampler(seed);
    const speed = Math.exp(
      (MAX_LOG_SPEED * (sampler.drawNoise() + sampler.drawNoise())) / 2,
    );
    const length = Math.round(EXAMPLE_SECONDS * sampleRate * speed);
    const startIndex = sampler.drawIndex(Math.max(0, samples.length - length));
    const part = samples.subarray(startIndex, startIndex + length);
    return {
      spectra: recordSpectra(
        seed,
        () => resampleSignal({samples: part, sampleRate}, speed),
        context,
      ),
      beatTimesSeconds: clip.beatTimesSeconds?.map(
        seconds => (seconds - startIndex / sampleRate) / speed,
      ),
      barPositions: clip.barPositions,
    };
  });
}

export function createIrregularExample(index, context) {
  const seed = `irregular ${index}`;
  const renderSamples = () =>
    renderIrregularSounds(EXAMPLE_SECONDS, createSampler(seed));
  return {spectra: recordSpectra(seed, renderSamples, context)};
}

export function createSongExample(kind, index, context) {
  const seed = `${kind} ${index}`;
  const {renderSamples, ...annotations} = composeSong(
    kind,
    EXAMPLE_SECONDS,
    createSampler(seed),
  );
  return {spectra: recordSpectra(seed, renderSamples, context), ...annotations};
}
