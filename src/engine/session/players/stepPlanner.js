import {getOrCreateValue, groupValues} from '../../../utils/maps';
import {canShowPattern} from '../../effects/beatPatterns';
import {isTooFastToPulse} from '../../effects/beatTiming';
import {hasAttributeSlots} from '../../lights/scheduling/commands';
import {TIMER_SLACK_MS} from '../../lights/scheduling/pulseTiming';
import {planSlots} from './slotPlanner';
import {listTargets} from './stepTargets';

/**
 * What a light holds until its next step.
 * @typedef {object} StepState
 * @property {number} level The pattern's level.
 * @property {number} depth That level, scaled by the depth of its Step.
 * @property {number} colorBrightness That of its palette color, in percent.
 * @property {number} steppedAt When its level last changed.
 * @property {number} recoloredAt When its queue last gave it a color write.
 */

/**
 * A Target with what its light is sent.
 * @typedef {object} Change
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

/** Returns the Change that keeps the light's level, and sets `color` if given. */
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

/** Returns the Change that moves the light to `target.level`. */
function planMove(target, color, step) {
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
    return targets.map(target => planMove(target, target.color, step));
  }
  const {brightnessTargets, colorWrite} = planSlots(targets, step, colors);
  if (colorWrite) {
    colorWrite.target.state.recoloredAt = step.timeMs;
  }
  return targets.map(target => {
    const color = target === colorWrite?.target ? colorWrite.color : null;
    const movedTarget = brightnessTargets.find(
      ({light}) => light === target.light,
    );
    return movedTarget
      ? planMove(movedTarget, color, step)
      : planHold(target, color);
  });
}

// Each reversal of the lights' mean counts toward the flash limit, so rises are
// sent together. At a fast pace, odd steps continue with the falls.
function sortChanges(changes, {index, periodMs}) {
  const rises = changes.filter(change => change.type === 'pulseStart');
  const others = changes.filter(change => change.type !== 'pulseStart');
  return isTooFastToPulse(periodMs) && index % 2 === 1
    ? [...others, ...rises]
    : [...rises, ...others];
}

/** Decides what each light is sent on a Step, within the limits of its queue. */
export function createStepPlanner({scheduler, getInput}) {
  const states = new Map();

  // A slow light skips a step for which it would be late.
  function isReady({light, stride, sendAt}) {
    const readyAt =
      scheduler.getSentAt(light.id) + scheduler.getMinIntervalMs(light);
    return stride === 1 || readyAt <= sendAt + TIMER_SLACK_MS;
  }

  /** Returns the Changes of `step`, in the order in which to send them. */
  function planStep(step) {
    const {lights, colors, settings} = getInput();
    const targets = listTargets(step, {
      lights: lights.filter(
        light =>
          canShowPattern(light, step.pattern) &&
          scheduler.getSentState(light.id),
      ),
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

  return {planStep, clearStates: () => states.clear()};
}
