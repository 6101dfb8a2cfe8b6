import {BEATS_PER_BAR} from '../../constants/meter';

// Above 180 BPM only two beats of a bar arrive, so two bars count as one.
const MIN_BAR_BEAT_COUNT = 3;
const MIN_CHANGE_BEAT_COUNT = 16;

/** Numbers predicted beats so that each bar starts at a multiple of 4. */
export function createBeatCounter() {
  let index = -1;
  let downbeatIndex = -Infinity;

  /** Returns `beat` with its `index` and `isBarStart`. */
  function countBeat(beat) {
    index += 1;
    // Even without `isBarConfident`, this is more accurate than a fixed count.
    const isDownbeat = beat.barPosition === 0;
    if (isDownbeat && index - downbeatIndex >= MIN_BAR_BEAT_COUNT) {
      index = BEATS_PER_BAR * Math.ceil(index / BEATS_PER_BAR);
      downbeatIndex = index;
    }
    return {...beat, index, isBarStart: index % BEATS_PER_BAR === 0};
  }

  return {countBeat};
}

/**
 * Decides when a pattern or a palette changes: at once on a drop, and otherwise
 * on a bar, after 16 beats if the section has changed or else `maxBeatCount`.
 */
export function createChangeTrigger(maxBeatCount) {
  let beatCount = 0;
  let sectionAtChange = null;

  /** Returns whether a change is due. Must be called for every beat. */
  function addBeat(beat) {
    const isDrop = beat.section === 'drop';
    const section = isDrop ? 'full' : beat.section;
    sectionAtChange ??= section;
    const dueBeatCount =
      section === sectionAtChange ? maxBeatCount : MIN_CHANGE_BEAT_COUNT;
    const isDue = isDrop || (beat.isBarStart && beatCount >= dueBeatCount);
    if (isDue) {
      beatCount = 0;
      sectionAtChange = section;
    }
    beatCount += 1;
    return isDue;
  }

  return {addBeat};
}
