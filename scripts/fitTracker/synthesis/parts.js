// A part plays `getNote(step)` wherever its `pattern` has an x. `levelDb` is the
// range of its RMS relative to the kick's, and `probability` that of its being
// in a song.
import {
  createSynthesizer,
  renderCymbal,
  renderKick,
  renderSnare,
} from './instruments';
import {HAT_PATTERNS, NOTE_PATTERNS} from './styles';

export const STEPS_PER_BAR = 16;
export const STEPS_PER_PHRASE = 64;
const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10];
const TRIAD_DEGREES = [0, 2, 4];
const CHORD_COUNT = 4;

const createSingleNotePattern = stepCount => 'x'.padEnd(stepCount, '.');

export function listDrumParts(style, sampler) {
  const createPart = (pattern, note, levelDb, probability) => ({
    pattern,
    getNote: () => note,
    levelDb,
    probability,
  });
  const createHatPart = decaySeconds =>
    createPart(
      sampler.drawItem(HAT_PATTERNS),
      renderCymbal(sampler, decaySeconds),
      [-26, -8],
      0.65,
    );
  return [
    createPart(sampler.drawItem(style.kicks), renderKick(sampler), [0, 0], 1),
    createPart(
      sampler.drawItem(style.snares),
      renderSnare(sampler),
      [-18, -3],
      0.85,
    ),
    createHatPart(sampler.drawUniform(0.008, 0.025)),
    createHatPart(sampler.drawUniform(0.025, 0.08)),
    createPart(
      createSingleNotePattern(STEPS_PER_PHRASE),
      renderCymbal(sampler, sampler.drawUniform(0.2, 0.6)),
      [-28, -14],
      0.4,
    ),
  ];
}

/** Returns the frequencies in Hz of random triads, in the octave of the bass. */
function drawChords(sampler) {
  const tonicHz = sampler.drawLogUniform(37, 65);
  const degreeCount = MINOR_SCALE_SEMITONES.length;
  return Array.from({length: CHORD_COUNT}, () => {
    const rootDegree = sampler.drawIndex(degreeCount);
    return TRIAD_DEGREES.map(
      degree => MINOR_SCALE_SEMITONES[(rootDegree + degree) % degreeCount],
    ).map(semitones => tonicHz * 2 ** (semitones / 12));
  });
}

/** Returns a bass, chord stabs, an arpeggio and a pad. */
export function listPitchedParts(stepSeconds, sampler) {
  const chords = drawChords(sampler);
  const stepsPerChord = STEPS_PER_BAR * sampler.drawItem([1, 1, 1, 2, 4]);
  const drawPluck = () => ({
    pattern: sampler.drawItem(NOTE_PATTERNS),
    attackSeconds: sampler.drawLogUniform(0.001, 0.01),
    decaySeconds: sampler.drawLogUniform(0.03, 0.14),
  });
  const pad = {
    pattern: createSingleNotePattern(stepsPerChord),
    attackSeconds: sampler.drawLogUniform(0.01, 0.3),
    decaySeconds: sampler.drawLogUniform(1, 10),
    durationSeconds: stepsPerChord * stepSeconds,
  };

  /** `voicings` cycle by step. Each lists the chord tones that sound. */
  function createPart({pattern, ...envelope}, octave, voicings, levelDb) {
    const cutoffHz = sampler.drawLogUniform(200 * 2 ** octave, 8000);
    const renderChord = createSynthesizer(sampler, cutoffHz, envelope);
    const notes = chords.map(chord =>
      voicings.map(tones =>
        renderChord(tones.map(tone => chord[tone] * 2 ** octave)),
      ),
    );
    const getNote = step =>
      notes[Math.floor(step / stepsPerChord) % CHORD_COUNT][
        step % voicings.length
      ];
    return {pattern, getNote, levelDb, probability: octave === 0 ? 0.9 : 0.55};
  }

  const arpeggio = Array.from({length: sampler.drawItem([3, 4, 8])}, () => [
    sampler.drawIndex(TRIAD_DEGREES.length),
  ]);
  return [
    createPart(drawPluck(), 0, [[0]], [-10, 2]),
    createPart(drawPluck(), 2, [[0, 1, 2]], [-16, 0]),
    createPart(drawPluck(), 3, arpeggio, [-16, -1]),
    createPart(pad, 2, [[0, 1, 2]], [-16, 0]),
  ];
}
