import alea from 'alea';
import {createNoise2D} from 'simplex-noise';

// The lengths are coprime, so a random stream repeats after 64,507 indices.
const FIRST_TABLE_LENGTH = 251;
const SECOND_TABLE_LENGTH = 257;

// Simplex noise is uncorrelated beyond a distance of about 2.
const CHANNEL_SPACING = 7.3;

function createRandomStream(random) {
  const firstTable = Array.from({length: FIRST_TABLE_LENGTH}, random);
  const secondTable = Array.from({length: SECOND_TABLE_LENGTH}, random);
  return index =>
    (firstTable[index % FIRST_TABLE_LENGTH] +
      secondTable[index % SECOND_TABLE_LENGTH]) %
    1;
}

/**
 * Creates seeded noise whose values depend only on the arguments, never on
 * the order of calls. Streams with different names are independent.
 * @param {number|string} seed
 */
export function createNoiseSource(seed) {
  const randomStreams = {};
  const smoothStreams = {};

  return {
    /** Returns a uniform value in [0, 1) for a non-negative integer `index`. */
    getRandom(streamName, index) {
      randomStreams[streamName] ??= createRandomStream(alea(seed, streamName));
      return randomStreams[streamName](index);
    },

    /**
     * Returns a value in [-1, 1] that is continuous in `position`, with about
     * one peak per unit. Each `channelIndex` is an independent curve.
     */
    getSmooth(streamName, position, channelIndex = 0) {
      smoothStreams[streamName] ??= createNoise2D(alea(seed, streamName));
      return smoothStreams[streamName](
        position,
        (channelIndex + 1) * CHANNEL_SPACING,
      );
    },
  };
}
