import fs from 'node:fs';
import path from 'node:path';
import {WaveFile} from 'wavefile';
import {SOUND_SAMPLE_RATE} from '../../src/constants/soundscapes';

export const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const CHANNEL_COUNT = 1;
const BIT_DEPTH = '16';
const FULL_SCALE = 32767;

export const getSoundPath = soundKey =>
  path.join(SOUND_DIRECTORY, `${soundKey}.wav`);

/** Encodes a signal as the bytes of a mono 16-bit PCM WAV file. */
export function encodeSound(signal) {
  const waveFile = new WaveFile();
  const samples = Int16Array.from(signal, sample =>
    Math.round(sample * FULL_SCALE),
  );
  waveFile.fromScratch(CHANNEL_COUNT, SOUND_SAMPLE_RATE, BIT_DEPTH, samples);
  return waveFile.toBuffer();
}

/** Reads a shipped sound as `{signal, sampleRate}`. */
export function readSound(soundKey) {
  const waveFile = new WaveFile(fs.readFileSync(getSoundPath(soundKey)));
  return {
    signal: waveFile
      .getSamples(false, Float32Array)
      .map(sample => sample / FULL_SCALE),
    sampleRate: waveFile.fmt.sampleRate,
  };
}
