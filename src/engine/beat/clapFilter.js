import {getMedian} from '../../utils/statistics';
import {convertToDecibels} from './decibels';
import {createHighPassFilter} from './highPassFilter';

// A clap peaks in the frame of its onset or the next, and has fallen in the third.
const CLAP_FRAME_COUNT = 3;
const ATTACK_WINDOW_MS = 200;
const BACKGROUND_WINDOW_MS = 2000;
const MIN_ATTACK_DB = 12;
const MIN_PROMINENCE_DB = 18;
const MIN_DECAY_DB = 2;
// A vowel has most of its energy below this cutoff, and a clap above it.
const BRIGHTNESS_CUTOFF_HZ = 1000;
const MAX_FILTER_LOSS_DB = 4;

/**
 * Passes the detected beats that sound like a clap: sudden, bright, short and
 * well above the background. Syllables, barks and rain do not.
 */
export function createClapFilter(sampleRate, frameDurationMs) {
  const attackFrameCount = Math.ceil(ATTACK_WINDOW_MS / frameDurationMs);
  const historyLength = Math.round(BACKGROUND_WINDOW_MS / frameDurationMs);
  // The newest frame comes first.
  const history = [];

  function isClap() {
    const [latest, ...peakFrames] = history.slice(0, CLAP_FRAME_COUNT);
    const peakRms = Math.max(...peakFrames.map(frame => frame.rms));
    const getPeakOverDb = rms => convertToDecibels(peakRms / rms);
    // The frame just before the onset may hold the start of the attack.
    const earlierRms = history
      .slice(CLAP_FRAME_COUNT + 1)
      .map(frame => frame.rms);
    return (
      getPeakOverDb(Math.max(...earlierRms.slice(0, attackFrameCount))) >
        MIN_ATTACK_DB &&
      getPeakOverDb(getMedian(earlierRms)) > MIN_PROMINENCE_DB &&
      getPeakOverDb(latest.rms) > MIN_DECAY_DB &&
      peakFrames.some(
        frame => getPeakOverDb(frame.brightRms) < MAX_FILTER_LOSS_DB,
      )
    );
  }

  /**
   * Call once per frame, with the `rms` of `samples` after the detector's
   * high-pass. Returns the `timeMs` of the onset that was a clap, or null.
   */
  function confirmClap({samples, rms, isOnset, timeMs}) {
    const isPeakFrame = isOnset || history[0]?.isOnset;
    const brightRms = isPeakFrame
      ? createHighPassFilter(sampleRate, BRIGHTNESS_CUTOFF_HZ).measureRms(
          samples,
        )
      : 0;
    history.unshift({rms, brightRms, isOnset, timeMs});
    history.splice(historyLength);
    const onset = history[CLAP_FRAME_COUNT - 1];
    return onset?.isOnset && isClap() ? onset.timeMs : null;
  }

  return {confirmClap};
}
