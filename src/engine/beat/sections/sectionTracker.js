import {clamp} from '../../../utils/math';
import {createBreakdown} from './breakdown';
import {createIntensityMeter} from './intensityMeter';
import {SLOW_WINDOW_MS} from './registerLevels';

const BREAKDOWN_START_DB = -4.5;
const BREAKDOWN_END_DB = {fast: -1, slow: -2.5};
// The end of an intro that had no louder music before it.
const SURGE_DB = 9;
// A longer breakdown is a quieter song, or a lower volume.
const MAX_BREAKDOWN_MS = 35000;
// A drop that is heard this soon after the last one is the same drop.
const MIN_DROP_INTERVAL_MS = 1500;

const FULL_ENERGY = 0.8;
const ENERGY_RANGE_DB = 15;

/** Finds the breakdowns, builds and drops of a song from its register levels. */
export function createSectionTracker() {
  const meter = createIntensityMeter();
  let breakdown = null;
  let energy = FULL_ENERGY;
  let isSurge = false;
  let isDropPending = false;
  let lastFullMs = 0;
  let lastReturnMs = -Infinity;
  let lastDropMs = -Infinity;

  function returnToFull(timeMs, isDrop) {
    breakdown = null;
    lastReturnMs = timeMs;
    isDropPending = isDrop && timeMs - lastDropMs > MIN_DROP_INTERVAL_MS;
  }

  function updateBreakdown(levels, timeMs) {
    breakdown.addLevels(levels);
    if (
      lastFullMs === timeMs ||
      meter.getIntensityDb(levels.slowDb) > BREAKDOWN_END_DB.slow
    ) {
      returnToFull(timeMs, breakdown.endsInDrop(levels, timeMs));
    } else if (timeMs - lastFullMs > MAX_BREAKDOWN_MS) {
      meter.setReferences(levels.slowDb);
      returnToFull(timeMs, false);
    }
  }

  function updateFullSection({fastDb, slowDb}, timeMs) {
    const intensityDb = Math.max(
      meter.getIntensityDb(fastDb),
      meter.getIntensityDb(slowDb),
    );
    if (intensityDb < BREAKDOWN_START_DB) {
      breakdown = createBreakdown(lastFullMs);
    } else if (meter.getSurgeDb(fastDb) > SURGE_DB) {
      isSurge = true;
      returnToFull(timeMs, true);
    }
  }

  /** Call once per step, with the register `levels` at `timeMs`. */
  function updateSection(levels, timeMs, isMusic) {
    // After a return, the slow window still holds the quiet passage.
    const isSettled = () => timeMs - lastReturnMs > SLOW_WINDOW_MS;
    isSurge &&= !isSettled();
    // A breakdown outlasts `isMusic`, since it may have no beat.
    if (isSurge || (!isMusic && !breakdown)) {
      meter.setReferences(levels.slowDb);
    }
    meter.adaptReferences(levels.slowDb, breakdown !== null);

    if (meter.getIntensityDb(levels.fastDb) > BREAKDOWN_END_DB.fast) {
      lastFullMs = timeMs;
    }
    if (breakdown) {
      updateBreakdown(levels, timeMs);
    } else if (isMusic && isSettled()) {
      updateFullSection(levels, timeMs);
    }
    const intensity = meter.getIntensityDb(levels.slowDb) / ENERGY_RANGE_DB;
    energy = isSettled() ? clamp(FULL_ENERGY + intensity, 0, 1) : 1;
  }

  /** Call once per emitted beat. Returns its `section` and `energy`. */
  function labelBeat(beat) {
    if (isDropPending || breakdown?.isDropExpected(beat)) {
      isDropPending = false;
      lastDropMs = beat.timeMs;
      return {section: 'drop', energy: 1};
    }
    if (!breakdown) {
      return {section: 'full', energy};
    }
    return {section: breakdown.isBuild() ? 'build' : 'calm', energy};
  }

  return {updateSection, labelBeat, isDropPending: () => isDropPending};
}
