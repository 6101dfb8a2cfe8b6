import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format} from 'prettier';
import {listClips} from '../../bench/beats/clips';
import {
  parseIntegerOption,
  parseOutputOption,
  runCommand,
  UsageError,
} from '../../bench/beats/commandLine';
import {getFoldIndex} from '../../bench/beats/folds';
import {readWeightsFile, validateWeights} from '../../bench/beats/weightsFile';
import appWeights from '../../src/engine/beat/tracker/weights.json';
import {getMean} from '../../src/utils/statistics';
import {loadDataSet} from './dataSet';
import {AUXILIARY_OUTPUTS} from './losses/positionLoss';
import {fitMusicWeights} from './musicGate';
import {createSampler} from './sampling';
import {fitWeights} from './training';
import {omitMatrices} from './weights';

const WEIGHTS_PATH = path.join(
  __dirname,
  '../../src/engine/beat/tracker/weights.json',
);
const DEFAULT_STEP_COUNT = 900;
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

function fitBeatModel(dataSet, stepCount) {
  const weights = fitWeights(dataSet, {
    stepCount,
    sampler: createSampler('fit'),
    onStep: createProgressReporter(stepCount),
  });
  // The gate is fitted to the rounded weights, which are what the app runs.
  return roundWeights(omitMatrices(weights, Object.keys(AUXILIARY_OUTPUTS)));
}

async function fitTracker(values) {
  const stepCount = parseIntegerOption(values, 'steps', {min: 1, max: 100000});
  const outputPath = parseOutputOption(values, 'output');
  const givenModel =
    values['beat-model'] && readWeightsFile(values['beat-model']);
  const listOptionClips = name =>
    values[name].map(directory => listClips(directory, name));
  const clipLists = {
    music: listTrainingClips(values),
    nonMusic: listOptionClips('non-music'),
    crowds: listOptionClips('crowds'),
  };
  if (clipLists.music.flat().length === 0) {
    throw new UsageError(`--fold ${values.fold} leaves no clip to fit`);
  }
  if (givenModel && clipLists.nonMusic.length === 0) {
    throw new UsageError('--beat-model needs --non-music');
  }

  console.log(`Analyzing ${clipLists.music.flat().length} clips`);
  const dataSet = loadDataSet(clipLists, values.cache);
  const beatModel = givenModel ?? fitBeatModel(dataSet, stepCount);
  const music =
    dataSet.nonMusic.length === 0
      ? appWeights.music
      : fitMusicWeights(beatModel, dataSet, createSampler('gate'));
  const weights = roundWeights({...beatModel, music});
  validateWeights(weights, 'The fit');
  const json = JSON.stringify(weights);
  writeFileSync(outputPath, await format(json, {parser: 'json'}));
  console.log(`Wrote ${outputPath}`);
}

runCommand({usage: USAGE, options: OPTIONS, execute: fitTracker});
