// Annotated electronic music is scarce. Without these songs the tracker takes a
// loud off-beat bass or hi-hat for the beat.
import {BEATS_PER_BAR} from '../../../src/constants/meter';
import {convertToAmplitude} from '../../../src/engine/beat/decibels';
import {ANALYSIS_SAMPLE_RATE} from '../../../src/engine/beat/tracker/resampler';
import {addScaled} from '../vectorSums';
import {countSamples, mixAtRms} from './filters';
import {listDrumParts, listPitchedParts, SIXTEENTHS_PER_PHRASE} from './parts';
import {STYLES} from './styles';

const SIXTEENTHS_PER_BEAT = 4;
const MUTED_PHRASE_PROBABILITY = 0.12;
const SIDECHAIN_PROBABILITY = 0.3;
const DRUMS_PROBABILITY = 0.88;
const SWING_PROBABILITY = 0.2;
const MAX_SWING_SIXTEENTHS = 1 / 3;

/** Returns the sixteenths from the note at `index` of `pattern` to the next. */
const getNoteLength = (pattern, index) =>
  pattern.repeat(2).indexOf('x', index + 1) - index;

function renderPart({pattern, getNote}, grid, sampler) {
  const {sixteenthSeconds, sixteenthCount, swingSixteenths, sampleCount} = grid;
  const samples = new Float32Array(sampleCount);
  const minVelocity = sampler.drawUniform(0.6, 1);
  let isMuted = false;
  for (let sixteenth = 0; sixteenth < sixteenthCount; sixteenth++) {
    if (sixteenth % SIXTEENTHS_PER_PHRASE === 0) {
      isMuted = sampler.drawBoolean(MUTED_PHRASE_PROBABILITY);
    }
    const patternIndex = sixteenth % pattern.length;
    if (!isMuted && pattern[patternIndex] === 'x') {
      const start = sixteenth + swingSixteenths * (sixteenth % 2);
      const length = getNoteLength(pattern, patternIndex);
      addScaled(
        samples,
        getNote(sixteenth, length * sixteenthSeconds),
        sampler.drawUniform(minVelocity, 1),
        countSamples(start * sixteenthSeconds),
      );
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
  const sixteenthSeconds = periodSeconds / SIXTEENTHS_PER_BEAT;
  const grid = {
    sixteenthSeconds,
    sixteenthCount: Math.ceil(durationSeconds / sixteenthSeconds),
    swingSixteenths: sampler.drawBoolean(SWING_PROBABILITY)
      ? sampler.drawUniform(0, MAX_SWING_SIXTEENTHS)
      : 0,
    sampleCount: countSamples(durationSeconds),
  };
  const samples = new Float32Array(grid.sampleCount);

  function addPart(part) {
    if (sampler.drawBoolean(part.probability)) {
      const rms = convertToAmplitude(sampler.drawUniform(...part.levelDb));
      mixAtRms(samples, renderPart(part, grid, sampler), rms);
    }
  }

  listPitchedParts(sampler).forEach(addPart);
  if (sampler.drawBoolean(SIDECHAIN_PROBABILITY)) {
    applySidechain(samples, periodSeconds, sampler);
  }
  if (sampler.drawBoolean(DRUMS_PROBABILITY)) {
    listDrumParts(style, sampler).forEach(addPart);
  }
  return samples;
}

/** Draws a random song: `{renderSamples, beatTimesSeconds, barPositions}`. */
export function composeSong(durationSeconds, sampler) {
  const style = sampler.drawItem(STYLES);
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
