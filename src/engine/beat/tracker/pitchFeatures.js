import {getMean, getSum} from '../../../utils/statistics';
import {createRunningMean} from './runningStatistics';
import {PITCH_COUNT, SEMITONES_PER_OCTAVE} from './spectra';
import {createZeroVector, getCosineSimilarity, splitVector} from './vectors';

const BASS_PITCH_COUNT = 2 * SEMITONES_PER_OCTAVE;
const NEIGHBOR_DISTANCE_SEMITONES = 2;
// Time constants are in steps.
const LEVEL_TIME_CONSTANT = 32;
const NOTE_TIME_CONSTANTS = [3, 12];
const CHROMA_TIME_CONSTANTS = [2, 5, 14];
const PEAK_DECAY_PER_STEP = 0.96;

/** Keeps what stands out from its neighbors: notes, but not drums. */
const listNoteStrengths = (pitches, meanMagnitude) =>
  pitches.map((magnitude, index) => {
    const lower = pitches[Math.max(0, index - NEIGHBOR_DISTANCE_SEMITONES)];
    const upper =
      pitches[Math.min(PITCH_COUNT - 1, index + NEIGHBOR_DISTANCE_SEMITONES)];
    const excess = Math.max(0, magnitude - (lower + upper) / 2);
    return Math.log(1 + excess / meanMagnitude);
  });

function foldToChroma(notes) {
  const chroma = createZeroVector(SEMITONES_PER_OCTAVE);
  for (let index = 0; index < notes.length; index++) {
    chroma[index % SEMITONES_PER_OCTAVE] += notes[index];
  }
  return chroma;
}

function sumRises(values, references) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += Math.max(0, values[index] - references[index]);
  }
  return sum;
}

const sumOctaveRises = (values, references) =>
  splitVector(values, SEMITONES_PER_OCTAVE).map((octaveValues, octave) =>
    sumRises(octaveValues, references.slice(octave * SEMITONES_PER_OCTAVE)),
  );

const getChromaDistance = (first, second) =>
  Math.sqrt(Math.max(0, 1 - getCosineSimilarity(first, second)));

function createRangeFeatures(pitchCount) {
  const noteAverages = NOTE_TIME_CONSTANTS.map(createRunningMean);
  const chromaAverages = CHROMA_TIME_CONSTANTS.map(createRunningMean);
  let previousNotes = createZeroVector(pitchCount);
  let previousMeans = createZeroVector(pitchCount);
  let peaks = createZeroVector(pitchCount);

  return function measureRange(notes) {
    const [shortMeans, longMeans] = noteAverages.map(update => update(notes));
    const chroma = foldToChroma(notes);
    const chromaMeans = chromaAverages.map(update => update(chroma));
    const heldNotes = notes.map((note, index) =>
      Math.min(note, previousNotes[index]),
    );
    const features = [
      sumRises(notes, previousMeans),
      sumRises(notes, peaks),
      sumRises(shortMeans, longMeans),
      getSum(notes),
      getChromaDistance(chromaMeans[0], chromaMeans[1]),
      getChromaDistance(chromaMeans[1], chromaMeans[2]),
    ].concat(
      sumOctaveRises(heldNotes, longMeans),
      sumOctaveRises(previousMeans, notes),
    );
    previousNotes = notes;
    previousMeans = shortMeans;
    peaks = peaks.map((peak, index) =>
      Math.max(PEAK_DECAY_PER_STEP * peak, notes[index]),
    );
    return features;
  };
}

/**
 * Measures the starts and ends of notes, and changes of harmony, which mostly fall
 * on downbeats.
 * Call the result once per step, with the semitone magnitudes.
 */
export function createPitchFeatures() {
  const updateLevel = createRunningMean(LEVEL_TIME_CONSTANT);
  const measureBass = createRangeFeatures(BASS_PITCH_COUNT);
  const measureChords = createRangeFeatures(PITCH_COUNT - BASS_PITCH_COUNT);

  return function measurePitchChanges(pitches) {
    const [meanMagnitude] = updateLevel([getMean(pitches)]);
    const notes = listNoteStrengths(pitches, meanMagnitude);
    return measureBass(notes.slice(0, BASS_PITCH_COUNT)).concat(
      measureChords(notes.slice(BASS_PITCH_COUNT)),
    );
  };
}
