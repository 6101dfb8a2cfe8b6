import {
  FRAME_SAMPLE_COUNT,
  LATENCY_MS,
  MIC_GAIN,
  SENSITIVITY,
} from '../../constants/limits';
import {createBeatDetector} from './beatDetector';
import {createBeatScheduler} from './beatScheduler';
import {createFrameClock} from './frameClock';
import {createHighPassFilter} from './highPassFilter';
import {createLevelMeter} from './levelMeter';
import {createNoiseGate} from './noiseGate';
import {createPredictionGate} from './predictionGate';
import {createBeatTracker} from './tracker/beatTracker';

const NO_SIGNAL = {level: 0, loudness: 0, hasSignal: false, tempoBpm: null};

function createPipeline(sampleRate, onBeat) {
  const frameDurationMs = (1000 * FRAME_SAMPLE_COUNT) / sampleRate;
  return {
    sampleRate,
    clock: createFrameClock(frameDurationMs),
    highPassFilter: createHighPassFilter(sampleRate),
    levelMeter: createLevelMeter(frameDurationMs),
    noiseGate: createNoiseGate(frameDurationMs),
    detector: createBeatDetector(frameDurationMs),
    predictionGate: createPredictionGate(frameDurationMs),
    tracker: createBeatTracker(sampleRate),
    scheduler: createBeatScheduler(onBeat),
  };
}

/**
 * Turns microphone frames into beats.
 * @param {(beat: {timeMs: number, periodMs: ?number}) => void} options.onBeat
 *   Called `leadMs` before a predicted beat that is audible at `timeMs`, or at
 *   once for a detected beat, whose `periodMs` is null.
 */
export function createBeatSource({onBeat}) {
  let settings = {
    sensitivity: SENSITIVITY.default,
    micGain: MIC_GAIN.default,
    leadMs: LATENCY_MS.default,
  };
  let pipeline = null;

  /** Schedules and returns the next beat, if it reaches `minProbability`. */
  function updatePrediction(minProbability) {
    const {tracker, scheduler} = pipeline;
    scheduler.cancelPredictedBeat();
    if (minProbability === null) {
      return null;
    }
    const beat = tracker.predictBeat(
      scheduler.getSearchStartMs(settings.leadMs),
    );
    if (beat.probability < minProbability) {
      return null;
    }
    scheduler.schedulePredictedBeat(beat, settings.leadMs);
    return beat;
  }

  /**
   * @returns {{level: number, loudness: number, hasSignal: boolean,
   *   tempoBpm: ?number}} `tempoBpm` is null while no beat is predicted.
   */
  function processFrame(frame) {
    if (pipeline?.sampleRate !== frame.sampleRate) {
      reset();
      pipeline = createPipeline(frame.sampleRate, onBeat);
    }
    const {clock, highPassFilter, levelMeter, noiseGate} = pipeline;
    const {detector, predictionGate, tracker, scheduler} = pipeline;

    const rms = settings.micGain * highPassFilter.measureRms(frame.samples);
    // One non-finite sample would stay in every running average.
    if (!Number.isFinite(rms)) {
      reset();
      return NO_SIGNAL;
    }
    const frameEndMs = clock.timestampFrame(frame);
    const gate = noiseGate.classifyFrame(rms);
    tracker.addSamples(frame.samples, frameEndMs);

    const isDetectedBeat =
      detector.detectBeat(rms, settings.sensitivity) && gate.hasSignal;
    const predictedBeat = updatePrediction(
      predictionGate.updateThreshold(gate, isDetectedBeat),
    );
    if (isDetectedBeat) {
      scheduler.handleDetectedBeat(frameEndMs);
    }
    return {
      ...levelMeter.measureFrame(rms),
      hasSignal: gate.hasSignal,
      tempoBpm: predictedBeat ? 60000 / predictedBeat.periodMs : null,
    };
  }

  /** @param {{sensitivity?: number, micGain?: number, leadMs?: number}} changes */
  function updateSettings(changes) {
    settings = {...settings, ...changes};
  }

  /** Cancels the pending beat and clears all history. Settings are kept. */
  function reset() {
    pipeline?.scheduler.cancelPredictedBeat();
    pipeline = null;
  }

  return {processFrame, updateSettings, reset};
}
