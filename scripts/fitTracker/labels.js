import {HOP_MS} from '../../src/engine/beat/tracker/resampler';
import {
  BEATS_PER_BAR,
  STATE_DELAY_HOPS,
} from '../../src/engine/beat/tracker/stateSpace';

/**
 * Returns the annotated `{periodHops, phase, barPosition}` for each hop. The
 * period is the mean of three beats, and both ends of the clip are extrapolated.
 * `barPosition` is null unless the clip is annotated in four-beat bars.
 */
export function createLabels({beatTimesSeconds, barPositions}, hopCount) {
  const hasFourBeatBars =
    Math.max(...(barPositions ?? [])) === BEATS_PER_BAR - 1;
  const beatHops = beatTimesSeconds.map(
    seconds => (1000 * seconds) / HOP_MS + STATE_DELAY_HOPS,
  );
  const lastIndex = beatHops.length - 1;
  const labels = [];
  let beatIndex = 0;
  for (let hop = 1; hop <= hopCount; hop++) {
    while (beatIndex + 1 < lastIndex && beatHops[beatIndex + 1] <= hop) {
      beatIndex += 1;
    }
    const fromIndex = Math.max(0, beatIndex - 1);
    const toIndex = Math.min(lastIndex, beatIndex + 2);
    const intervalHops = beatHops[beatIndex + 1] - beatHops[beatIndex];
    labels.push({
      periodHops:
        (beatHops[toIndex] - beatHops[fromIndex]) / (toIndex - fromIndex),
      phase: (hop - beatHops[beatIndex]) / intervalHops,
      barPosition: hasFourBeatBars ? barPositions[beatIndex] : null,
    });
  }
  return labels;
}
