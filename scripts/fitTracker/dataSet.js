import {getSum} from '../../src/utils/statistics';
import {
  createIrregularRecording,
  createSongRecording,
  createWhiteNoiseRecording,
  loadMusicRecording,
  loadSoundRecording,
} from './recordings';

// A genre with fewer clips is drawn less often, so that none is memorized.
const FULL_GENRE_CLIP_COUNT = 12;
// These are rare at a party, and their beats are the least distinct.
const GENRE_WEIGHTS = {classical: 0.3, metal: 0.5};
// `weightRatio` is their total weight over that of the clips.
const SYNTHESIZED_SONGS = {
  count: 1000,
  weightRatio: 0.25,
  createRecording: createSongRecording,
};
const IRREGULAR_SOUNDS = {
  count: 150,
  weightRatio: 0.3,
  createRecording: createIrregularRecording,
};

/** A clip's name starts with its genre or source, as in `disco_00012`. */
const getGenre = clip => clip.name.split('_')[0];

/** Returns the recordings of one directory's `clips`, weighted to balance genres. */
const loadDirectory = (clips, loadRecording) =>
  clips.map(clip => {
    const genre = getGenre(clip);
    const {length} = clips.filter(other => getGenre(other) === genre);
    return {
      ...loadRecording(clip),
      weight:
        (GENRE_WEIGHTS[genre] ?? 1) / Math.max(length, FULL_GENRE_CLIP_COUNT),
    };
  });

/**
 * Returns the `music`, `nonMusic` and `crowds` recordings, each with the `weight`
 * by which it is drawn, and one of `whiteNoise`.
 * @param {{music: object[][], nonMusic: object[][], crowds: object[][]}} clipLists
 *   The clips of each directory.
 */
export function loadDataSet(clipLists, cacheDirectory) {
  const loadClips = (lists, loadRecording = loadSoundRecording) =>
    lists.flatMap(clips =>
      loadDirectory(clips, clip => loadRecording(clip, cacheDirectory)),
    );

  function addSynthesized(recordings, {count, weightRatio, createRecording}) {
    const clipWeight = getSum(recordings.map(({weight}) => weight));
    return recordings.concat(
      Array.from({length: recordings.length > 0 ? count : 0}, (_, index) => ({
        ...createRecording(index, cacheDirectory),
        weight: (weightRatio * clipWeight) / count,
      })),
    );
  }

  return {
    music: addSynthesized(
      loadClips(clipLists.music, loadMusicRecording),
      SYNTHESIZED_SONGS,
    ),
    nonMusic: addSynthesized(loadClips(clipLists.nonMusic), IRREGULAR_SOUNDS),
    crowds: loadClips(clipLists.crowds),
    whiteNoise: createWhiteNoiseRecording(),
  };
}
