import {createRollingWindow} from './rollingWindow';

const OFFSET_WINDOW_MS = 2000;

/**
 * Maps the audio clock to `performance.now()` with a sliding minimum filter: delivery
 * only ever delays a frame, so the smallest recent offset is the most accurate.
 */
export function createFrameClock(frameDurationMs) {
  const offsetsMs = createRollingWindow(
    Math.round(OFFSET_WINDOW_MS / frameDurationMs),
  );
  let frameEndMs = Infinity;

  /** Call once per frame, on arrival. Returns the time of its end. */
  function timestampFrame({timeSeconds}) {
    if (!Number.isFinite(timeSeconds)) {
      frameEndMs = Math.min(frameEndMs + frameDurationMs, performance.now());
      return frameEndMs;
    }
    const audioEndMs = timeSeconds * 1000 + frameDurationMs;
    offsetsMs.addValue(performance.now() - audioEndMs);
    frameEndMs = audioEndMs + offsetsMs.getMin();
    return frameEndMs;
  }

  return {timestampFrame};
}
