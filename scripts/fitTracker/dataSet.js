import {decodeAudio} from '../../bench/beats/ffmpeg';
import {
  createClipExamples,
  createIrregularExample,
  createSongExample,
  resampleSignal,
} from './examples';

const EXAMPLES_PER_GENRE = 300;
const MAX_EXAMPLES_PER_CLIP = 20;
// Synthesized examples per recorded one.
const SONG_RATIO = 0.25;
const IRREGULAR_SOUND_RATIO = 0.3;

/** A clip's name starts with its genre or source, as in `disco_00012`. */
const getGenre = clip => clip.name.split('_')[0];

/** Returns what `examples.js` needs to augment and cache its examples. */
export function createAugmentationContext({
  crowdClips,
  nonMusicClips,
  cacheDirectory,
}) {
  const loadSamples = clip =>
    resampleSignal(decodeAudio(clip.filePath, {cacheDirectory}));
  return {
    cacheDirectory,
    noiseNames: [...crowdClips, ...nonMusicClips].map(clip => clip.name),
    noises: {
      crowds: crowdClips.map(loadSamples),
      nonMusic: nonMusicClips.map(loadSamples),
    },
  };
}

/** Returns the examples of one directory's `clips`, balanced by genre. */
function listBalancedExamples(clips, context) {
  return clips.flatMap(clip => {
    const genreClips = clips.filter(
      other => getGenre(other) === getGenre(clip),
    );
    const count = Math.max(
      1,
      Math.round(EXAMPLES_PER_GENRE / genreClips.length),
    );
    return createClipExamples(
      clip,
      Math.min(count, MAX_EXAMPLES_PER_CLIP),
      context,
    );
  });
}

const addSynthesizedExamples = (examples, ratio, createExample) =>
  examples.concat(
    Array.from({length: Math.round(ratio * examples.length)}, (_, index) =>
      createExample(index),
    ),
  );

/** @param {object[][]} clipLists The clips of each directory. */
export const listMusicExamples = (clipLists, context) =>
  addSynthesizedExamples(
    clipLists.flatMap(clips => listBalancedExamples(clips, context)),
    SONG_RATIO,
    index => createSongExample('synthesized', index, context),
  );

export const listSlowSongExamples = (count, context) =>
  Array.from({length: count}, (_, index) =>
    createSongExample('slow', index, context),
  );

export const listNonMusicExamples = (clips, context) =>
  addSynthesizedExamples(
    listBalancedExamples(clips, context),
    IRREGULAR_SOUND_RATIO,
    index => createIrregularExample(index, context),
  );
