import fs from 'node:fs';
import path from 'node:path';
import {recordScene} from '../../dev/testing/sceneRecording';
import {INTENSITY, SPEED} from '../../src/constants/limits';
import {PRESETS} from '../../src/constants/presets';
import {
  getLoopKey,
  listOneShotKeys,
  ONE_SHOT_KEYS,
  SOUND_SAMPLE_RATE,
  SOUNDSCAPES,
} from '../../src/constants/soundscapes';
import {applyHighPass} from './dsp/filter';
import {getMeanLoudness, listWindowPowers} from './dsp/loudness';
import {addSignal, getMeanPower, convertToSampleCount} from './dsp/signal';
import {listSounds} from './soundCatalog';
import {getSoundPath, readSound, SOUND_DIRECTORY} from './soundFile';

const MAX_TOTAL_BYTES = 10_000_000;
const PHONE_SPEAKER_CUTOFF_HZ = 400;
const MIX_DURATION_MS = 45000;
const SOUND_KEYS = listSounds().map(sound => sound.soundKey);
const sounds = Object.fromEntries(
  SOUND_KEYS.map(soundKey => [soundKey, readSound(soundKey)]),
);

// A global lookup per sample is slow in Jest's sandbox.
const {abs, floor, max} = Math;

const getPeak = signal =>
  signal.reduce((peak, sample) => max(peak, abs(sample)), 0);

const repeatSignal = (signal, sampleCount, playbackRate = 1) =>
  new Float32Array(sampleCount).map(
    (_, index) => signal[floor(index * playbackRate) % signal.length],
  );

/** Sums a preset's loop copies and one-shots, as the soundscape service does. */
function mixPreset({presetKey, soundscape}, overrides) {
  const mix = new Float32Array(convertToSampleCount(MIX_DURATION_MS / 1000));
  const loopSignal = sounds[getLoopKey(soundscape)].signal;
  for (const playbackRate of SOUNDSCAPES[soundscape].loopPlaybackRates) {
    addSignal(mix, repeatSignal(loopSignal, mix.length, playbackRate));
  }
  const {events} = recordScene(presetKey, {
    lightCount: 1,
    durationMs: MIX_DURATION_MS,
    ...overrides,
  });
  for (const event of events) {
    for (const {soundKey, delayMs, volume} of event.sounds) {
      addSignal(mix, sounds[soundKey].signal, {
        offsetSeconds: (event.timeMs + delayMs) / 1000,
        gain: volume,
      });
    }
  }
  return mix;
}

test('ships exactly one file per sound key', () => {
  expect(fs.readdirSync(SOUND_DIRECTORY).sort()).toEqual(
    SOUND_KEYS.map(soundKey => `${soundKey}.wav`).sort(),
  );
});

test('ships at most 10 MB', () => {
  const totalBytes = SOUND_KEYS.reduce(
    (sum, soundKey) => sum + fs.statSync(getSoundPath(soundKey)).size,
    0,
  );

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test('maps every sound key to its own file in SOUND_ASSETS', () => {
  // Jest cannot load a WAV file, so each one resolves to its file name.
  for (const soundPath of SOUND_KEYS.map(getSoundPath)) {
    jest.doMock(soundPath, () => path.basename(soundPath, '.wav'));
  }

  const {SOUND_ASSETS} = require('../../src/constants/soundAssets');

  expect(SOUND_ASSETS).toEqual(
    Object.fromEntries(SOUND_KEYS.map(soundKey => [soundKey, soundKey])),
  );
});

test.each(['projector_loop', 'crackle_1', 'bang_2'])(
  'reproduces %s from its seed',
  soundKey => {
    const signal = listSounds()
      .find(sound => sound.soundKey === soundKey)
      .renderSignal();

    addSignal(signal, sounds[soundKey].signal, {gain: -1});

    expect(getPeak(signal)).toBeLessThan(0.0001);
  },
);

describe.each(SOUND_KEYS)('%s', soundKey => {
  const {signal, sampleRate} = sounds[soundKey];

  test('is a valid Android resource name', () => {
    expect(soundKey).toMatch(/^[a-z][a-z0-9_]*$/);
  });

  test('has the playback sample rate', () => {
    expect(sampleRate).toBe(SOUND_SAMPLE_RATE);
  });

  test('peaks below -4 dBFS', () => {
    expect(20 * Math.log10(getPeak(signal))).toBeLessThan(-4);
  });

  test('has a fifth of its power in the range of a phone speaker', () => {
    const audiblePower = getMeanPower(
      applyHighPass(signal, PHONE_SPEAKER_CUTOFF_HZ),
    );

    expect(audiblePower / getMeanPower(signal)).toBeGreaterThan(0.2);
  });
});

describe.each(Object.keys(SOUNDSCAPES))('the %s loop', soundscapeKey => {
  const {signal} = sounds[getLoopKey(soundscapeKey)];

  test('has no 20 ms window 10 dB below the median across three boundaries', () => {
    const powers = listWindowPowers(
      repeatSignal(signal, 4 * signal.length),
      0.02,
      0.01,
    );

    powers.sort((first, second) => first - second);

    expect(powers[0]).toBeGreaterThan(powers[floor(powers.length / 2)] / 10);
  });

  test('has a step at its boundary no larger than the steps around it', () => {
    const steps = signal.map((sample, index) => sample - signal.at(index - 1));
    const windowLength = convertToSampleCount(0.01);

    const maxAdjacentStep = max(
      getPeak(steps.subarray(1, windowLength)),
      getPeak(steps.subarray(-windowLength)),
    );

    expect(abs(steps[0])).toBeLessThanOrEqual(maxAdjacentStep);
  });
});

test.each(Object.values(ONE_SHOT_KEYS).flat())(
  '%s is silent at both ends',
  soundKey => {
    const {signal} = sounds[soundKey];

    expect(getPeak([signal[0], signal.at(-1)])).toBe(0);
  },
);

describe.each(PRESETS)('the sound of $presetKey', preset => {
  test('uses only one-shots that its soundscape preloads', () => {
    const {events} = recordScene(preset.presetKey, {
      lightCount: 1,
      speed: SPEED.max,
    });

    const soundKeys = events.flatMap(event =>
      event.sounds.map(sound => sound.soundKey),
    );

    expect(listOneShotKeys(preset.soundscape)).toEqual(
      expect.arrayContaining(soundKeys),
    );
  });

  // Night Light plays its loop without one-shots, so it is quieter by design.
  const targetLufs = preset.presetKey === 'night-light' ? -27 : -23.5;

  test(`is within 2 LU of ${targetLufs} LUFS`, () => {
    expect(abs(getMeanLoudness(mixPreset(preset)) - targetLufs)).toBeLessThan(
      2,
    );
  });

  test.each([SPEED.default, SPEED.max])(
    'does not clip at full intensity at speed %d',
    speed => {
      expect(
        getPeak(mixPreset(preset, {speed, intensity: INTENSITY.max})),
      ).toBeLessThan(1);
    },
  );
});
