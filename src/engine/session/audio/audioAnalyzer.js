import {createBeatSource} from '../../beat/beatSource';
import {createBeatDivider} from './beatDivider';
import {createTempoSmoother} from './tempoSmoother';

const SILENCE_TIMEOUT_MS = 5000;
// The noise gate reports a signal for this long after the sound has stopped.
const NOISE_GATE_HOLD_MS = 2000;

/** Turns microphone frames into beats, a level, a tempo and an audio state. */
export function createAudioAnalyzer({
  onBeat,
  onLevel,
  onTempoChange,
  onAudioStateChange,
}) {
  const beatSource = createBeatSource({onBeat: handleBeat});
  const beatDivider = createBeatDivider();
  let tempoSmoother = createTempoSmoother();
  let loudness = 0;
  let lastSoundAt = 0;
  let tempoBpm = null;
  let audioState = 'listening';

  function handleBeat(sourceBeat) {
    const beat = beatDivider.filterBeat(sourceBeat);
    if (beat) {
      onBeat({...beat, loudness});
    }
  }

  function publishChanges(nextTempoBpm, isSilent) {
    const audibleState = nextTempoBpm === null ? 'listening' : 'tracking';
    const nextAudioState = isSilent ? 'silent' : audibleState;
    if (tempoBpm !== nextTempoBpm) {
      tempoBpm = nextTempoBpm;
      onTempoChange(tempoBpm);
    }
    if (audioState !== nextAudioState) {
      audioState = nextAudioState;
      onAudioStateChange(audioState);
    }
  }

  function processFrame(frame) {
    const now = performance.now();
    const analysis = beatSource.processFrame(frame);
    loudness = analysis.loudness;
    if (analysis.hasSignal) {
      lastSoundAt = Math.max(lastSoundAt, now - NOISE_GATE_HOLD_MS);
    }
    publishChanges(
      tempoSmoother.addEstimate(analysis.tempoBpm, now),
      now - lastSoundAt >= SILENCE_TIMEOUT_MS,
    );
    onLevel(analysis.level);
  }

  function reset() {
    beatSource.reset();
    tempoSmoother = createTempoSmoother();
    lastSoundAt = performance.now();
    publishChanges(null, false);
    onLevel(0);
  }

  return {
    processFrame,
    reset,
    updateSettings: beatSource.updateSettings,
    getTempoBpm: () => tempoBpm,
  };
}
