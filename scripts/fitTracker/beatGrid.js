import {BEATS_PER_BAR} from '../../src/constants/meter';
import {clamp, interpolateLinear} from '../../src/utils/math';

/** Returns 4 or 2 if the annotated bars repeat in that many beats, and else 1. */
function findCycleLength(barPositions) {
  const isCycle = length =>
    barPositions?.every(
      (position, index) => (position - barPositions[0] - index) % length === 0,
    );
  return [BEATS_PER_BAR, BEATS_PER_BAR / 2].find(isCycle) ?? 1;
}

/**
 * Converts between seconds and a position in beats, and extrapolates beyond the
 * annotations. `position % cycleLength` is known to be 0 on a downbeat.
 */
export function createBeatGrid({beatTimesSeconds: times, barPositions}) {
  const firstPosition = barPositions?.[0] ?? 0;
  const clampIndex = index => clamp(index, 0, times.length - 2);

  function getPosition(seconds) {
    const index = clampIndex(times.findLastIndex(time => time <= seconds));
    const phase = (seconds - times[index]) / (times[index + 1] - times[index]);
    return firstPosition + index + phase;
  }

  function getSeconds(position) {
    const index = clampIndex(Math.floor(position - firstPosition));
    const phase = position - firstPosition - index;
    return interpolateLinear(times[index], times[index + 1], phase);
  }

  return {
    getPosition,
    getSeconds,
    cycleLength: findCycleLength(barPositions),
    startSeconds: times[0],
    endSeconds: times.at(-1),
    periodSeconds: (times.at(-1) - times[0]) / (times.length - 1),
  };
}
