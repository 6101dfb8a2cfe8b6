import {mixVoice, sampleDecay, sampleKick, sampleSine} from '../../demoTrack';
import {createSilence, createWhiteNoise, scaleToLevel} from './signals';

const STEPS_PER_BEAT = 4;
const STEPS_PER_BAR = 16;
const LEVEL_DBFS = -23;
// The bass note of each bar.
const ROOTS_HZ = [55, 55, 43.65, 49];

/** One bar of sixteenth notes per instrument. Each style stresses off-beats. */
const PATTERNS = {
  house: {
    kick: 'x...x...x...x...',
    clap: '....x.......x...',
    openHat: '..x...x...x...x.',
    bass: '..x...x...x..x.x',
    chord: 'x..x..x...x.....',
  },
  techno: {
    kick: 'x...x...x...x...',
    closedHat: 'xxxxxxxxxxxxxxxx',
    openHat: '..x...x...x...x.',
    bass: '..xx..xx..xx..xx',
  },
  trance: {
    kick: 'x...x...x...x...',
    clap: '....x.......x...',
    openHat: '..x...x...x...x.',
    bass: '..x...x...x...x.',
    chord: '..x...x...x...x.',
  },
  psytrance: {
    kick: 'x...x...x...x...',
    closedHat: '..x...x...x...x.',
    bass: '.xxx.xxx.xxx.xxx',
  },
};
export const DANCE_STYLES = Object.keys(PATTERNS);

const ENVELOPES = {
  kick: {gain: 1, attackSeconds: 0.0005, decaySeconds: 0.07},
  clap: {gain: 0.35, attackSeconds: 0.001, decaySeconds: 0.04},
  closedHat: {gain: 0.1, attackSeconds: 0.001, decaySeconds: 0.012},
  openHat: {gain: 0.2, attackSeconds: 0.001, decaySeconds: 0.05},
  bass: {gain: 0.35, attackSeconds: 0.004, decaySeconds: 0.06},
  chord: {gain: 0.08, attackSeconds: 0.004, decaySeconds: 0.07},
};

/** The first six harmonics of a sawtooth. */
export function sampleSawtooth(cycles) {
  let sum = 0;
  for (let harmonic = 1; harmonic <= 6; harmonic++) {
    sum += sampleSine(harmonic * cycles) / harmonic;
  }
  return sum;
}

/** The first difference of white noise, which has little bass. */
export function createHatNoise() {
  const sampleNoise = createWhiteNoise();
  let previousNoise = 0;
  return () => {
    const noise = sampleNoise();
    const difference = noise - previousNoise;
    previousNoise = noise;
    return difference;
  };
}

function createWaveforms(rootHz, sampleNoise) {
  return {
    kick: seconds =>
      sampleKick(seconds) + 0.3 * sampleDecay(seconds, 0.004) * sampleNoise(),
    clap: sampleNoise,
    closedHat: createHatNoise(),
    openHat: createHatNoise(),
    bass: seconds => sampleSawtooth(rootHz * seconds),
    // Harmonics 6 and 8 are the fifth and the root, in higher octaves.
    chord: seconds =>
      sampleSawtooth(6 * rootHz * seconds) +
      sampleSawtooth(8 * rootHz * seconds),
  };
}

/** Synthesizes a four-on-the-floor `{samples, sampleRate, beatTimesSeconds}`. */
export function createDanceTrack({
  style,
  tempoBpm,
  durationSeconds,
  sampleRate,
}) {
  const track = {
    ...createSilence(durationSeconds, sampleRate),
    beatTimesSeconds: [],
  };
  const stepSeconds = 60 / tempoBpm / STEPS_PER_BEAT;
  const sampleNoise = createWhiteNoise();

  for (let step = 0; step * stepSeconds < durationSeconds; step++) {
    const rootHz = ROOTS_HZ[Math.floor(step / STEPS_PER_BAR) % ROOTS_HZ.length];
    const waveforms = createWaveforms(rootHz, sampleNoise);
    for (const [name, pattern] of Object.entries(PATTERNS[style])) {
      if (pattern[step % STEPS_PER_BAR] === 'x') {
        mixVoice(
          track,
          {...ENVELOPES[name], waveform: waveforms[name]},
          step * stepSeconds,
        );
      }
    }
    if (step % STEPS_PER_BEAT === 0) {
      track.beatTimesSeconds.push(step * stepSeconds);
    }
  }
  return scaleToLevel(track, LEVEL_DBFS);
}
