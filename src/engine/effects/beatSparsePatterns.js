// The variant of each pattern that changes only two lights a step, for a queue
// that cannot write all its lights on a beat.
import {getScatteredFraction, wrapIndex} from './beatPatterns';

const MAX_SHORT_HOLD_LIGHT_COUNT = 8;

// In a large queue a light stays at its peak for about half the cycle, which
// halves its longest wait. An odd count puts Pulse's falls between its rises.
const getHoldStepCount = lightCount =>
  lightCount <= MAX_SHORT_HOLD_LIGHT_COUNT
    ? 1
    : 2 * Math.floor((lightCount - 1) / 4) + 1;

/** Returns 1 if `isRising(stepIndex)` for a step that is still held, else 0. */
function getHeldLevel({stepIndex, queueCount}, isRising) {
  for (let age = 0; age < getHoldStepCount(queueCount); age += 1) {
    if (isRising(stepIndex - age)) {
      return 1;
    }
  }
  return 0;
}

// Two lights, `queueCount / 2` apart, rise together on every second step.
function getPulseLevel(position) {
  const {queueIndex, queueCount} = position;
  return getHeldLevel(position, stepIndex => {
    const offset = wrapIndex(queueIndex - stepIndex / 2, queueCount);
    const isInPair = offset === 0 || offset === Math.floor(queueCount / 2);
    return stepIndex % 2 === 0 && isInPair;
  });
}

function getChaseLevel(position) {
  const {lightIndex, lightCount} = position;
  return getHeldLevel(
    position,
    stepIndex => wrapIndex(stepIndex, lightCount) === lightIndex,
  );
}

// The left and right halves of the queue alternate, from the outside inward.
function getAlternateLevel(position) {
  const {queueIndex, queueCount} = position;
  return getHeldLevel(position, stepIndex => {
    const turnIndex = Math.floor(stepIndex / 2);
    const leftIndex = wrapIndex(turnIndex, Math.ceil(queueCount / 2));
    const rightIndex =
      queueCount - 1 - wrapIndex(turnIndex, Math.floor(queueCount / 2));
    return queueIndex === (stepIndex % 2 === 0 ? leftIndex : rightIndex);
  });
}

// Each light rises once a cycle, in a scattered order.
function getSparkleLevel(position) {
  const {queueIndex, queueCount} = position;
  const ownFraction = getScatteredFraction(queueIndex);
  let rank = 0;
  for (let index = 0; index < queueCount; index += 1) {
    rank += Number(getScatteredFraction(index) < ownFraction);
  }
  return getHeldLevel(
    position,
    stepIndex => wrapIndex(stepIndex, queueCount) === rank,
  );
}

// All lights rise from left to right, two a step, and then fall in that order.
function getWaveLevel({stepIndex, lightIndex, lightCount}) {
  const frontIndex = 2 * stepIndex + 1;
  return Number(
    wrapIndex(frontIndex - lightIndex, 2 * lightCount) < lightCount,
  );
}

/** The replacement for each pattern's `getLevel`. */
export const SPARSE_PATTERNS = {
  pulse: {getLevel: getPulseLevel},
  chase: {getLevel: getChaseLevel},
  alternate: {getLevel: getAlternateLevel},
  wave: {getLevel: getWaveLevel},
  sparkle: {getLevel: getSparkleLevel},
  colorOnly: {getLevel: () => 0},
};
