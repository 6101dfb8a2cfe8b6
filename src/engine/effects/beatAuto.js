import {clamp, interpolateLinear} from '../../utils/math';
import {createChangeTrigger} from './beatCounter';

const MAX_PATTERN_BEAT_COUNT = 32;
// Each section plays its patterns in turn. Those of 'full' change every light on
// every beat.
const SECTION_PATTERNS = {
  calm: ['wave', 'sparkle'],
  build: ['alternate', 'chase'],
  drop: ['pulse'],
  full: ['pulse', 'alternate'],
};
// With two writes a beat, only these raise a light on every beat.
const SPARSE_SECTION_PATTERNS = {
  ...SECTION_PATTERNS,
  build: ['chase', 'sparkle'],
  drop: ['alternate'],
  full: ['alternate', 'sparkle', 'chase'],
};

// A depth is a fraction of the range from the base brightness to the maximum.
const CALM_DEPTH = 0.2;
const MAX_BUILD_DEPTH = 0.6;
const BUILD_BEAT_COUNT = 24;
// A calm beat undoes only part of a build, since the section estimate is noisy.
// A drop undoes none, since the build goes on if the drop was predicted too early.
const BUILD_INCREMENTS = {build: 1, calm: -2, drop: 0, full: -BUILD_BEAT_COUNT};

/** Chooses Auto's pattern and depth from the section of the song. */
export function createAutoSelector() {
  const trigger = createChangeTrigger(MAX_PATTERN_BEAT_COUNT);
  let pattern = null;
  let buildBeatCount = 0;

  function getNextPattern({section = 'full'}, isSparse) {
    const patterns = (isSparse ? SPARSE_SECTION_PATTERNS : SECTION_PATTERNS)[
      section
    ];
    return patterns[(patterns.indexOf(pattern) + 1) % patterns.length];
  }

  function updateDepth({section = 'full'}) {
    buildBeatCount = clamp(
      buildBeatCount + BUILD_INCREMENTS[section],
      0,
      BUILD_BEAT_COUNT,
    );
    const progress = buildBeatCount / BUILD_BEAT_COUNT;
    return section === 'full'
      ? 1
      : interpolateLinear(CALM_DEPTH, MAX_BUILD_DEPTH, progress);
  }

  /**
   * Returns the BeatStyle of `beat`. Must be called for every beat.
   * @param {boolean} isSparse Whether a queue plays the sparse variants.
   */
  function selectStyle(beat, isSparse) {
    if (trigger.addBeat(beat) || pattern === null) {
      pattern = getNextPattern(beat, isSparse);
    }
    const depth = updateDepth(beat);
    return beat.section === 'drop' || beat.isDropPossible
      ? {pattern, depth: 1, isUnison: true}
      : {pattern, depth, isUnison: false};
  }

  return {selectStyle};
}
