import {
  createDemoTrack,
  DEMO_BEAT_COUNT,
  ENVELOPES,
  listMelodyVoices,
} from './demoTrack';
import {concatenateSignals} from './testing/beat/signals';

// A clap roll that grows louder, and doubles its rate halfway.
function listBuildVoices(beatIndex, sampleNoise) {
  const progress = (beatIndex + 1) / DEMO_BEAT_COUNT;
  const delaysBeats = progress > 0.5 ? [0, 0.25, 0.5, 0.75] : [0, 0.5];
  const rollVoices = delaysBeats.map(delayBeats => ({
    ...ENVELOPES.clap,
    gain: ENVELOPES.clap.gain * progress * (delayBeats === 0 ? 1 : 0.5),
    waveform: sampleNoise,
    delayBeats,
  }));
  return [...listMelodyVoices(beatIndex), ...rollVoices];
}

/**
 * Arranges the demo track as a 46 s song: a breakdown at 15 s, a build at 23 s
 * and a drop at 31 s.
 */
export function createDemoSong() {
  const full = createDemoTrack();
  const breakdown = createDemoTrack({listVoices: listMelodyVoices});
  const build = createDemoTrack({listVoices: listBuildVoices});
  return concatenateSignals([full, full, breakdown, build, full, full]);
}
