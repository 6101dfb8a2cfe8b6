import {writeFileSync} from 'node:fs';
import path from 'node:path';
import Alea from 'alea';
import {format} from 'prettier';
import {listClips} from '../../bench/beats/clips';
import {
  parseIntegerOption,
  parseOutputOption,
  runCommand,
  UsageError,
} from '../../bench/beats/commandLine';
import {getMean} from '../../src/utils/statistics';
import {augmentClip} from './augmentation';
import {fitWeights} from './training';

const WEIGHTS_PATH = path.join(
  __dirname,
  '../../src/engine/beat/tracker/weights.json',
);
const DEFAULT_STEP_COUNT = 500;
const REPORT_INTERVAL_STEPS = 50;
const MIN_ANNOTATED_SECONDS = 10;
const SIGNIFICANT_DIGIT_COUNT = 4;

const USAGE = `Usage: npm run fit:tracker -- --clips DIR [options]

  --clips DIR     .ogg or .wav clips, each with a .beats file
  --steps N       Number of gradient steps (default ${DEFAULT_STEP_COUNT})
  --output FILE   Write the weights here instead of replacing the app's
  --cache DIR     Keep decoded audio in DIR for later runs`;

const OPTIONS = {
  clips: {type: 'string'},
  steps: {type: 'string', default: String(DEFAULT_STEP_COUNT)},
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

function serializeWeights(weights) {
  const json = JSON.stringify(weights, (_, value) =>
    typeof value === 'number'
      ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
      : value,
  );
  return format(json, {parser: 'json'});
}

async function fitTracker(values) {
  const stepCount = parseIntegerOption(values, 'steps', {min: 1, max: 100000});
  const outputPath = parseOutputOption(values, 'output');
  const clips = listClips(values.clips);
  clips.forEach(validateClip);

  console.log(`Analyzing ${clips.length} clips`);
  const examples = clips.flatMap(clip =>
    augmentClip(clip, {
      random: new Alea(clip.name),
      cacheDirectory: values.cache,
    }),
  );
  const weights = fitWeights(examples, {
    stepCount,
    random: new Alea('fit'),
    onStep: createProgressReporter(stepCount),
  });
  writeFileSync(outputPath, await serializeWeights(weights));
  console.log(`Wrote ${outputPath}`);
}

runCommand({usage: USAGE, options: OPTIONS, execute: fitTracker});
