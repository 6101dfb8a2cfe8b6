import {createBreakdown} from './breakdown';
import {createIntensityMeter} from './intensityMeter';
import {createIntroDetector} from './introDetector';
import {createPhraseTracker} from './phraseTracker';
import {SLOW_WINDOW_MS} from './registerLevels';

const BREAKDOWN_START_DB = -4.5;
// Longer than the time between two kick drums, and shorter than the slow window.
const BREAKDOWN_START_MS = 1000;
const BREAKDOWN_END_DB = {fast: -1, slow: -2.5};
// The end of an intro that had no louder music before it.
const SURGE_DB = 9;
// A longer breakdown is a quieter song, or a lower volume.
const MAX_BREAKDOWN_MS = 35000;
// A longer silence is the end of the song, not a silent bar before a drop.
const MAX_SILENCE_MS = 3000;
// A drop that is heard this soon after the last one is the same drop.
const MIN_DROP_INTERVAL_MS = 1500;

/** Finds a song's intro, breakdowns, builds and drops from its register levels. */
export function createSectionTracker() {
  const meter = createIntensityMeter();
  const introDetector = createIntroDetector();
  const phraseTracker = createPhraseTracker(meter.getSurgeDb);
  let breakdown = null;
  let isSurge = false;
  let isDropPending = false;
  let lastFullMs = 0;
  let lastLoudMs = 0;
  let lastAudibleMs = 0;
  let lastReturnMs = -Infinity;
  let lastDropMs = -Infinity;

  function returnToFull(timeMs, isDrop) {
    breakdown = null;
    lastReturnMs = timeMs;
    isDropPending = isDrop && timeMs - lastDropMs > MIN_DROP_INTERVAL_MS;
  }

  function updateBreakdown(levels, timeMs, {isFullIntensity, isMusic}) {
    breakdown.addLevels(levels);
    const hasSongEnded = !isMusic && timeMs - lastAudibleMs > MAX_SILENCE_MS;
    if (
      isFullIntensity ||
      meter.getIntensityDb(levels.slowDb) > BREAKDOWN_END_DB.slow
    ) {
      returnToFull(timeMs, breakdown.endsInDrop(levels, timeMs));
    } else if (hasSongEnded || timeMs - lastFullMs > MAX_BREAKDOWN_MS) {
      meter.setReferences(levels.slowDb);
      returnToFull(timeMs, false);
    }
  }

  function updateFullSection({fastDb, slowDb}, timeMs) {
    const isLowOnAverage = meter.getIntensityDb(slowDb) < BREAKDOWN_START_DB;
    const minLowIntensityMs = isLowOnAverage ? 0 : BREAKDOWN_START_MS;
    if (timeMs - lastLoudMs > minLowIntensityMs) {
      breakdown = createBreakdown(lastFullMs);
    } else if (meter.getSurgeDb(fastDb) > SURGE_DB) {
      isSurge = true;
      returnToFull(timeMs, true);
    }
  }

  /** Call once per step, with the register `levels` at `timeMs`. */
  function updateSection(levels, timeMs, isMusic) {
    // After a return, the slow window still holds the breakdown's levels.
    const isSlowWindowStale = timeMs - lastReturnMs <= SLOW_WINDOW_MS;
    isSurge &&= isSlowWindowStale;
    // A breakdown outlasts `isMusic`, since it may have no beat.
    if (isSurge || (!isMusic && !breakdown)) {
      meter.setReferences(levels.slowDb);
    }
    meter.adaptReferences(levels.slowDb, breakdown !== null);
    introDetector.addLevels(levels, isMusic);
    phraseTracker.addLevels(levels.slowDb, timeMs);

    const fastIntensityDb = meter.getIntensityDb(levels.fastDb);
    const isFullIntensity = fastIntensityDb > BREAKDOWN_END_DB.fast;
    if (isFullIntensity) {
      lastFullMs = timeMs;
    }
    if (fastIntensityDb > BREAKDOWN_START_DB) {
      lastLoudMs = timeMs;
    }
    if (meter.isAudible(levels.fastDb)) {
      lastAudibleMs = timeMs;
    }
    if (breakdown) {
      updateBreakdown(levels, timeMs, {isFullIntensity, isMusic});
    } else if (isMusic && !isSlowWindowStale) {
      updateFullSection(levels, timeMs);
    }
  }

  const isBreakdownOrIntro = () =>
    breakdown !== null || introDetector.isIntro();

  const canBeDrop = beat =>
    beat.barPosition === 0 &&
    isBreakdownOrIntro() &&
    (breakdown?.hasUsualLength(beat) || phraseTracker.isPhraseStart(beat));

  function getSection(isDropPossible) {
    if (isDropPending) {
      return 'drop';
    }
    if (breakdown?.isBuild()) {
      return isDropPossible ? 'drop' : 'build';
    }
    return isBreakdownOrIntro() ? 'calm' : 'full';
  }

  /** Call once per emitted beat. Returns its `section` and `isDropPossible`. */
  function labelBeat(beat) {
    const isDropPossible = canBeDrop(beat);
    const section = getSection(isDropPossible);
    if (section === 'drop') {
      isDropPending = false;
      lastDropMs = beat.timeMs;
      introDetector.endIntro();
    }
    return {section, isDropPossible};
  }

  return {updateSection, labelBeat, isDropPending: () => isDropPending};
}
