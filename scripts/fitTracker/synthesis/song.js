// Annotated electronic music is scarce. Without these songs the tracker takes a
// loud off-beat bass or hi-hat for the beat.
import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {ANALYSIS_SAMPLE_RATE} from '../../../src/engine/beat/tracker/resampler';
import {BEATS_PER_BAR} from '../../../src/engine/beat/tracker/stateSpace';
import {countSamples, mixAtRms, mixSamples} from '../augmentation/filters';
import {
  listDrumParts,
  listPitchedParts,
  STEPS_PER_BAR,
  STEPS_PER_PHRASE,
} from './parts';
import {STYLES_BY_KIND} from './styles';

const STEPS_PER_BEAT = STEPS_PER_BAR / BEATS_PER_BAR;
const MUTED_PHRASE_PROBABILITY = 0.12;
const SIDECHAIN_PROBABILITY = 0.5;

function renderPart({pattern, getNote}, {stepSeconds, sampleCount}, sampler) {
  const samples = new Float32Array(sampleCount);
  const minVelocity = sampler.drawUniform(0.6, 1);
  let isMuted = false;
  for (let step = 0; countSamples(step * stepSeconds) < sampleCount; step++) {
    if (step % STEPS_PER_PHRASE === 0) {
      isMuted = sampler.drawBoolean(MUTED_PHRASE_PROBABILITY);
    }
    if (!isMuted && pattern[step % pattern.length] === 'x') {
      const velocity = sampler.drawUniform(minVelocity, 1);
      const startIndex = countSamples(step * stepSeconds);
      mixSamples(samples, getNote(step), velocity, startIndex);
    }
  }
  return samples;
}

/** Lowers the gain at each beat, as a compressor keyed by the kick does. */
function applySidechain(samples, periodSeconds, sampler) {
  const depth = sampler.drawUniform(0.4, 0.95);
  const releaseBeats = sampler.drawUniform(0.3, 0.7);
  for (let index = 0; index < samples.length; index++) {
    const beats = index / ANALYSIS_SAMPLE_RATE / periodSeconds;
    const release = Math.min(1, (beats - Math.floor(beats)) / releaseBeats);
    samples[index] *= 1 - depth * (1 - release * release);
  }
}

function renderSong({style, periodSeconds, durationSeconds}, sampler) {
  const grid = {
    stepSeconds: periodSeconds / STEPS_PER_BEAT,
    sampleCount: countSamples(durationSeconds),
  };
  const samples = new Float32Array(grid.sampleCount);

  function addPart(part) {
    if (sampler.drawBoolean(part.probability)) {
      const rms = convertToAmplitude(sampler.drawUniform(...part.levelDb));
      mixAtRms(samples, renderPart(part, grid, sampler), rms);
    }
  }

  listPitchedParts(grid.stepSeconds, sampler).forEach(addPart);
  if (sampler.drawBoolean(SIDECHAIN_PROBABILITY)) {
    applySidechain(samples, periodSeconds, sampler);
  }
  listDrumParts(style, sampler).forEach(addPart);
  return samples;
}

/** Draws a random song: `{renderSamples, beatTimesSeconds, barPositions}`. */
export function composeSong(kind, durationSeconds, sampler) {
  const style = sampler.drawItem(STYLES_BY_KIND[kind]);
  const periodSeconds = 60 / sampler.drawUniform(...style.tempoBpm);
  const beatIndices = Array.from(
    {length: Math.ceil(durationSeconds / periodSeconds)},
    (_, index) => index,
  );
  return {
    renderSamples: () =>
      renderSong({style, periodSeconds, durationSeconds}, sampler),
    beatTimesSeconds: beatIndices.map(index => index * periodSeconds),
    barPositions: beatIndices.map(index => index % BEATS_PER_BAR),
  };
}
