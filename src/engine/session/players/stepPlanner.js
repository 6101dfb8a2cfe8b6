import {getOrCreateValue, groupValues} from '../../../utils/maps';
import {canShowPattern} from '../../effects/beatPatterns';
import {isTooFastToPulse} from '../../effects/beatTiming';
import {
  canPulse,
  getStride,
  TIMER_SLACK_MS,
} from '../../lights/scheduling/pulseTiming';
import {hasAttributeSlots} from '../../lights/scheduling/queueSlots';
import {planSlots} from './slotPlanner';
import {listTargets} from './stepTargets';

/**
 * The values that a light holds until its next step.
 * @typedef {object} StepState
 * @property {number} level The pattern's level.
 * @property {number} depth That level, scaled by the depth of its Step.
 * @property {number} colorBrightness Its palette color's brightness, in percent.
 * @property {number} steppedAt When its level last changed.
 * @property {number} recoloredAt When its last color write was planned.
 */

/**
 * A StepTarget with the fields of its Command.
 * @typedef {object} StepChange
 * @property {string} type The type of its Command.
 * @property {number} depth
 * @property {number} colorBrightness
 * @property {?object} color Null keeps the color that the light shows.
 */

const createStepState = ({timeMs, periodMs}) => ({
  level: 0,
  depth: 0,
  colorBrightness: 100,
  steppedAt: timeMs - periodMs,
  recoloredAt: timeMs - periodMs,
});

/** Returns the StepChange that keeps the light's level, and sets `color` if given. */
function planHold(target, color) {
  const {state} = target;
  state.colorBrightness = color?.brightness ?? state.colorBrightness;
  return {
    ...target,
    type: color ? 'colorStep' : 'ambient',
    depth: state.depth,
    colorBrightness: state.colorBrightness,
    color,
    pulseMs: null,
  };
}

/** Returns the StepChange that moves the light to `target.level`. */
function planLevelChange(target, color, step) {
  const {state, level, pulseMs} = target;
  const depth = level * step.depth;
  const type = depth > state.depth ? 'pulseStart' : 'pulseEnd';
  state.level = pulseMs === null ? level : 0;
  state.depth = pulseMs === null ? depth : 0;
  state.steppedAt = step.timeMs;
  return {...planHold(target, color), type, depth, pulseMs};
}

function planQueue(targets, step, colors) {
  if (!hasAttributeSlots(targets[0].light)) {
    return targets.map(target => planLevelChange(target, target.color, step));
  }
  const {brightnessTargets, colorWrite} = planSlots(targets, step, colors);
  if (colorWrite) {
    colorWrite.target.state.recoloredAt = step.timeMs;
  }
  return targets.map(target => {
    const color = target === colorWrite?.target ? colorWrite.color : null;
    const brightnessTarget = brightnessTargets.find(
      ({light}) => light === target.light,
    );
    return brightnessTarget
      ? planLevelChange(brightnessTarget, color, step)
      : planHold(target, color);
  });
}

// A queue with slots writes a pending rise before any fall.
const delayByOneSlot = change => ({
  ...change,
  sendAt: change.sendAt + change.light.attributeIntervalMs,
});

// Each reversal of the lights' mean counts toward the flash limit, so rises are
// sent together. At a fast pace, odd steps continue with the falls.
function sortChanges(changes, {index, periodMs}) {
  const rises = changes.filter(change => change.type === 'pulseStart');
  const others = changes.filter(change => change.type !== 'pulseStart');
  return isTooFastToPulse(periodMs) && index % 2 === 1
    ? [...others, ...rises.map(delayByOneSlot)]
    : [...rises, ...others];
}

/** Plans each light's StepChange for a Step, within the limits of its queue. */
export function createStepPlanner({scheduler, getInput}) {
  const states = new Map();

  // A slow light skips a step for which it would be late.
  function isReady({light, stride, sendAt}) {
    const readyAt =
      scheduler.getSentAt(light.id) + scheduler.getMinIntervalMs(light);
    return stride === 1 || readyAt <= sendAt + TIMER_SLACK_MS;
  }

  const listLights = pattern =>
    getInput().lights.filter(
      light =>
        canShowPattern(light, pattern) && scheduler.getSentState(light.id),
    );

  /** Returns each light's fewest beats between two steps: 0.5, 1, 2 and so on. */
  function listMinStepBeatCounts(pattern, beatPeriodMs) {
    const lights = listLights(pattern);
    const isSinglePulse = lights.length === 1 && pattern !== 'colorOnly';
    return lights.map(light => {
      const minIntervalMs = scheduler.getMinIntervalMs(light);
      // A rise and a fall on half beats look like the pulse of the normal pace.
      const isDoubleInvisible =
        isSinglePulse &&
        canPulse(light, minIntervalMs, beatPeriodMs) &&
        !canPulse(light, minIntervalMs, beatPeriodMs / 2);
      return isDoubleInvisible
        ? 1
        : getStride(light, minIntervalMs, beatPeriodMs / 2) / 2;
    });
  }

  /** Returns the StepChanges of `step`, in the order in which to send them. */
  function planStep(step) {
    const {colors, settings} = getInput();
    const targets = listTargets(step, {
      lights: listLights(step.pattern),
      colors,
      latencyMs: settings.latencyMs,
      scheduler,
      getState: light =>
        getOrCreateValue(states, light.id, () => createStepState(step)),
    }).filter(isReady);
    const changes = groupValues(targets, ({light}) => light.queueId).flatMap(
      queueTargets => planQueue(queueTargets, step, colors),
    );
    return sortChanges(changes, step);
  }

  return {planStep, listMinStepBeatCounts, clearStates: () => states.clear()};
}
