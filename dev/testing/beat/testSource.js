import {FRAME_SAMPLE_COUNT} from '../../../src/constants/limits';
import {createBeatSource} from '../../../src/engine/beat/beatSource';
import {getOnBeatScore} from './onBeatScore';
import {getDurationSeconds, splitIntoFrames} from './signals';

/**
 * Creates a beat source on Jest's fake timers. Further options are its settings.
 * @param {(frame: object, index: number) => object} [options.mapFrame]
 */
export function startTestSource({
  burstSize = 1,
  mapFrame = frame => frame,
  ...settings
} = {}) {
  let beats = [];
  let startedAt = 0;
  const source = createBeatSource({
    onBeat: beat =>
      beats.push({
        ...beat,
        timeSeconds: (beat.timeMs - startedAt) / 1000,
        leadMs: beat.timeMs - performance.now(),
      }),
  });
  source.updateSettings(settings);

  /** Returns each frame's analysis and the beats, timed from the signal's start. */
  function playNextSignal(signal) {
    beats = [];
    startedAt = performance.now();
    const burstMs = (1000 * burstSize * FRAME_SAMPLE_COUNT) / signal.sampleRate;
    const analyses = splitIntoFrames(signal).map((frame, index) => {
      const burstCount = Math.ceil((index + 1) / burstSize);
      const arrivalMs = Math.ceil(burstCount * burstMs);
      jest.advanceTimersByTime(startedAt + arrivalMs - performance.now());
      return source.processFrame(mapFrame(frame, index));
    });
    return {
      analyses,
      beats,
      predictedBeats: beats.filter(beat => beat.periodMs !== null),
      detectedBeats: beats.filter(beat => beat.periodMs === null),
    };
  }

  return {source, playSignal: playNextSignal};
}

export const playSignal = (signal, options) =>
  startTestSource(options).playSignal(signal);

/** Returns the on-beat score of the beats predicted for `track`. */
export function scorePredictions(
  track,
  {startSeconds, endSeconds = getDurationSeconds(track), ...options} = {},
) {
  const {predictedBeats} = playSignal(track, options);
  return getOnBeatScore(
    predictedBeats.map(beat => beat.timeSeconds),
    track.beatTimesSeconds,
    {startSeconds, endSeconds},
  );
}
