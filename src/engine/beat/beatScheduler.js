import {createRestartableTimer} from '../../utils/timers';
import {MIN_BEAT_INTERVAL_MS} from './beatDetector';

// The search starts this long before the earliest beat that can still be met,
// so that a beat which is almost due keeps its whole probability.
const SEARCH_MARGIN_MS = 70;
// Just over one period at the slowest tracked tempo, 60 BPM.
const DETECTOR_FALLBACK_MS = 1100;

/**
 * Arbitrates between the two kinds of beat. A predicted beat is emitted early by
 * a timer. A detected beat is emitted at once, but only while none is predicted.
 */
export function createBeatScheduler(onBeat) {
  const timer = createRestartableTimer(emitPendingBeat);
  let pendingBeat = null;
  let lastPredictedBeatMs = -Infinity;

  function emitPendingBeat() {
    lastPredictedBeatMs = pendingBeat.timeMs;
    onBeat(pendingBeat);
  }

  /** Returns the time after which the next predicted beat must fall. */
  const getSearchStartMs = leadMs =>
    Math.max(
      performance.now() + leadMs - SEARCH_MARGIN_MS,
      lastPredictedBeatMs + MIN_BEAT_INTERVAL_MS,
    );

  /** Replaces the pending beat, so the newest prediction is the one emitted. */
  function schedulePredictedBeat(beat, leadMs) {
    pendingBeat = {
      timeMs: Math.round(beat.timeMs),
      periodMs: beat.periodMs,
      barPosition: beat.barPosition,
      isBarConfident: beat.isBarConfident,
    };
    timer.startTimeout(pendingBeat.timeMs - leadMs - performance.now());
  }

  function handleDetectedBeat(timeMs) {
    if (timeMs - lastPredictedBeatMs > DETECTOR_FALLBACK_MS) {
      onBeat({
        timeMs,
        periodMs: null,
        barPosition: null,
        isBarConfident: false,
      });
    }
  }

  return {
    getSearchStartMs,
    schedulePredictedBeat,
    cancelPredictedBeat: timer.cancelTimeout,
    handleDetectedBeat,
  };
}
