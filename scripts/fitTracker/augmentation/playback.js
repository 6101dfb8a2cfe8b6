import {
  BAND_COUNT,
  SEMITONES_PER_OCTAVE,
} from '../../../src/engine/beat/tracker/spectra';
import {findMaxIndex} from '../../../src/engine/beat/tracker/vectors';
import {
  countFrames,
  FRAME_LENGTH,
  FREQUENCIES_HZ,
  HOP_SECONDS,
  RECORDED_FRAME_SECONDS,
} from '../spectrograms';

/** About 15 s. */
export const EXCERPT_HOP_COUNT = 640;
const EXCERPT_SECONDS = EXCERPT_HOP_COUNT * HOP_SECONDS;
const MAX_LOG_SPEED = 0.16;

/** Returns the index in a frame that each index reads, `semitones` higher. */
const listSourceIndices = semitones =>
  FREQUENCIES_HZ.map((frequencyHz, index) => {
    const sourceHz = frequencyHz * 2 ** (semitones / SEMITONES_PER_OCTAVE);
    const [start, end] = index < BAND_COUNT ? [0, BAND_COUNT] : [BAND_COUNT];
    const candidatesHz = FREQUENCIES_HZ.slice(start, end);
    return (
      start + findMaxIndex(candidatesHz.map(hz => -Math.abs(hz - sourceHz)))
    );
  });

const TRANSPOSITIONS = [-3, -2, -1, 0, 1, 2, 3].map(listSourceIndices);

/**
 * Draws a part of `recording` and a speed. Returns a function from a time in the
 * excerpt, in hops, to seconds in the recording.
 */
export function drawTimeMap({spectrogram, beatGrid}, sampler) {
  const durationSeconds = countFrames(spectrogram) * RECORDED_FRAME_SECONDS;
  const randomSpeed = Math.exp(
    (MAX_LOG_SPEED * (sampler.drawNoise() + sampler.drawNoise())) / 2,
  );
  // Music stays within its annotations, and any other sound loops.
  const {startSeconds, endSeconds} = beatGrid ?? {
    startSeconds: 0,
    endSeconds: durationSeconds + randomSpeed * EXCERPT_SECONDS,
  };
  const speed = Math.min(
    randomSpeed,
    (endSeconds - startSeconds) / EXCERPT_SECONDS,
  );
  const offsetSeconds = sampler.drawUniform(
    startSeconds,
    endSeconds - speed * EXCERPT_SECONDS,
  );
  return hops => offsetSeconds + speed * hops * HOP_SECONDS;
}

/** Returns an excerpt's spectrogram, with one frame per hop, in a random key. */
export function playRecording({spectrogram}, getSeconds, sampler) {
  const sourceIndices = sampler.drawItem(TRANSPOSITIONS);
  const frameLength = FRAME_LENGTH;
  const excerpt = new Float32Array(EXCERPT_HOP_COUNT * frameLength);
  for (let hop = 0; hop < EXCERPT_HOP_COUNT; hop++) {
    const startSeconds = Math.max(0, getSeconds(hop + 1) - HOP_SECONDS);
    const frame = Math.round(startSeconds / RECORDED_FRAME_SECONDS);
    const start = (frame % countFrames(spectrogram)) * frameLength;
    for (let index = 0; index < frameLength; index++) {
      excerpt[hop * frameLength + index] =
        spectrogram[start + sourceIndices[index]];
    }
  }
  return excerpt;
}

export const playRandomPart = (recording, sampler) =>
  playRecording(recording, drawTimeMap(recording, sampler), sampler);
