import {createBeatSource} from '../../beat/beatSource';
import {createBeatDivider} from './beatDivider';
import {createTempoSmoother} from './tempoSmoother';

const SILENCE_TIMEOUT_MS = 5000;
// The noise gate reports a signal for this long after the sound has stopped.
const NOISE_GATE_HOLD_MS = 2000;
// Longer than the tracker needs to recognize most songs.
const NO_MUSIC_TIMEOUT_MS = 4000;

/**
 * 'listening' lasts until the sound is classified, 'tracking' has a tempo,
 * 'noMusic' is sound such as talk, and 'silent' is silence or steady noise.
 * @typedef {'listening'|'tracking'|'noMusic'|'silent'} AudioState
 */

/**
 * Turns microphone frames into beats, a level, a tempo and an AudioState.
 * `onBeat` receives the Beat that beat/beatSource.js defines.
 */
export function createAudioAnalyzer({
  onBeat,
  onLevel,
  onTempoChange,
  onAudioStateChange,
}) {
  const beatSource = createBeatSource({onBeat: handleBeat});
  const beatDivider = createBeatDivider();
  let tempoSmoother = createTempoSmoother();
  let lastSoundAt = 0;
  let nonMusicMs = 0;
  let tempoBpm = null;
  let audioState = 'listening';

  function handleBeat(sourceBeat) {
    const beat = beatDivider.filterBeat(sourceBeat);
    if (beat) {
      onBeat(beat);
    }
  }

  const isSilent = () => performance.now() - lastSoundAt >= SILENCE_TIMEOUT_MS;

  /** @returns {AudioState} */
  function getAudioState() {
    if (isSilent()) {
      return 'silent';
    }
    if (tempoBpm !== null) {
      return 'tracking';
    }
    return nonMusicMs >= NO_MUSIC_TIMEOUT_MS ? 'noMusic' : 'listening';
  }

  function publishChanges(nextTempoBpm) {
    if (tempoBpm !== nextTempoBpm) {
      tempoBpm = nextTempoBpm;
      onTempoChange(tempoBpm);
    }
    const nextAudioState = getAudioState();
    if (audioState !== nextAudioState) {
      audioState = nextAudioState;
      onAudioStateChange(audioState);
    }
  }

  function processFrame(frame) {
    const now = performance.now();
    const analysis = beatSource.processFrame(frame);
    if (analysis.hasSignal) {
      lastSoundAt = Math.max(lastSoundAt, now - NOISE_GATE_HOLD_MS);
    }
    if (analysis.isMusic || isSilent()) {
      nonMusicMs = 0;
    } else if (analysis.hasSignal) {
      nonMusicMs += (1000 * frame.samples.length) / frame.sampleRate;
    }
    publishChanges(tempoSmoother.addEstimate(analysis.tempoBpm, now));
    onLevel(analysis.level);
  }

  function reset() {
    beatSource.reset();
    tempoSmoother = createTempoSmoother();
    lastSoundAt = performance.now();
    nonMusicMs = 0;
    publishChanges(null);
    onLevel(0);
  }

  return {
    processFrame,
    reset,
    updateSettings: beatSource.updateSettings,
    getTempoBpm: () => tempoBpm,
  };
}
