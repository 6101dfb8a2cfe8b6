import {HOP_MS} from '../../src/engine/beat/tracker/resampler';
import {ONSET_DELAY_HOPS} from '../../src/engine/beat/tracker/stateSpace';

/**
 * Returns the annotated `{periodHops, phase}` at the end of each hop. The period
 * is the mean of three beats, and both ends of the clip are extrapolated.
 * @param {number[]} beatTimesSeconds At least two, in ascending order.
 */
export function createLabels(beatTimesSeconds, hopCount) {
  const beatHops = beatTimesSeconds.map(
    seconds => (1000 * seconds) / HOP_MS + ONSET_DELAY_HOPS,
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
    });
  }
  return labels;
}
