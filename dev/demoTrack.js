import Alea from 'alea';
import {BEATS_PER_BAR} from '../src/constants/meter';

const SEMITONES_PER_OCTAVE = 12;
const A4_HZ = 440;
const A4_MIDI_NOTE = 69;
const SECOND_HARMONIC_GAIN = 0.3;
const MASTER_GAIN = 0.4;
// A voice is rendered until its envelope has fallen by about 50 dB.
const RENDERED_DECAY_COUNT = 6;
// A minor, F major, C major and G major as MIDI notes, one chord per bar.
const CHORDS = [
  [57, 60, 64],
  [53, 57, 60],
  [60, 64, 67],
  [55, 59, 62],
];

export const sampleSine = cycles => Math.sin(2 * Math.PI * cycles);

export const sampleDecay = (seconds, decaySeconds) =>
  Math.exp(-seconds / decaySeconds);

// A sine that sweeps from 170 Hz down to 50 Hz.
export const sampleKick = seconds =>
  sampleSine(50 * seconds + 3 * (1 - sampleDecay(seconds, 0.025)));

function createOscillator(midiNote) {
  const frequencyHz =
    A4_HZ * 2 ** ((midiNote - A4_MIDI_NOTE) / SEMITONES_PER_OCTAVE);
  return seconds =>
    sampleSine(frequencyHz * seconds) +
    SECOND_HARMONIC_GAIN * sampleSine(2 * frequencyHz * seconds);
}

export const DEMO_BEAT_COUNT = CHORDS.length * BEATS_PER_BAR;

export const ENVELOPES = {
  kick: {gain: 0.8, attackSeconds: 0.001, decaySeconds: 0.08},
  click: {gain: 0.35, attackSeconds: 0.0005, decaySeconds: 0.008},
  clap: {gain: 0.3, attackSeconds: 0.001, decaySeconds: 0.045},
  hiHat: {gain: 0.06, attackSeconds: 0.001, decaySeconds: 0.025},
  bass: {gain: 0.25, attackSeconds: 0.01, decaySeconds: 0.09},
  keys: {gain: 0.1, attackSeconds: 0.006, decaySeconds: 0.45},
  pluck: {gain: 0.14, attackSeconds: 0.003, decaySeconds: 0.1},
};

const getChord = beatIndex => CHORDS[Math.floor(beatIndex / BEATS_PER_BAR)];

export function listMelodyVoices(beatIndex) {
  const chord = getChord(beatIndex);
  const beatInBar = beatIndex % BEATS_PER_BAR;
  const melodyNote = chord[beatInBar % chord.length] + SEMITONES_PER_OCTAVE;
  const chordNotes = beatInBar === 0 ? chord : [];
  return [
    {...ENVELOPES.pluck, waveform: createOscillator(melodyNote)},
    ...chordNotes.map(note => ({
      ...ENVELOPES.keys,
      waveform: createOscillator(note),
    })),
  ];
}

function listAllVoices(beatIndex, sampleNoise) {
  const bassNote = getChord(beatIndex)[0] - 2 * SEMITONES_PER_OCTAVE;
  const voices = [
    ...listMelodyVoices(beatIndex),
    {...ENVELOPES.kick, waveform: sampleKick},
    {...ENVELOPES.click, waveform: sampleNoise},
    {...ENVELOPES.hiHat, waveform: sampleNoise, delayBeats: 0.5},
    {...ENVELOPES.bass, waveform: createOscillator(bassNote), delayBeats: 0.5},
  ];
  if (beatIndex % 2 === 1) {
    voices.push({...ENVELOPES.clap, waveform: sampleNoise});
  }
  return voices;
}

/**
 * Adds one note to `track.samples`. Its tail wraps to the start of the track,
 * so that the track loops without a click.
 * @param {{waveform: (seconds: number) => number, gain: number,
 *   attackSeconds: number, decaySeconds: number}} voice
 */
export function mixVoice({samples, sampleRate}, voice, startSeconds) {
  const {waveform, gain, attackSeconds, decaySeconds} = voice;
  const startIndex = Math.round(startSeconds * sampleRate);
  const sampleCount = RENDERED_DECAY_COUNT * decaySeconds * sampleRate;
  for (let index = 0; index < sampleCount; index++) {
    const seconds = index / sampleRate;
    const envelope =
      Math.min(1, seconds / attackSeconds) * sampleDecay(seconds, decaySeconds);
    samples[(startIndex + index) % samples.length] +=
      MASTER_GAIN * gain * envelope * waveform(seconds);
  }
}

/**
 * Synthesizes a loopable four-bar house track, with its beat times.
 * @param {(beatIndex, sampleNoise) => object[]} [options.listVoices]
 */
export function createDemoTrack({
  sampleRate = 44100,
  tempoBpm = 124,
  listVoices = listAllVoices,
} = {}) {
  const periodSeconds = 60 / tempoBpm;
  const track = {
    samples: new Float32Array(
      Math.round(DEMO_BEAT_COUNT * periodSeconds * sampleRate),
    ),
    sampleRate,
    beatTimesSeconds: [],
  };
  const random = new Alea('demo-track');
  const sampleNoise = () => 2 * random() - 1;

  for (let beatIndex = 0; beatIndex < DEMO_BEAT_COUNT; beatIndex++) {
    track.beatTimesSeconds.push(beatIndex * periodSeconds);
    for (const voice of listVoices(beatIndex, sampleNoise)) {
      const startBeats = beatIndex + (voice.delayBeats ?? 0);
      mixVoice(track, voice, startBeats * periodSeconds);
    }
  }
  return track;
}
