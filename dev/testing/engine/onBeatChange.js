import {groupValues} from '../../../src/utils/maps';
import {getSum} from '../../../src/utils/statistics';

const TOLERANCE_MS = 70;
const ON_TIME_LIGHTS_PER_BRIDGE = 2;

/**
 * Returns an array that receives each later change of a light, when it begins
 * to be visible, as `{timeMs, lightId, brightnessDelta, fadeMs}`.
 */
export function recordChanges(lights) {
  const changes = [];
  lights.addStateListener((lightId, state, {fromState, fadeMs}) =>
    changes.push({
      timeMs: performance.now(),
      lightId,
      brightnessDelta: state.brightness - fromState.brightness,
      fadeMs,
    }),
  );
  return changes;
}

/** Returns the beat times of `getMusicSignal(tempoBpm)` between two times. */
export function listBeatTimesMs({tempoBpm, startedAt, fromMs, toMs}) {
  const periodMs = 60000 / tempoBpm;
  return Array.from(
    {length: Math.floor((toMs - startedAt) / periodMs)},
    (_, index) => startedAt + index * periodMs,
  ).filter(timeMs => timeMs >= fromMs);
}

// The part of a linear fade that completes before the light's next change.
function getVisibleSize({timeMs, brightnessDelta, fadeMs}, nextChange) {
  const durationMs = (nextChange?.timeMs ?? Infinity) - timeMs;
  const fraction = durationMs >= fadeMs ? 1 : durationMs / fadeMs;
  return Math.abs(brightnessDelta) * fraction;
}

const countOnTimeLights = lights =>
  getSum(
    groupValues(lights, light => light.bridgeId ?? light.id).map(group =>
      Math.min(group.length, ON_TIME_LIGHTS_PER_BRIDGE),
    ),
  );

/**
 * Returns the on-beat change, in brightness points, as docs/benchmarks.md
 * defines it.
 * @param {object[]} changes From `recordChanges`.
 */
export function getOnBeatChange(changes, beatTimesMs, lights) {
  const isOnBeat = ({timeMs}) =>
    beatTimesMs.some(beatMs => Math.abs(timeMs - beatMs) <= TOLERANCE_MS);
  const sizes = groupValues(changes, change => change.lightId).flatMap(
    lightChanges =>
      lightChanges.map((change, index) =>
        isOnBeat(change) ? getVisibleSize(change, lightChanges[index + 1]) : 0,
      ),
  );
  return getSum(sizes) / beatTimesMs.length / countOnTimeLights(lights);
}
