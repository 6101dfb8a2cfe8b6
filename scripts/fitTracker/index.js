import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format} from 'prettier';
import {listClips} from '../../bench/beats/clips';
import {
  parseIntegerOption,
  parseOutputOption,
  readJsonFile,
  runCommand,
  UsageError,
} from '../../bench/beats/commandLine';
import {getFoldIndex} from '../../bench/beats/folds';
import appWeights from '../../src/engine/beat/tracker/weights.json';
import {getMean} from '../../src/utils/statistics';
import {
  createAugmentationContext,
  listMusicExamples,
  listNonMusicExamples,
  listSlowSongExamples,
} from './dataSet';
import {fitMusicWeights} from './musicGate';
import {createSampler} from './sampling';
import {fitWeights} from './training';

const WEIGHTS_PATH = path.join(
  __dirname,
  '../../src/engine/beat/tracker/weights.json',
);
const DEFAULT_STEP_COUNT = 1000;
const DEFAULT_FOLD_COUNT = 3;
const REPORT_INTERVAL_STEPS = 50;
const MIN_ANNOTATED_SECONDS = 10;
const SIGNIFICANT_DIGIT_COUNT = 4;

const USAGE = `Usage: npm run fit:tracker -- --clips DIR [options]

  --clips DIR       .ogg or .wav music, each clip with a .beats file
  --non-music DIR   Talk, crowds and other sounds that must not pulse
  --crowds DIR      Crowd recordings to mix into the music
  --steps N         Number of gradient steps (default ${DEFAULT_STEP_COUNT})
  --fold N          Leave out this cross-validation fold of the songs, from 0
  --fold-count N    Number of folds (default ${DEFAULT_FOLD_COUNT})
  --fine-tune FILE  Start from the beat model of this weights file
  --slow-songs N    Add N synthesized songs of 64 to 100 BPM (default 0)
  --beat-model FILE Keep the beat model of this weights file, and fit only the gate
  --output FILE     Write the weights here instead of replacing the app's
  --cache DIR       Keep decoded audio and spectra in DIR for later runs

--clips, --non-music and --crowds may be repeated. Without --non-music, the music
gate keeps the app's weights.`;

const OPTIONS = {
  clips: {type: 'string', multiple: true},
  'non-music': {type: 'string', multiple: true, default: []},
  crowds: {type: 'string', multiple: true, default: []},
  steps: {type: 'string', default: String(DEFAULT_STEP_COUNT)},
  'fold-count': {type: 'string', default: String(DEFAULT_FOLD_COUNT)},
  fold: {type: 'string'},
  'fine-tune': {type: 'string'},
  'slow-songs': {type: 'string', default: '0'},
  'beat-model': {type: 'string'},
  output: {type: 'string', default: WEIGHTS_PATH},
  cache: {type: 'string'},
};

function validateClip({filePath, beatTimesSeconds}) {
  const spanSeconds = beatTimesSeconds?.length
    ? beatTimesSeconds.at(-1) - beatTimesSeconds[0]
    : 0;
  if (spanSeconds < MIN_ANNOTATED_SECONDS) {
    throw new UsageError(
      `${filePath} needs a .beats file that spans at least ${MIN_ANNOTATED_SECONDS} s`,
    );
  }
}

function createProgressReporter(stepCount) {
  const losses = [];
  return (step, loss) => {
    losses.push(loss);
    if (step % REPORT_INTERVAL_STEPS === 0) {
      const meanLoss = getMean(losses.splice(0)).toFixed(3);
      console.log(`Step ${step} of ${stepCount}: loss ${meanLoss}`);
    }
  };
}

function roundWeights(weights) {
  const json = JSON.stringify(weights, (_, value) =>
    typeof value === 'number'
      ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
      : value,
  );
  return JSON.parse(json);
}

/** Returns the annotated clips of each --clips directory, less the --fold. */
function listTrainingClips(values) {
  const foldCount = parseIntegerOption(values, 'fold-count', {min: 2, max: 20});
  const foldIndex = parseIntegerOption(values, 'fold', {
    min: 0,
    max: foldCount - 1,
  });
  if (values.clips === undefined) {
    throw new UsageError('--clips is required');
  }
  const clipLists = values.clips.map(directory => listClips(directory));
  clipLists.flat().forEach(validateClip);
  return clipLists.map(clips =>
    clips.filter(clip => getFoldIndex(clip.name, foldCount) !== foldIndex),
  );
}

/** Returns the beat model's matrices, or undefined if there is no `filePath`. */
function readBeatModel(filePath) {
  if (filePath === undefined) {
    return undefined;
  }
  const weights = readJsonFile(filePath);
  delete weights.music;
  return weights;
}

async function fitTracker(values) {
  const stepCount = parseIntegerOption(values, 'steps', {min: 1, max: 100000});
  const outputPath = parseOutputOption(values, 'output');
  const slowSongCount = parseIntegerOption(values, 'slow-songs', {
    min: 0,
    max: 10000,
  });
  const givenWeights = readBeatModel(values['beat-model']);
  const initialWeights = readBeatModel(values['fine-tune']);
  const clipLists = listTrainingClips(values);
  const listOptionClips = name =>
    values[name].flatMap(directory => listClips(directory, name));
  const nonMusicClips = listOptionClips('non-music');

  console.log(`Analyzing ${clipLists.flat().length} clips`);
  const context = createAugmentationContext({
    crowdClips: listOptionClips('crowds'),
    nonMusicClips,
    cacheDirectory: values.cache,
  });
  const musicExamples = listMusicExamples(clipLists, context).concat(
    listSlowSongExamples(slowSongCount, context),
  );
  // The gate is fitted to the rounded weights, which are what the app runs.
  const weights = roundWeights(
    givenWeights ??
      fitWeights(musicExamples, {
        stepCount,
        initialWeights,
        sampler: createSampler('fit'),
        onStep: createProgressReporter(stepCount),
      }),
  );
  delete weights.phase;
  weights.music =
    nonMusicClips.length === 0
      ? appWeights.music
      : fitMusicWeights(weights, {
          musicExamples,
          nonMusicExamples: listNonMusicExamples(nonMusicClips, context),
          sampler: createSampler('gate'),
        });
  const json = JSON.stringify(roundWeights(weights));
  writeFileSync(outputPath, await format(json, {parser: 'json'}));
  console.log(`Wrote ${outputPath}`);
}

runCommand({usage: USAGE, options: OPTIONS, execute: fitTracker});
