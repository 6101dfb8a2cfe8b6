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
const BUILD_INCREMENTS = {build: 1, calm: -2};
// A breakdown of one bar is found at most this many beats before the music returns.
const MAX_SHORT_BREAKDOWN_BEAT_COUNT = 2;

/** Chooses Auto's pattern and depth from the section of the song. */
export function createAutoSelector() {
  const trigger = createChangeTrigger(MAX_PATTERN_BEAT_COUNT);
  let pattern = null;
  let buildBeatCount = 0;
  let breakdownBeatCount = Infinity;

  function getNextPattern({section = 'full'}, isSparse) {
    const patterns = (isSparse ? SPARSE_SECTION_PATTERNS : SECTION_PATTERNS)[
      section
    ];
    return patterns[(patterns.indexOf(pattern) + 1) % patterns.length];
  }

  function updateDepth({section, barPosition}) {
    if (!(section in BUILD_INCREMENTS)) {
      buildBeatCount = 0;
      breakdownBeatCount = 0;
      return 1;
    }
    // A beat is played before it is heard, so a breakdown's end must be assumed.
    const canEndShortBreakdown =
      barPosition === 0 && breakdownBeatCount <= MAX_SHORT_BREAKDOWN_BEAT_COUNT;
    breakdownBeatCount += 1;
    if (canEndShortBreakdown) {
      return 1;
    }
    buildBeatCount = clamp(
      buildBeatCount + BUILD_INCREMENTS[section],
      0,
      BUILD_BEAT_COUNT,
    );
    const progress = buildBeatCount / BUILD_BEAT_COUNT;
    return interpolateLinear(CALM_DEPTH, MAX_BUILD_DEPTH, progress);
  }

  /**
   * Returns the BeatStyle of `beat`. Must be called for every beat.
   * @param {boolean} isSparse Whether a queue plays the sparse variants.
   */
  function selectStyle(beat, isSparse) {
    if (trigger.addBeat(beat) || pattern === null) {
      pattern = getNextPattern(beat, isSparse);
    }
    return {
      pattern,
      depth: updateDepth(beat),
      isUnison: beat.section === 'drop',
    };
  }

  return {selectStyle};
}
