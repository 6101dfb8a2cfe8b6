import {
  FRAME_SAMPLE_COUNT,
  LATENCY_MS,
  MIC_GAIN,
  SENSITIVITY,
} from '../../constants/limits';
import {createBeatDetector} from './beatDetector';
import {createBeatScheduler} from './beatScheduler';
import {createClapFilter} from './clapFilter';
import {createFrameClock} from './frameClock';
import {createFrameMeter} from './frameMeter';
import {createLevelMeter} from './levelMeter';
import {createMusicAnalyzer} from './musicAnalyzer';
import {createNoiseGate} from './noiseGate';
import {createPredictionGate} from './predictionGate';

/**
 * @typedef {object} Beat
 * @property {number} timeMs When it is audible, on the `performance.now()` clock.
 * @property {?number} periodMs Null for a detected beat, such as a clap.
 * @property {number} loudness From 0 to 1; 0.5 at the level of the last 30 s.
 * @property {?number} barPosition The best estimate, from 0 (the downbeat) to 3.
 *   Null for a detected beat.
 * @property {boolean} isBarConfident Whether `barPosition` is fit to show.
 * @property {'calm'|'build'|'drop'|'full'} section 'calm' is a breakdown or an
 *   intro, 'build' its rising end, and 'drop' the one beat on which the music
 *   returns, or is expected to. Music of steady energy is 'full'.
 * @property {boolean} isDropPossible Whether a breakdown or an intro may end on
 *   this beat. A beat is emitted before it is heard, so this cannot be known.
 */

/**
 * @typedef {object} FrameAnalysis
 * @property {number} level From 0 to 1, on a decibel scale.
 * @property {boolean} hasSignal False for silence and steady noise.
 * @property {boolean} isMusic
 * @property {?number} tempoBpm Null while no beat is predicted.
 */

function createPipeline(sampleRate, onBeat) {
  const frameDurationMs = (1000 * FRAME_SAMPLE_COUNT) / sampleRate;
  const clock = createFrameClock(frameDurationMs);
  const frameMeter = createFrameMeter(sampleRate);
  const levelMeter = createLevelMeter(frameDurationMs);
  const noiseGate = createNoiseGate(frameDurationMs);
  const detector = createBeatDetector(frameDurationMs);
  const clapFilter = createClapFilter(sampleRate, frameDurationMs);
  const predictionGate = createPredictionGate(frameDurationMs);
  const analyzer = createMusicAnalyzer(sampleRate);
  const scheduler = createBeatScheduler(emitBeat);
  let levels = null;
  let tempoBpm = null;

  function emitBeat(beat) {
    onBeat({...beat, ...analyzer.labelBeat(beat), loudness: levels.loudness});
  }

  /** Schedules the next beat, if it reaches `minProbability`. */
  function updatePrediction(minProbability, leadMs) {
    scheduler.cancelPredictedBeat();
    tempoBpm = null;
    if (minProbability === null) {
      return;
    }
    const beat = analyzer.predictBeat(scheduler.getSearchStartMs(leadMs));
    if (beat.probability >= minProbability) {
      scheduler.schedulePredictedBeat(beat, leadMs);
      tempoBpm = 60000 / beat.periodMs;
    }
  }

  function processFrame(frame, {micGain, sensitivity, leadMs}) {
    const {rms, samples} = frameMeter.measureFrame(frame.samples);
    const timeMs = clock.timestampFrame(frame);
    levels = levelMeter.measureFrame(micGain * rms);
    const {hasSignal, hasIsolatedSounds} = noiseGate.classifyFrame(
      micGain * rms,
    );
    const isOnset =
      detector.detectBeat(micGain * rms, sensitivity) && hasSignal;
    const hasNewStep = analyzer.addSamples(samples, timeMs);
    const isMusic = hasSignal && analyzer.isMusic();

    // In music every onset counts, and otherwise only a clap.
    const clapTimeMs = clapFilter.confirmClap({
      samples,
      rms,
      timeMs,
      isOnset: isOnset && !isMusic,
    });
    const isDetectedBeat = (isOnset && isMusic) || clapTimeMs !== null;
    const minProbability = predictionGate.updateThreshold({
      hasSignal,
      hasIsolatedSounds,
      isMusic,
      isDetectedBeat,
    });
    if (hasNewStep) {
      updatePrediction(minProbability, leadMs);
    }
    if (isDetectedBeat || analyzer.isDropPending()) {
      scheduler.handleDetectedBeat(clapTimeMs ?? timeMs);
    }
    return {level: levels.level, hasSignal, isMusic, tempoBpm};
  }

  return {sampleRate, processFrame, cancelBeat: scheduler.cancelPredictedBeat};
}

/**
 * Turns microphone frames into beats.
 * @param {(beat: Beat) => void} options.onBeat Called `leadMs` before a
 *   predicted beat is audible, or at once for a detected beat.
 */
export function createBeatSource({onBeat}) {
  let settings = {
    sensitivity: SENSITIVITY.default,
    micGain: MIC_GAIN.default,
    leadMs: LATENCY_MS.default,
  };
  let pipeline = null;

  /** @returns {FrameAnalysis} */
  function processFrame(frame) {
    if (pipeline?.sampleRate !== frame.sampleRate) {
      reset();
      pipeline = createPipeline(frame.sampleRate, onBeat);
    }
    return pipeline.processFrame(frame, settings);
  }

  /** @param {{sensitivity?: number, micGain?: number, leadMs?: number}} changes */
  function updateSettings(changes) {
    settings = {...settings, ...changes};
  }

  /** Cancels the pending beat and clears all history. Settings are kept. */
  function reset() {
    pipeline?.cancelBeat();
    pipeline = null;
  }

  return {processFrame, updateSettings, reset};
}
