import {applyRoom, decodeAudio} from '../../bench/beats/ffmpeg';
import {addDrumMachine} from './drumMachine';
import {createExample} from './examples';

const CLEAN_SPEEDS = [0.87, 0.95, 1, 1.05, 1.15];
const ROOM_SPEEDS = [0.85, 0.92, 0.98, 1.02, 1.09, 1.18];
const DANCE_TEMPO_BPM = {min: 88, max: 180};

function hasDanceTempo(beatTimesSeconds) {
  const spanSeconds = beatTimesSeconds.at(-1) - beatTimesSeconds[0];
  const tempoBpm = (60 * (beatTimesSeconds.length - 1)) / spanSeconds;
  return tempoBpm >= DANCE_TEMPO_BPM.min && tempoBpm <= DANCE_TEMPO_BPM.max;
}

/** Returns the training examples of one annotated clip. */
export function augmentClip(
  {filePath, beatTimesSeconds},
  {random, cacheDirectory},
) {
  const createExamples = (track, speeds) =>
    speeds.map(speed => createExample(track, speed, random));
  const cleanTrack = {
    ...decodeAudio(filePath, {cacheDirectory}),
    beatTimesSeconds,
  };
  const examples = [
    ...createExamples(cleanTrack, CLEAN_SPEEDS),
    ...createExamples(applyRoom(cleanTrack, {cacheDirectory}), ROOM_SPEEDS),
  ];
  if (hasDanceTempo(beatTimesSeconds)) {
    const danceTrack = addDrumMachine(cleanTrack, random);
    examples.push(
      ...createExamples(danceTrack, [1]),
      ...createExamples(applyRoom(danceTrack, {cacheDirectory}), [1]),
    );
  }
  return examples;
}
