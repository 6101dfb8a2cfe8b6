import {createDemoTrack} from '../../../dev/demoTrack';
import {
  playSignal,
  scorePredictions,
  startTestSource,
} from '../../../dev/testing/beat/testSource';
import {
  addClaps,
  concatenateSignals,
  createSilence,
  createSteadySound,
  renderSignal,
  repeatTrack,
  scaleToLevel,
  STEADY_SOUND_NAMES,
} from '../../../dev/testing/beat/signals';
import {createSpeech} from '../../../dev/testing/beat/speech';
import {FRAME_SAMPLE_COUNT} from '../../constants/limits';
import {convertToAmplitude} from './decibels';

const createMusic = options => repeatTrack(createDemoTrack(options), 2);
const music = createMusic();
const backgroundNoise = createSteadySound('pink noise', {
  durationSeconds: 16,
  levelDbfs: -60,
});

const listTimes = beats => beats.map(beat => beat.timeSeconds);

beforeEach(() => jest.clearAllTimers());

describe('with music', () => {
  test.each([0, 200, 500])(
    'emits predicted beats a leadMs of %i early',
    leadMs => {
      const {predictedBeats} = playSignal(music, {leadMs});

      const leadTimesMs = predictedBeats.map(beat => beat.leadMs);
      expect(Math.max(...leadTimesMs)).toBe(leadMs);
      expect(Math.min(...leadTimesMs.slice(4))).toBeGreaterThan(leadMs - 25);
    },
  );

  test.each([16000, 44100, 48000])(
    'predicts the beats at %i Hz',
    sampleRate => {
      expect(scorePredictions(createMusic({sampleRate}))).toBeGreaterThan(95);
    },
  );

  test('predicts the beats when frames arrive in bursts', () => {
    expect(scorePredictions(music, {burstSize: 4})).toBeGreaterThan(95);
  });

  test.each([-35, -55])('predicts the beats at %i dBFS', levelDbfs => {
    const score = scorePredictions(scaleToLevel(music, levelDbfs), {
      sensitivity: 10,
    });

    expect(score).toBeGreaterThan(95);
  });

  test('predicts the beats of sparse music at 90 BPM', () => {
    expect(scorePredictions(createMusic({tempoBpm: 90}))).toBeGreaterThan(95);
  });

  test('locks within 3 seconds', () => {
    expect(scorePredictions(music, {startSeconds: 3, endSeconds: 6})).toBe(100);
  });

  test.each([100, 124, 160])('reports a tempo of %i BPM', tempoBpm => {
    const {analyses} = playSignal(createDemoTrack({tempoBpm}));

    expect(analyses.at(-1).tempoBpm).toBeCloseTo(tempoBpm, 0);
  });

  test('emits no detected beat while beats are predicted', () => {
    const {predictedBeats, detectedBeats} = playSignal(music);

    expect(Math.max(...listTimes(detectedBeats))).toBeLessThan(
      predictedBeats[0].timeSeconds,
    );
  });

  test('follows a change of song', () => {
    const context = startTestSource();
    context.playSignal(music);

    const {analyses} = context.playSignal(createDemoTrack({tempoBpm: 100}));

    expect(analyses.at(-1).tempoBpm).toBeCloseTo(100, 0);
  });

  test('amplifies quiet music past the noise gate with micGain', () => {
    const quietMusic = scaleToLevel(music, -76);

    expect(playSignal(quietMusic).beats).toEqual([]);
    expect(playSignal(quietMusic, {micGain: 3}).beats).not.toEqual([]);
  });

  test('cancels the pending beat on reset', () => {
    const context = startTestSource();
    context.playSignal(music);
    expect(jest.getTimerCount()).toBe(1);

    context.source.reset();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('finds the position of each beat in its bar', () => {
    const lateBeats = playSignal(music).beats.filter(
      beat => beat.timeSeconds > 8,
    );

    expect(lateBeats).toMatchObject(
      lateBeats.map(({timeSeconds}) => ({
        barPosition: Math.round((timeSeconds * 124) / 60) % 4,
        isBarConfident: true,
      })),
    );
  });

  test.each([
    ['a NaN sample', ({samples}) => ({samples: samples.with(7, NaN)})],
    [
      'an infinite sample',
      ({samples}) => ({samples: samples.with(7, Infinity)}),
    ],
    ['a sample of 1e30', ({samples}) => ({samples: samples.with(7, 1e30)})],
    ['a NaN time', () => ({timeSeconds: NaN})],
    ['an infinite time', () => ({timeSeconds: Infinity})],
  ])('misses no beat after a frame with %s', (_, getCorruptFields) => {
    const mapFrame = (frame, index) =>
      index % 300 === 0 ? {...frame, ...getCorruptFields(frame)} : frame;

    expect(scorePredictions(music, {mapFrame, endSeconds: 15.2})).toBe(100);
  });

  test('recovers from non-finite samples', () => {
    const signal = concatenateSignals([renderSignal(0.1, () => NaN), music]);

    expect(playSignal(signal).analyses.at(-1).tempoBpm).toBeCloseTo(124, 0);
  });
});

describe('without music', () => {
  function createClockTicks(loudestFrameDbfs) {
    const frameSeconds = FRAME_SAMPLE_COUNT / 44100;
    const amplitude = Math.SQRT2 * convertToAmplitude(loudestFrameDbfs);
    return renderSignal(8, seconds =>
      seconds % 1 < frameSeconds
        ? amplitude * Math.sin(2 * Math.PI * 3000 * seconds)
        : 0,
    );
  }

  test.each([
    ['all-zero frames', createSilence(8)],
    [
      'noise at -65 dBFS',
      createSteadySound('white noise', {durationSeconds: 8, levelDbfs: -65}),
    ],
    ['a clock tick at -69 dBFS', createClockTicks(-69)],
  ])('emits no beat for %s at the highest sensitivity', (_, signal) => {
    expect(playSignal(signal, {sensitivity: 10}).beats).toEqual([]);
  });

  test('reports finite values for all-zero frames', () => {
    expect(playSignal(createSilence(3)).analyses.at(-1)).toEqual({
      level: 0,
      hasSignal: false,
      isMusic: false,
      tempoBpm: null,
    });
  });

  test.each(STEADY_SOUND_NAMES)(
    'stops within 3 seconds when %s follows a song',
    name => {
      const context = startTestSource();
      context.playSignal(music);

      const {beats} = context.playSignal(
        createSteadySound(name, {durationSeconds: 10, levelDbfs: -25}),
      );

      expect(Math.max(...listTimes(beats))).toBeLessThan(3);
    },
  );

  test('tracks a song that follows silence', () => {
    const signal = concatenateSignals([createSilence(10), createDemoTrack()]);

    expect(playSignal(signal).analyses.at(-1).tempoBpm).toBeCloseTo(124, 0);
  });

  test('emits exactly one beat for each irregular clap', () => {
    const clapTimes = [2, 6.3, 7.1, 11.9, 13.4, 14.1];

    const {beats} = playSignal(addClaps(backgroundNoise, clapTimes));

    expect(listTimes(beats)).toEqual(
      clapTimes.map(time => expect.closeTo(time, 1)),
    );
  });

  test.each([6, 10])(
    'emits no beat for speech at sensitivity %i',
    sensitivity => {
      expect(playSignal(createSpeech(15), {sensitivity}).beats).toEqual([]);
    },
  );

  test('gives a clap no bar position', () => {
    const {beats} = playSignal(addClaps(backgroundNoise, [2]));

    expect(beats).toMatchObject([
      {
        periodMs: null,
        barPosition: null,
        isBarConfident: false,
        section: 'full',
      },
    ]);
  });

  test('predicts regular claps', () => {
    const beatTimesSeconds = Array.from(
      {length: 30},
      (_, index) => 1.25 + index / 2,
    );

    const score = scorePredictions({
      ...addClaps(backgroundNoise, beatTimesSeconds),
      beatTimesSeconds,
    });

    expect(score).toBeGreaterThan(95);
  });
});
