import {createDemoSong} from '../../../../dev/demoSong';
import {createDemoTrack, listMelodyVoices} from '../../../../dev/demoTrack';
import {
  concatenateSignals,
  repeatTrack,
  scaleToLevel,
} from '../../../../dev/testing/beat/signals';
import {playSignal} from '../../../../dev/testing/beat/testSource';

const PERIOD_SECONDS = 60 / 124;
// In the demo song.
const BREAKDOWN_BEAT_INDEX = 32;
const DROP_BEAT_INDEX = 64;

const fullTrack = createDemoTrack();
const melodyTrack = createDemoTrack({listVoices: listMelodyVoices});

const getBeatIndex = beat => Math.round(beat.timeSeconds / PERIOD_SECONDS);

const listSections = beats =>
  beats
    .map(beat => beat.section)
    .filter((section, index, sections) => section !== sections[index - 1]);

const listDropIndices = beats =>
  beats.filter(beat => beat.section === 'drop').map(getBeatIndex);

const playTracks = tracks => playSignal(concatenateSignals(tracks)).beats;

/** A one-pole high-pass at about 200 Hz. */
function removeBass(signal) {
  let lowPass = 0;
  const samples = signal.samples.map(sample => {
    lowPass += 0.028 * (sample - lowPass);
    return sample - lowPass;
  });
  return {...signal, samples};
}

beforeEach(() => jest.clearAllTimers());

describe.each([
  ['the demo song', signal => signal],
  [
    'the demo song without bass',
    signal => removeBass(removeBass(removeBass(signal))),
  ],
])('in %s', (_, filterSignal) => {
  let beats;
  beforeAll(() => {
    beats = playSignal(filterSignal(createDemoSong())).beats;
  });

  test('finds each section in order', () => {
    expect(listSections(beats)).toEqual([
      'full',
      'calm',
      'build',
      'drop',
      'full',
    ]);
  });

  test('finds the breakdown within one bar', () => {
    const firstCalmBeat = beats.find(beat => beat.section === 'calm');

    expect(getBeatIndex(firstCalmBeat)).toBeLessThanOrEqual(
      BREAKDOWN_BEAT_INDEX + 4,
    );
  });

  test('predicts the drop', () => {
    expect(listDropIndices(beats)).toEqual([DROP_BEAT_INDEX]);
  });
});

test('marks a drop with no build on its second beat', () => {
  const beats = playTracks([fullTrack, melodyTrack, fullTrack]);

  expect(listDropIndices(beats)).toEqual([33]);
});

test('sets isDropPossible after the first and the fourth bar of a breakdown', () => {
  const beats = playTracks([fullTrack, fullTrack, melodyTrack, fullTrack]);

  expect(beats.filter(beat => beat.isDropPossible).map(getBeatIndex)).toEqual([
    36, 48,
  ]);
});

test('marks the end of an intro as a drop', () => {
  const beats = playTracks([melodyTrack, melodyTrack, fullTrack]);

  expect(listDropIndices(beats)).toEqual([33]);
});

test('labels an intro with no drums as calm', () => {
  const beats = playTracks([melodyTrack, melodyTrack, fullTrack]);

  expect(listSections(beats)).toEqual(['calm', 'drop', 'full']);
});

test('labels steady music with no drums as full after the length of an intro', () => {
  const beats = playTracks([repeatTrack(melodyTrack, 4)]);

  expect(listSections(beats)).toEqual(['calm', 'full']);
});

test('returns to full with no drop after the volume is lowered', () => {
  const beats = playTracks([
    scaleToLevel(fullTrack, -20),
    scaleToLevel(repeatTrack(fullTrack, 5), -32),
  ]);

  expect(listSections(beats)).toEqual(['full', 'calm', 'full']);
});
