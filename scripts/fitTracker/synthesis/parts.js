// A part plays `getNote(sixteenth, lengthSeconds)` wherever its `pattern` has an
// x. `levelDb` is the range of its RMS, and `probability` that of its being in a
// song.
import {renderCymbal, renderKick, renderSnare, renderTom} from './instruments';
import {drawPattern, HAT_PATTERNS, NOTE_PATTERNS} from './styles';
import {createSynthesizer} from './synthesizer';

export const SIXTEENTHS_PER_PHRASE = 64;
const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10];
const DEGREES_PER_OCTAVE = MINOR_SCALE_SEMITONES.length;
const TRIAD_DEGREES = [0, 2, 4];
const BASS_DEGREES = [0, 0, 0, 4, 7, 7, 2, -1];
const MELODY_DEGREES = [0, 1, 2, 2, 3, 4, 4, 5, 6, 7];

const createSingleNotePattern = length => 'x'.padEnd(length, '.');

export function listDrumParts(style, sampler) {
  const {drawItem, drawUniform} = sampler;
  const createPart = (pattern, note, levelDb, probability) => ({
    pattern,
    getNote: () => note,
    levelDb,
    probability,
  });
  const createHatPart = decaySeconds =>
    createPart(
      drawItem(HAT_PATTERNS),
      renderCymbal(sampler, decaySeconds),
      [-26, -8],
      0.6,
    );
  return [
    createPart(drawItem(style.kicks), renderKick(sampler), [-6, 2], 0.95),
    createPart(drawItem(style.snares), renderSnare(sampler), [-18, -2], 0.8),
    createPart(drawPattern(sampler), renderTom(sampler), [-22, -8], 0.25),
    createHatPart(drawUniform(0.008, 0.025)),
    createHatPart(drawUniform(0.025, 0.08)),
    createPart(
      createSingleNotePattern(SIXTEENTHS_PER_PHRASE),
      renderCymbal(sampler, drawUniform(0.2, 0.6)),
      [-28, -14],
      0.4,
    ),
  ];
}

/** Returns a function from a scale degree above the chord's root to Hz. */
function drawHarmony(sixteenthsPerChord, sampler) {
  const tonicHz = sampler.drawLogUniform(35, 70);
  const rootDegrees = Array.from({length: sampler.drawItem([2, 4, 4, 8])}, () =>
    sampler.drawIndex(DEGREES_PER_OCTAVE),
  );

  return function getFrequency(sixteenth, chordDegree) {
    const chordIndex = Math.floor(sixteenth / sixteenthsPerChord);
    const degree = rootDegrees[chordIndex % rootDegrees.length] + chordDegree;
    const octave = Math.floor(degree / DEGREES_PER_OCTAVE);
    const semitones = MINOR_SCALE_SEMITONES.at(degree % DEGREES_PER_OCTAVE);
    return tonicHz * 2 ** (octave + semitones / 12);
  };
}

/** Returns a bass, chord stabs, an arpeggio, a melody and a pad. */
export function listPitchedParts(sampler) {
  const {drawBoolean, drawItem, drawLogUniform} = sampler;
  const sixteenthsPerChord = drawItem([8, 16, 16, 16, 32, 64]);
  const getFrequency = drawHarmony(sixteenthsPerChord, sampler);
  const drawAccompaniment = () =>
    drawBoolean(0.7) ? drawItem(NOTE_PATTERNS) : drawPattern(sampler);
  const drawLine = (degrees, lengths) =>
    Array.from({length: drawItem(lengths)}, (_, index) => [
      index === 0 ? 0 : drawItem(degrees),
    ]);

  /** `voicings` cycle by sixteenth. Each lists the degrees that sound. */
  function createPart({octave, voicings, maxAttackSeconds = 0.01, ...part}) {
    const renderChord = createSynthesizer(sampler, {
      cutoffHz: drawLogUniform(200 * 2 ** octave, 9000),
      attackSeconds: drawLogUniform(0.001, maxAttackSeconds),
    });
    const getNote = (sixteenth, lengthSeconds) =>
      renderChord(
        voicings[sixteenth % voicings.length].map(
          degree => getFrequency(sixteenth, degree) * 2 ** octave,
        ),
        lengthSeconds,
      );
    return {getNote, levelDb: [-14, 1], probability: 0.55, ...part};
  }

  return [
    {
      pattern: drawAccompaniment(),
      octave: 0,
      voicings: drawLine(BASS_DEGREES, [1, 1, 4, 8, 16]),
      levelDb: [-8, 5],
      probability: 0.9,
    },
    {pattern: drawAccompaniment(), octave: 2, voicings: [TRIAD_DEGREES]},
    {
      pattern: drawAccompaniment(),
      octave: drawItem([2, 3]),
      voicings: drawLine([...TRIAD_DEGREES, 7], [3, 4, 8, 16]),
    },
    {
      pattern: drawPattern(sampler),
      octave: drawItem([2, 3, 3]),
      voicings: drawLine(MELODY_DEGREES, [32, 64]),
      maxAttackSeconds: 0.04,
      probability: 0.7,
    },
    {
      pattern: createSingleNotePattern(sixteenthsPerChord),
      octave: 2,
      voicings: [TRIAD_DEGREES],
      maxAttackSeconds: 0.3,
    },
  ].map(createPart);
}
