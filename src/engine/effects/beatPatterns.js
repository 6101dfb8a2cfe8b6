const BEATS_PER_BAR = 4;
const MAX_SINGLE_CHASE_LIGHT_COUNT = 6;

const MIN_AUTO_PATTERN_BEAT_COUNT = 16;
const MIN_PULSE_LOUDNESS = 0.52;
const MIN_ALTERNATE_LOUDNESS = 0.42;

/**
 * Each pattern maps a beat and a light to `{isPulsed, colorIndex}`, and pulses
 * at least one light on every beat. `colorIndex` wraps around the palette.
 */
const PATTERNS = {
  // Every light pulses. The palette is spread across them and rotates each bar.
  pulse: (beatIndex, lightIndex) => ({
    isPulsed: true,
    colorIndex: lightIndex + Math.floor(beatIndex / BEATS_PER_BAR),
  }),

  // One pulse travels across the lights, in a new color on each pass. A large
  // room gets one pulse for every four lights.
  chase(beatIndex, lightIndex, lightCount) {
    const stepCount =
      lightCount > MAX_SINGLE_CHASE_LIGHT_COUNT ? BEATS_PER_BAR : lightCount;
    return {
      isPulsed: lightIndex % stepCount === beatIndex % stepCount,
      colorIndex: Math.floor(beatIndex / stepCount),
    };
  },

  // Even and odd lights pulse in turn, in two colors that advance every 2 bars.
  alternate: (beatIndex, lightIndex, lightCount) => ({
    isPulsed: lightCount === 1 || lightIndex % 2 === beatIndex % 2,
    colorIndex: (beatIndex % 2) + Math.floor(beatIndex / (2 * BEATS_PER_BAR)),
  }),
};

/** Whether `light` has the attribute that `pattern` changes on a beat. */
export const canShowPattern = (light, pattern) =>
  pattern === 'colorOnly' ? light.supportsColor : light.supportsBrightness;

/** @param {'pulse'|'chase'|'alternate'} pattern */
export function getPatternStep(pattern, {beatIndex, lightIndex, lightCount}) {
  return (PATTERNS[pattern] ?? PATTERNS.pulse)(
    beatIndex,
    lightIndex,
    lightCount,
  );
}

function getPatternForLoudness(loudness) {
  if (loudness >= MIN_PULSE_LOUDNESS) {
    return 'pulse';
  }
  return loudness >= MIN_ALTERNATE_LOUDNESS ? 'alternate' : 'chase';
}

/**
 * Returns the pattern that Auto uses on a beat. It starts with Pulse and
 * changes only on every 16th beat.
 * @param {number} loudness 0-1, where 0.5 is the recent average.
 */
export function getAutoPattern(previousPattern, beatIndex, loudness) {
  if (previousPattern === null) {
    return 'pulse';
  }
  return beatIndex % MIN_AUTO_PATTERN_BEAT_COUNT === 0
    ? getPatternForLoudness(loudness)
    : previousPattern;
}
